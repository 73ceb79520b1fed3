import type Decimal from "decimal.js";

import { calculateFiNumber, type FiInput, findMonthsToFi, type ForecastBasis } from "./fiForecast";
import { calculateRatePct } from "./monthFigures";
import { type Projection, projectNetWorth } from "./projection";
import type { Allocation } from "./settings";
import { MONTHS_PER_YEAR } from "./yearMonth";

export const TRAJECTORY_YEAR_COUNT = 30;
export const MAX_INCOME_GROWTH_PCT = 10;
export const INCOME_GROWTH_STEP_PCT = 0.5;

export interface Levers {
  /** Null keeps the user's own, unrounded rate. */
  readonly savingsRatePct: number | null;
  readonly incomeGrowthPct: number;
  readonly allocation: Allocation;
}

export interface Scenario extends FiInput {
  readonly incomeGrowthPct: number;
  readonly ratePct: Decimal;
  /** First-year spending, which the FI number supports. */
  readonly monthlySpend: Decimal;
  readonly projection: Projection;
  /** Months to FI: 0 when it is reached, null when it is not reachable. */
  readonly monthCount: number | null;
}

export function getBaselineLevers({ allocation }: ForecastBasis): Levers {
  return { savingsRatePct: null, incomeGrowthPct: 0, allocation };
}

function applySavingsRate(basis: ForecastBasis, savingsRatePct: number): ForecastBasis {
  const monthlySaving = basis.monthlyIncome.times(savingsRatePct).dividedBy(100);
  const annualSpend = basis.monthlyIncome.minus(monthlySaving).times(MONTHS_PER_YEAR);
  const fiNumber = calculateFiNumber(annualSpend, basis.withdrawalRatePct);
  return { ...basis, monthlySaving, annualSpend, fiNumber };
}

export function calculateScenario(
  basis: ForecastBasis,
  { savingsRatePct, incomeGrowthPct, allocation }: Levers,
): Scenario {
  const { netWorth, monthlyIncome, monthlySaving, fiNumber } =
    savingsRatePct === null ? basis : applySavingsRate(basis, savingsRatePct);
  const input = { netWorth, monthlySaving, fiNumber, allocation, incomeGrowthPct };
  const monthlySpend = monthlyIncome.minus(monthlySaving);
  const projection = projectNetWorth(input);
  return {
    ...input,
    ratePct: calculateRatePct({ income: monthlyIncome, spent: monthlySpend }),
    monthlySpend,
    projection,
    monthCount: findMonthsToFi(input, projection),
  };
}

/** Returns scenario minus baseline in whole years, ties away from zero; null if either is null. */
export function calculateYearDelta(
  scenarioMonthCount: number | null,
  baselineMonthCount: number | null,
): number | null {
  if (scenarioMonthCount === null || baselineMonthCount === null) return null;
  const monthDelta = scenarioMonthCount - baselineMonthCount;
  const yearCount = Math.round(Math.abs(monthDelta) / MONTHS_PER_YEAR);
  return yearCount === 0 ? 0 : Math.sign(monthDelta) * yearCount;
}
