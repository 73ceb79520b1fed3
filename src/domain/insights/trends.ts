import type Decimal from "decimal.js";

import { calculateMean, sumAmounts } from "../money";
import type { LockedMonth } from "../month";
import { isBehindTarget } from "../monthFigures";

const MOVING_AVERAGE_MONTH_COUNT = 3;

/**
 * Returns, for each of the last `monthCount` months, that month and up to two before it. A window
 * reaches before the range, so a point has the same average in every range.
 */
export function getMovingWindows(
  months: readonly LockedMonth[],
  monthCount: number,
): LockedMonth[][] {
  const startIndex = Math.max(0, months.length - monthCount);
  return months.slice(startIndex).map((_, offset) => {
    const endIndex = startIndex + offset + 1;
    return months.slice(Math.max(0, endIndex - MOVING_AVERAGE_MONTH_COUNT), endIndex);
  });
}

export function calculateMeanOf(
  months: readonly LockedMonth[],
  field: "income" | "spent" | "flexDelta" | "flexFund",
): Decimal {
  return calculateMean(months.map((month) => month[field]));
}

export function countMonthsOnTarget(months: readonly LockedMonth[]): number {
  return months.filter((month) => !isBehindTarget(month)).length;
}

/** Returns the spending that would have met the target exactly. */
export function calculateBudget({ spent, flexDelta }: LockedMonth): Decimal {
  return spent.plus(flexDelta);
}

export function calculateFlexFundChange(months: readonly LockedMonth[]): Decimal {
  return sumAmounts(months.map((month) => month.flexDelta));
}
