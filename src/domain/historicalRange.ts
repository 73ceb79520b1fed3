import type { FiInput } from "./fiForecast";
import { getMarketGrowthFactors } from "./marketHistory";
import { getPercentile } from "./percentile";
import { MAX_FORECAST_MONTH_COUNT } from "./projection";
import { STOCK_SHARE_PCT } from "./settings";
import { MONTHS_PER_YEAR } from "./yearMonth";

/** Months to FI in good (p10), typical (p50) and poor (p90) markets; null means over 600. */
export interface HistoricalRange {
  readonly pathCount: number;
  readonly p10MonthCount: number | null;
  readonly p50MonthCount: number | null;
  readonly p90MonthCount: number | null;
}

/** Replays the plan from each January since 1871, up to the first path that runs out of data. */
export function calculateHistoricalRange(input: FiInput): HistoricalRange {
  const growthFactors = getMarketGrowthFactors(STOCK_SHARE_PCT[input.allocation]);
  const netWorth = input.netWorth.toNumber();
  const firstYearSaving = input.monthlySaving.toNumber();
  const fiNumber = input.fiNumber.toNumber();
  const incomeGrowthFactor = 1 + (input.incomeGrowthPct ?? 0) / 100;

  /** Returns the months to FI, Infinity when it is not reached, or null when the data ends first. */
  function simulatePath(startIndex: number): number | null {
    const maxMonthCount = Math.min(MAX_FORECAST_MONTH_COUNT, growthFactors.length - startIndex);
    let balance = netWorth;
    let saving = firstYearSaving;
    let monthCount = 0;
    while (balance < fiNumber && monthCount < maxMonthCount) {
      balance = balance * growthFactors[startIndex + monthCount] + saving;
      monthCount += 1;
      if (monthCount % MONTHS_PER_YEAR === 0) saving *= incomeGrowthFactor;
    }
    if (balance >= fiNumber) return monthCount;
    return monthCount === MAX_FORECAST_MONTH_COUNT ? Infinity : null;
  }

  const monthCounts: number[] = [];
  for (let startIndex = 0; startIndex < growthFactors.length; startIndex += MONTHS_PER_YEAR) {
    const monthCount = simulatePath(startIndex);
    if (monthCount === null) break;
    monthCounts.push(monthCount);
  }

  const sortedCounts = Float64Array.from(monthCounts).sort();
  const [p10MonthCount, p50MonthCount, p90MonthCount] = [10, 50, 90]
    .map((percentile) => getPercentile(sortedCounts, percentile))
    .map((monthCount) => (monthCount === Infinity ? null : monthCount));
  return { pathCount: sortedCounts.length, p10MonthCount, p50MonthCount, p90MonthCount };
}

/** A range has no meaning once FI is reached, or while nothing is saved. */
export function hasHistoricalRange({ netWorth, monthlySaving, fiNumber }: FiInput): boolean {
  return netWorth.lessThan(fiNumber) && monthlySaving.greaterThan(0);
}
