import Decimal from "decimal.js";

import {
  validateEntryAmount,
  validateFirstMonth,
  validateIncome,
  validateLabel,
  validateNetWorth,
  validateTargetPct,
} from "./validation";
import { CURRENT_MONTH } from "../../test/support/builders";

it.each([
  ["10000000", "USD", null],
  ["10000000.01", "USD", "Income can be at most 10,000,000."],
  ["25000000", "VND", null],
  ["10000000001", "VND", "Income can be at most 10,000,000,000."],
  ["-1", "USD", "Income can't be negative."],
])("validates income %s in %s", (income, currency, expected) => {
  expect(validateIncome(new Decimal(income), currency)).toBe(expected);
});

it.each([
  ["0", "Enter an amount above 0."],
  ["0.01", null],
  ["10000001", "An entry can be at most 10,000,000."],
])("validates entry amount %s", (amount, expected) => {
  expect(validateEntryAmount(new Decimal(amount), "USD")).toBe(expected);
});

it.each([
  [-0.01, false],
  [0, true],
  [90, true],
  [90.01, false],
])("target %d is valid: %p", (targetPct, expected) => {
  expect(validateTargetPct(new Decimal(targetPct)) === null).toBe(expected);
});

it.each([
  ["-10000000000000", true],
  ["-10000000000000.01", false],
])("net worth %s is valid: %p", (netWorth, expected) => {
  expect(validateNetWorth(new Decimal(netWorth)) === null).toBe(expected);
});

it.each([
  [120, true],
  [121, false],
])("a label of %d emoji is valid: %p", (length, expected) => {
  expect(validateLabel("🏠".repeat(length)) === null).toBe(expected);
});

it.each([
  [1976, 12, false],
  [1977, 1, true],
  [2027, 1, true],
  [2027, 2, false],
])("first month %d-%d is valid: %p", (year, month, expected) => {
  expect(validateFirstMonth({ year, month }, CURRENT_MONTH) === null).toBe(expected);
});
