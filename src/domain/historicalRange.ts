import type { FiInput } from "./fiForecast";
import { type CumulativeGrowth, getMarketYears } from "./marketHistory";
import { getPercentile } from "./percentile";
import { MAX_FORECAST_YEAR_COUNT } from "./projection";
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
  const marketYears = getMarketYears(STOCK_SHARE_PCT[input.allocation]);
  const netWorth = input.netWorth.toNumber();
  const firstYearSaving = input.monthlySaving.toNumber();
  const fiNumber = input.fiNumber.toNumber();
  const incomeGrowthFactor = 1 + (input.incomeGrowthPct ?? 0) / 100;

  function findFiMonthIndex(
    months: readonly CumulativeGrowth[],
    balance: number,
    saving: number,
  ): number {
    return months.findIndex(
      ({ balanceFactor, savingFactor }) =>
        balance * balanceFactor + saving * savingFactor >= fiNumber,
    );
  }

  /** Returns the months to FI, Infinity when it is not reached, or null when the data ends first. */
  function simulatePath(startYearIndex: number): number | null {
    if (netWorth >= fiNumber) return 0;
    const years = marketYears.slice(startYearIndex, startYearIndex + MAX_FORECAST_YEAR_COUNT);
    let monthCount = 0;
    let balance = netWorth;
    let saving = firstYearSaving;
    for (let yearIndex = 0; yearIndex < years.length; yearIndex += 1) {
      const { balanceFactor, savingFactor, months, peak } = years[yearIndex];
      // Most years cannot reach the FI number even at their peak, and need no monthly search.
      const upperBound =
        (balance > 0 ? balance * peak.balanceFactor : 0) +
        (saving > 0 ? saving * peak.savingFactor : 0);
      const monthIndex = upperBound < fiNumber ? -1 : findFiMonthIndex(months, balance, saving);
      if (monthIndex !== -1) return monthCount + monthIndex + 1;

      monthCount += months.length;
      balance = balance * balanceFactor + saving * savingFactor;
      saving *= incomeGrowthFactor;
    }
    return monthCount === MAX_FORECAST_YEAR_COUNT * MONTHS_PER_YEAR ? Infinity : null;
  }

  const monthCounts: number[] = [];
  for (let startYearIndex = 0; startYearIndex < marketYears.length; startYearIndex += 1) {
    const monthCount = simulatePath(startYearIndex);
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
