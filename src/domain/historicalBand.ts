import { countMarketPeriods, getMarketYears } from "./marketHistory";
import { getPercentile } from "./percentile";
import type { ProjectionInput } from "./projection";
import { TRAJECTORY_YEAR_COUNT } from "./scenario";
import { STOCK_SHARE_PCT } from "./settings";

/** Each array has one balance for each of years 0 to 30. */
export interface HistoricalBand {
  readonly p10Balances: number[];
  readonly p90Balances: number[];
}

/** Returns yearly percentiles of the balance, over the Januaries with 30 years of data after them. */
export function calculateHistoricalBand(input: ProjectionInput): HistoricalBand {
  const marketYears = getMarketYears(STOCK_SHARE_PCT[input.allocation]);
  const pathCount = countMarketPeriods(TRAJECTORY_YEAR_COUNT);
  const netWorth = input.netWorth.toNumber();
  const balances = new Float64Array(pathCount).fill(netWorth);
  const band = { p10Balances: [netWorth], p90Balances: [netWorth] };
  let saving = input.monthlySaving.toNumber();

  for (let yearIndex = 0; yearIndex < TRAJECTORY_YEAR_COUNT; yearIndex += 1) {
    for (let pathIndex = 0; pathIndex < pathCount; pathIndex += 1) {
      const { balanceFactor, savingFactor } = marketYears[pathIndex + yearIndex];
      balances[pathIndex] = balances[pathIndex] * balanceFactor + saving * savingFactor;
    }
    saving *= 1 + (input.incomeGrowthPct ?? 0) / 100;
    const sortedBalances = balances.slice().sort();
    band.p10Balances.push(getPercentile(sortedBalances, 10));
    band.p90Balances.push(getPercentile(sortedBalances, 90));
  }
  return band;
}
