import Decimal from "decimal.js";

import { type Allocation, REAL_RETURN_PCT } from "./settings";
import { MONTHS_PER_YEAR } from "./yearMonth";

export const MAX_FORECAST_YEAR_COUNT = 50;

export interface ProjectionInput {
  readonly netWorth: Decimal;
  readonly monthlySaving: Decimal;
  readonly allocation: Allocation;
  /** Yearly growth of income, and therefore of saving. First applied in month 13. */
  readonly incomeGrowthPct?: number;
}

export interface Projection {
  /** The balance after 0 to 50 whole years. */
  readonly yearlyBalances: readonly Decimal[];
  /** Returns the balance after `monthCount` months, from 0 to 600. */
  getBalance(monthCount: number): Decimal;
}

interface GrowthFactors {
  /** 1 + R, where R is the annual real return. */
  readonly yearly: Decimal;
  /** 1 + r = (1 + R)^(1/12). */
  readonly monthly: Decimal;
  /** R / r: what saving 1 at the end of each of twelve months grows to. */
  readonly annuity: Decimal;
}

// A fractional power costs more than a whole projection, so each is computed once.
const factorsByAllocation: Partial<Record<Allocation, GrowthFactors>> = {};

function toGrowthFactor(growthPct: number): Decimal {
  return new Decimal(growthPct).dividedBy(100).plus(1);
}

function calculateGrowthFactors(allocation: Allocation): GrowthFactors {
  const yearly = toGrowthFactor(REAL_RETURN_PCT[allocation]);
  const monthly = yearly.pow(Decimal.div(1, MONTHS_PER_YEAR));
  return { yearly, monthly, annuity: yearly.minus(1).dividedBy(monthly.minus(1)) };
}

/**
 * Projects balance = balance × (1 + r) + saving over 600 months. Whole years take one step each,
 * in closed form, which keeps a slider step within a frame.
 */
export function projectNetWorth({
  netWorth,
  monthlySaving,
  allocation,
  incomeGrowthPct = 0,
}: ProjectionInput): Projection {
  factorsByAllocation[allocation] ??= calculateGrowthFactors(allocation);
  const { yearly, monthly, annuity } = factorsByAllocation[allocation];
  const incomeGrowthFactor = toGrowthFactor(incomeGrowthPct);
  const yearlyBalances = [netWorth];
  const savings = [monthlySaving];
  for (let yearIndex = 0; yearIndex < MAX_FORECAST_YEAR_COUNT; yearIndex += 1) {
    const saving = savings[yearIndex];
    yearlyBalances.push(yearlyBalances[yearIndex].times(yearly).plus(saving.times(annuity)));
    savings.push(saving.times(incomeGrowthFactor));
  }

  function getBalance(monthCount: number): Decimal {
    const yearIndex = Math.floor(monthCount / MONTHS_PER_YEAR);
    if (monthCount % MONTHS_PER_YEAR === 0) return yearlyBalances[yearIndex];
    return getBalance(monthCount - 1)
      .times(monthly)
      .plus(savings[yearIndex]);
  }

  return { yearlyBalances, getBalance };
}

/** Returns the first month whose balance is at or above `target`, or null when there is none. */
export function findCrossingMonthIndex(
  { yearlyBalances, getBalance }: Projection,
  target: Decimal,
): number | null {
  // Saving is constant within a year, so the balance is monotonic there and cannot cross back.
  const yearCount = yearlyBalances.findIndex((balance) => balance.greaterThanOrEqualTo(target));
  if (yearCount === -1) return null;

  const lastMonthIndex = yearCount * MONTHS_PER_YEAR;
  let monthIndex = Math.max(0, lastMonthIndex - MONTHS_PER_YEAR + 1);
  while (getBalance(monthIndex).lessThan(target)) monthIndex += 1;
  return monthIndex;
}
