import Decimal from "decimal.js";

import { type Allocation, REAL_RETURN_PCT } from "./settings";
import { MONTHS_PER_YEAR } from "./yearMonth";

export const MAX_FORECAST_MONTH_COUNT = 600;

export interface ProjectionInput {
  readonly netWorth: Decimal;
  readonly monthlySaving: Decimal;
  readonly allocation: Allocation;
  /** Yearly growth of income, and therefore of saving. First applied in month 13. */
  readonly incomeGrowthPct?: number;
}

// A fractional power costs about as much as a whole projection, so each is computed once.
const monthlyGrowthFactors: Partial<Record<Allocation, Decimal>> = {};

function calculateGrowthFactor(growthPct: number): Decimal {
  return new Decimal(growthPct).dividedBy(100).plus(1);
}

/** Returns 1 + r, where r = (1 + annual real return)^(1/12) − 1. */
function getMonthlyGrowthFactor(allocation: Allocation): Decimal {
  monthlyGrowthFactors[allocation] ??= calculateGrowthFactor(REAL_RETURN_PCT[allocation]).pow(
    Decimal.div(1, MONTHS_PER_YEAR),
  );
  return monthlyGrowthFactors[allocation];
}

/** Returns `monthCount + 1` balances: index 0 is `netWorth`, index n is the end of month n. */
export function projectNetWorth(
  { netWorth, monthlySaving, allocation, incomeGrowthPct = 0 }: ProjectionInput,
  monthCount: number = MAX_FORECAST_MONTH_COUNT,
): Decimal[] {
  const monthlyGrowthFactor = getMonthlyGrowthFactor(allocation);
  const incomeGrowthFactor = calculateGrowthFactor(incomeGrowthPct);
  const balances = [netWorth];
  let saving = monthlySaving;
  for (let monthIndex = 1; monthIndex <= monthCount; monthIndex += 1) {
    balances.push(balances[monthIndex - 1].times(monthlyGrowthFactor).plus(saving));
    if (monthIndex % MONTHS_PER_YEAR === 0) saving = saving.times(incomeGrowthFactor);
  }
  return balances;
}

/** Returns the first index whose balance is at or above `target`, or null when there is none. */
export function findCrossingMonthIndex(
  balances: readonly Decimal[],
  target: Decimal,
): number | null {
  const monthIndex = balances.findIndex((balance) => balance.greaterThanOrEqualTo(target));
  return monthIndex === -1 ? null : monthIndex;
}
