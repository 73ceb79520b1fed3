import { findDirectionMarker, isAmount, parseCsvAmount } from "./parseCsvAmount";

it.each([
  ["$1,234.50", "1234.5"],
  ["($1,234.50)", "-1234.5"],
  ["$ (12.50)", "-12.5"],
  ["(12.50) €", "-12.5"],
  ["12.50-", "-12.5"],
  ["12.50 EUR-", "-12.5"],
  ["12.-", "12"],
  ["+ £1,100.00", "1100"],
  ["12.50 CR", "12.5"],
  ["500 IDR", "500"],
  ["$ -", "0"],
  ["—", "0"],
  ["2932.2200000000003", "2932.2200000000003"],
])("parses %j with a decimal point as %s", (cell, expected) => {
  expect(parseCsvAmount(cell)["."].toFixed()).toBe(expected);
});

it("returns a value under each separator for three digits after a separator", () => {
  expect(Object.values(parseCsvAmount("4.500")).map(String)).toEqual(["4.5", "4500"]);
});

it.each(["", "$", "()", "(-5)", "-5-", "5k", "1.2E+03", "#REF!", "n/a", "10-20", "9".repeat(65)])(
  "refuses %j",
  (cell) => {
    expect(isAmount(cell)).toBe(false);
  },
);

it.each([
  ["12.50CR", "credit"],
  ["12.50 Dr.", "debit"],
  ["DR 12.50", "debit"],
  ["500 IDR", null],
  ["CRC 500", null],
])("reads the direction of %j as %s", (cell, expected) => {
  expect(findDirectionMarker(cell)).toBe(expected);
});
