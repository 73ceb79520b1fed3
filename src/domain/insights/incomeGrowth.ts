import type Decimal from "decimal.js";

import { sumAmounts } from "../money";
import type { LockedMonth } from "../month";

/** The longest period that the history holds twice is used. */
const PERIOD_MONTH_COUNTS = [12, 3];

export interface IncomeGrowth {
  readonly earlierMonths: readonly LockedMonth[];
  readonly recentMonths: readonly LockedMonth[];
  readonly growthPct: Decimal;
}

/** Under six months, it compares the latest month with the first. */
export function calculateIncomeGrowth(months: readonly LockedMonth[]): IncomeGrowth {
  const monthCount = PERIOD_MONTH_COUNTS.find((count) => months.length >= 2 * count);
  const earlierMonths = monthCount
    ? months.slice(-2 * monthCount, -monthCount)
    : months.slice(0, 1);
  const recentMonths = months.slice(-earlierMonths.length);
  const earlierIncome = sumAmounts(earlierMonths.map(({ income }) => income));
  const recentIncome = sumAmounts(recentMonths.map(({ income }) => income));
  const growthPct = recentIncome.minus(earlierIncome).times(100).dividedBy(earlierIncome);
  return { earlierMonths, recentMonths, growthPct };
}
