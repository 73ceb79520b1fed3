import Decimal from "decimal.js";

import { createAmountFormatter } from "./amountFormatter";

const formatter = createAmountFormatter("USD", "en-US");

it.each([
  ["USD", "en-US", "1.005", "$1.01"],
  ["USD", "en-US", "-9999999999999.99", "−$9,999,999,999,999.99"],
  ["EUR", "de-DE", "1234.5", "1.234,50\u00A0€"],
  ["INR", "en-IN", "1234567", "₹12,34,567.00"],
  ["JPY", "en-US", "5000", "¥5,000"],
  ["JPY", "en-US", "5000.5", "¥5,000.50"],
  ["KWD", "en-US", "1.5", "KWD\u00A01.50"],
])("formats %s in %s: %s", (currency, languageTag, amount, expected) => {
  expect(createAmountFormatter(currency, languageTag).formatAmount(new Decimal(amount))).toBe(
    expected,
  );
});

it.each([
  ["400", "+$400.00"],
  ["-200", "−$200.00"],
  ["-0.004", "$0.00"],
])("signs %s as %s", (amount, expected) => {
  expect(formatter.formatSignedAmount(new Decimal(amount))).toBe(expected);
});

it.each([
  [0, "$0"],
  [950, "$950"],
  [225_209, "$225K"],
  [999_999, "$1M"],
  [1_081_007, "$1.08M"],
  [-1500, "−$1.5K"],
  [2e12, "$2T"],
])("abbreviates %d as %s", (amount, expected) => {
  expect(formatter.formatCompactAmount(amount)).toBe(expected);
});

it("puts the abbreviation before a trailing currency sign", () => {
  expect(createAmountFormatter("EUR", "de-DE").formatCompactAmount(1500)).toBe("1,5K\u00A0€");
});
