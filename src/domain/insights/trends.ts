import type Decimal from "decimal.js";

import { calculateMean } from "../money";
import type { LockedMonth } from "../month";
import { getFlexFund, isBehindTarget } from "../monthFigures";

export const MOVING_AVERAGE_MONTH_COUNT = 3;

/** Returns the item at `index` and the two before it; fewer for the first two. */
export function getMovingWindow<Item>(items: readonly Item[], index: number): Item[] {
  return items.slice(Math.max(0, index + 1 - MOVING_AVERAGE_MONTH_COUNT), index + 1);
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
export function calculateTargetSpending({ spent, flexDelta }: LockedMonth): Decimal {
  return spent.plus(flexDelta);
}

export function calculateFlexFundChange(months: readonly LockedMonth[]): Decimal {
  const [{ flexFund, flexDelta }] = months;
  return getFlexFund(months).minus(flexFund.minus(flexDelta));
}
