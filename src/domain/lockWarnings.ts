import type Decimal from "decimal.js";

import { calculateMedian } from "./money";
import type { MonthTotals } from "./month";
import { calculateRatePct } from "./monthFigures";
import { isSameMonth, type YearMonth } from "./yearMonth";

export type LockWarning =
  | "monthNotEnded"
  | "noSpending"
  | "highRate"
  | "highIncome"
  | "lowIncome"
  | "highSpending"
  | "lowSpending";

const HIGH_RATE_PCT = 90;
const OUTLIER_FACTOR = 3;
const MEDIAN_WINDOW_MONTH_COUNT = 12;

/** A median of 0 gives no basis for comparison, so nothing is an outlier against it. */
function classifyOutlier(value: Decimal, history: readonly Decimal[]): "high" | "low" | null {
  if (history.length === 0) return null;
  const median = calculateMedian(history);
  if (median.isZero()) return null;
  if (value.greaterThan(median.times(OUTLIER_FACTOR))) return "high";
  return value.times(OUTLIER_FACTOR).lessThan(median) ? "low" : null;
}

/** Returns the likely mistakes in a month about to be locked. Its `income` must be above 0. */
export function findLockWarnings(
  month: YearMonth & MonthTotals,
  earlierMonths: readonly MonthTotals[],
  currentMonth: YearMonth,
): LockWarning[] {
  const recentMonths = earlierMonths.slice(-MEDIAN_WINDOW_MONTH_COUNT);
  const incomeOutlier = classifyOutlier(
    month.income,
    recentMonths.map(({ income }) => income),
  );
  const spendingOutlier = classifyOutlier(
    month.spent,
    recentMonths.map(({ spent }) => spent),
  );
  const warnings: LockWarning[] = [];

  if (isSameMonth(month, currentMonth)) warnings.push("monthNotEnded");
  if (incomeOutlier) warnings.push(`${incomeOutlier}Income`);
  // No spending implies both a high rate and low spending, so it replaces those two warnings.
  if (month.spent.isZero()) return [...warnings, "noSpending"];
  if (calculateRatePct(month).greaterThan(HIGH_RATE_PCT)) warnings.push("highRate");
  if (spendingOutlier) warnings.push(`${spendingOutlier}Spending`);
  return warnings;
}
