import type Decimal from "decimal.js";

import { getAmountSign, sumAmounts, ZERO } from "./money";
import type { EntryInput, LockedMonth, LockedMonthRecord, MonthTotals } from "./month";

type CashFlow = Pick<MonthTotals, "income" | "spent">;

export function sumEntries(entries: readonly EntryInput[]): Decimal {
  return sumAmounts(entries.map((entry) => entry.amount));
}

function calculateSaving({ income, spent }: CashFlow): Decimal {
  return income.minus(spent);
}

/** Returns saving as a percentage of income. `income` must be greater than 0. */
export function calculateRatePct(cashFlow: CashFlow): Decimal {
  return calculateSaving(cashFlow).times(100).dividedBy(cashFlow.income);
}

/** Returns total saving as a percentage of total income. `months` must not be empty. */
export function calculateOverallRatePct(months: readonly CashFlow[]): Decimal {
  return calculateRatePct({
    income: sumAmounts(months.map((month) => month.income)),
    spent: sumAmounts(months.map((month) => month.spent)),
  });
}

export function calculateTargetSaving({ income, targetPct }: MonthTotals): Decimal {
  return income.times(targetPct).dividedBy(100);
}

/** Returns actual saving minus target saving. Positive means ahead of target. */
export function calculateFlexDelta(totals: MonthTotals): Decimal {
  return calculateSaving(totals).minus(calculateTargetSaving(totals));
}

export function getFlexFund(lockedMonths: readonly LockedMonth[]): Decimal {
  return lockedMonths.at(-1)?.flexFund ?? ZERO;
}

/** Returns `lockedMonths` followed by `records` (in calendar order) with their derived values. */
export function appendLockedMonths(
  lockedMonths: readonly LockedMonth[],
  records: readonly LockedMonthRecord[],
): LockedMonth[] {
  const months = [...lockedMonths];
  for (const record of records) {
    const flexDelta = calculateFlexDelta(record);
    months.push({
      ...record,
      saving: calculateSaving(record),
      ratePct: calculateRatePct(record),
      flexDelta,
      flexFund: getFlexFund(months).plus(flexDelta),
    });
  }
  return months;
}

/** Returns whether `ratePct` is below zero once rounded to the one decimal that is displayed. */
export function isNegativeRate(ratePct: Decimal | null): boolean {
  return ratePct !== null && ratePct.toDecimalPlaces(1).lessThan(0);
}

/** A flex delta that rounds to 0.00 is on target. */
export function isBehindTarget({ flexDelta }: Pick<LockedMonth, "flexDelta">): boolean {
  return getAmountSign(flexDelta) < 0;
}

export function hasContent({ income, spent }: CashFlow): boolean {
  return !income.isZero() || !spent.isZero();
}
