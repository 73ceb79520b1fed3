import type Decimal from "decimal.js";

import {
  getIncomeLimit,
  MAX_ENTRY_COUNT,
  MAX_LABEL_LENGTH,
  MAX_TARGET_PCT,
  NET_WORTH_LIMIT,
} from "./limits";
import type { EntryInput } from "./month";
import { isValidFirstMonth, MAX_HISTORY_YEAR_COUNT } from "./monthOrder";
import { isMonthAfter, type YearMonth } from "./yearMonth";

/** A message for the user, or null when the value is valid. */
export type ValidationMessage = string | null;

export const TARGET_RANGE_MESSAGE = `Choose a target from 0% to ${MAX_TARGET_PCT}%.`;
export const ZERO_INCOME_MESSAGE =
  "Enter your take-home income. Earned nothing? Enter 1, so this month's spending still counts.";

/** A rule violation. Its `message` is written for the user. */
export class ValidationError extends Error {}

export function assertValid(message: ValidationMessage): void {
  if (message !== null) throw new ValidationError(message);
}

function formatLimit(limit: number): string {
  return limit.toLocaleString("en-US");
}

/** A draft accepts an income of 0; `validateIncome` is the rule for locking. */
export function validateDraftIncome(income: Decimal, currency: string): ValidationMessage {
  const limit = getIncomeLimit(currency);
  if (income.lessThan(0)) return "Income can't be negative.";
  return income.greaterThan(limit) ? `Income can be at most ${formatLimit(limit)}.` : null;
}

export function validateIncome(income: Decimal, currency: string): ValidationMessage {
  return income.isZero() ? ZERO_INCOME_MESSAGE : validateDraftIncome(income, currency);
}

export function validateTargetPct(targetPct: Decimal): ValidationMessage {
  return targetPct.lessThan(0) || targetPct.greaterThan(MAX_TARGET_PCT)
    ? TARGET_RANGE_MESSAGE
    : null;
}

export function validateEntryAmount(amount: Decimal, currency: string): ValidationMessage {
  const limit = getIncomeLimit(currency);
  if (amount.lessThanOrEqualTo(0)) return "Enter an amount above 0.";
  return amount.greaterThan(limit) ? `An entry can be at most ${formatLimit(limit)}.` : null;
}

/** Length is in code points, as SQLite's `length()` counts it. */
export function validateLabel(label: string): ValidationMessage {
  return Array.from(label).length > MAX_LABEL_LENGTH
    ? `A label can have at most ${MAX_LABEL_LENGTH} characters.`
    : null;
}

export function validateEntry({ amount, label }: EntryInput, currency: string): ValidationMessage {
  return validateEntryAmount(amount, currency) ?? validateLabel(label ?? "");
}

export function validateEntryCount(entryCount: number): ValidationMessage {
  return entryCount > MAX_ENTRY_COUNT
    ? `A month can hold at most ${formatLimit(MAX_ENTRY_COUNT)} entries.`
    : null;
}

export function validateNetWorth(netWorth: Decimal): ValidationMessage {
  return netWorth.abs().greaterThan(NET_WORTH_LIMIT)
    ? `Net worth can be at most ${formatLimit(NET_WORTH_LIMIT)} above or below zero.`
    : null;
}

export function validateFirstMonth(
  candidate: YearMonth,
  currentMonth: YearMonth,
): ValidationMessage {
  return isValidFirstMonth(candidate, currentMonth)
    ? null
    : `Choose a month from the last ${MAX_HISTORY_YEAR_COUNT} years.`;
}

export function validateMonthHasStarted(
  yearMonth: YearMonth,
  currentMonth: YearMonth,
): ValidationMessage {
  return isMonthAfter(yearMonth, currentMonth)
    ? "This month hasn't started yet, so it can't be locked. Check the date on your phone."
    : null;
}
