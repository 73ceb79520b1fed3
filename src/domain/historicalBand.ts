import { getMarketGrowthFactors } from "./marketHistory";
import { getPercentile } from "./percentile";
import type { ProjectionInput } from "./projection";
import { TRAJECTORY_YEAR_COUNT } from "./scenario";
import { STOCK_SHARE_PCT } from "./settings";
import { MONTHS_PER_YEAR } from "./yearMonth";

/** Each array has one balance for each of years 0 to 30. */
export interface HistoricalBand {
  readonly p10Balances: number[];
  readonly p90Balances: number[];
}

/** Twelve months in one step: balance × `balanceFactor` + monthly saving × `savingFactor`. */
interface MarketYear {
  readonly balanceFactor: number;
  readonly savingFactor: number;
}

function calculateMarketYears(growthFactors: readonly number[]): MarketYear[] {
  const yearCount = Math.floor(growthFactors.length / MONTHS_PER_YEAR);
  return Array.from({ length: yearCount }, (_, yearIndex) => {
    const factors = growthFactors.slice(
      yearIndex * MONTHS_PER_YEAR,
      (yearIndex + 1) * MONTHS_PER_YEAR,
    );
    return {
      balanceFactor: factors.reduce((balance, factor) => balance * factor, 1),
      savingFactor: factors.reduce((balance, factor) => balance * factor + 1, 0),
    };
  });
}

/** Returns yearly percentiles of the balance, over the Januaries with 30 years of data after them. */
export function calculateHistoricalBand(input: ProjectionInput): HistoricalBand {
  const marketYears = calculateMarketYears(
    getMarketGrowthFactors(STOCK_SHARE_PCT[input.allocation]),
  );
  const pathCount = marketYears.length - TRAJECTORY_YEAR_COUNT + 1;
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
