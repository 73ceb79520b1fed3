import Decimal from "decimal.js";
import fc from "fast-check";

import { createAmountFormatter } from "./amountFormatter";
import { formatAmountInput } from "./formatAmountInput";
import { parseAmount } from "./parseAmount";

describe.each([".", ","])("with the device decimal separator %j", (decimalSeparator) => {
  it.each([
    ["12,50", "12.50"],
    ["12.50", "12.50"],
    ["12.5", "12.50"],
    ["12.", "12.00"],
    [",5", "0.50"],
    ["007", "7.00"],
    ["1.234,56", "1234.56"],
    ["1,234.56", "1234.56"],
    ["1,234,567", "1234567.00"],
    ["1.234.567", "1234567.00"],
    ["12,34,567.89", "1234567.89"],
    ["1 234,56", "1234.56"],
    ["1\u202F234\u00A0567", "1234567.00"],
    ["1’234.50", "1234.50"],
    ["１２３．５", "123.50"],
    ["١٢٣٫٥", "123.50"],
    ["\u2212250", "-250.00"],
    ["-0", "0.00"],
    ["$1,200.00", "1200.00"],
    ["-$5", "-5.00"],
    ["12,50 €", "12.50"],
    ["Rs.50", "50.00"],
    ["$.50", "0.50"],
    [" CHF 80 ", "80.00"],
  ])("parses %j as %s", (text, expected) => {
    expect(parseAmount(text, decimalSeparator).toFixed(2)).toBe(expected);
  });

  it.each([
    "",
    " ",
    ".",
    "-",
    "$",
    "1e5",
    "0x10",
    "NaN",
    "Infinity",
    "5k",
    "2M€",
    "12abc",
    "1,23,4",
    "1,2345",
    "12 34",
    "1.2.3",
    "1,234,56",
    "0,500",
    "0.500",
    "1,234.567",
    "1 234,567",
    "--5",
    "5-",
    "10+5",
    "1$2",
  ])("refuses %j", (text) => {
    expect(parseAmount(text, decimalSeparator)).toBeNull();
  });
});

it("reads three digits after another separator than the device's as grouping", () => {
  expect(parseAmount("4.000", ",").toFixed(2)).toBe("4000.00");
});

it("refuses three digits after the device's decimal separator", () => {
  expect(parseAmount("4.000", ".")).toBeNull();
});

const amountArbitrary = fc
  .oneof(
    fc.integer({ min: -1e15, max: 1e15 }),
    fc.integer({ min: -9999, max: 9999 }).map((units) => units * 100),
  )
  .map((hundredths) => new Decimal(hundredths).dividedBy(100));

it.each([
  ["en-US", "USD", "."],
  ["en-GB", "USD", "."],
  ["de-DE", "EUR", ","],
  ["fr-FR", "EUR", ","],
  ["fr-CA", "USD", ","],
  ["de-CH", "CHF", "."],
  ["en-IN", "INR", "."],
  ["ja-JP", "JPY", "."],
  ["id-ID", "IDR", ","],
  ["vi-VN", "VND", ","],
  ["pt-BR", "BRL", ","],
  ["da-DK", "DKK", ","],
  ["pl-PL", "PLN", ","],
  ["he-IL", "ILS", "."],
  ["ar-EG", "USD", "."],
])(
  "parses every amount formatted for %s in %s back to itself",
  (languageTag, currency, decimalSeparator) => {
    const { formatAmount } = createAmountFormatter(currency, languageTag);

    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(parseAmount(formatAmount(amount), decimalSeparator)?.toFixed(2)).toBe(
          amount.toFixed(2),
        );
      }),
    );
  },
);

it("parses the initial text of a field back to its amount", () => {
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom(".", ","), (amount, decimalSeparator) => {
      const text = formatAmountInput(amount, decimalSeparator);

      expect(parseAmount(text, decimalSeparator).toFixed(2)).toBe(amount.toFixed(2));
    }),
  );
});
