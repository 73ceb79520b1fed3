import {
  calculateMarketGrowthFactors,
  countMarketPeriods,
  FIRST_MARKET_YEAR,
} from "./marketHistory";
import { MONTHS_PER_YEAR } from "./yearMonth";

export interface SurvivalInput {
  readonly stockSharePct: number;
  readonly withdrawalRatePct: number;
  readonly yearCount: number;
  /** Every period lies within these years, inclusive. They default to all complete years of data. */
  readonly firstYear?: number;
  readonly lastYear?: number;
}

export interface WithdrawalSurvival {
  readonly survivorCount: number;
  readonly pathCount: number;
}

/** Counts the past periods, one for each January, through which a constant real withdrawal lasted. */
export function calculateWithdrawalSurvival({
  stockSharePct,
  withdrawalRatePct,
  yearCount,
  firstYear = FIRST_MARKET_YEAR,
  lastYear,
}: SurvivalInput): WithdrawalSurvival {
  const growthFactors = calculateMarketGrowthFactors(stockSharePct);
  const monthlyWithdrawal = withdrawalRatePct / 100 / MONTHS_PER_YEAR;
  const pathCount = countMarketPeriods(yearCount, firstYear, lastYear);
  let survivorCount = 0;

  for (let startYear = firstYear; startYear < firstYear + pathCount; startYear += 1) {
    const startIndex = (startYear - FIRST_MARKET_YEAR) * MONTHS_PER_YEAR;
    const endIndex = startIndex + yearCount * MONTHS_PER_YEAR;
    let balance = 1;
    for (let index = startIndex; index < endIndex; index += 1) {
      balance = (balance - monthlyWithdrawal) * growthFactors[index];
    }
    if (balance >= 0) survivorCount += 1;
  }
  return { survivorCount, pathCount };
}
