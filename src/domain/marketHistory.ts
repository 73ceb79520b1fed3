import { MONTHS_PER_YEAR } from "./yearMonth";

export const FIRST_MARKET_YEAR = 1871;
const LAST_COMPLETE_MARKET_YEAR = 2025;

const MILLIONTHS_PER_UNIT = 1_000_000;

interface MarketReturns {
  readonly stocks: readonly number[];
  readonly bonds: readonly number[];
}

/** Turns January's opening balance into balance × `balanceFactor` + monthly saving × `savingFactor`. */
export interface CumulativeGrowth {
  readonly balanceFactor: number;
  readonly savingFactor: number;
}

/** Its own factors are those of its last month. */
export interface MarketYear extends CumulativeGrowth {
  /** Growth to the end of each month. The last year of data has fewer than twelve. */
  readonly months: readonly CumulativeGrowth[];
  /** The largest of each factor in `months`, which gives an upper bound for the year. */
  readonly peak: CumulativeGrowth;
}

const marketYearsByStockShare: Partial<Record<number, readonly MarketYear[]>> = {};

/** Returns 1 + real return for each month from January 1871, rebalanced monthly. */
export function calculateMarketGrowthFactors(stockSharePct: number): number[] {
  // `require` defers evaluating the data until a screen needs it.
  const { stocks, bonds } = require("./marketReturns.json") as MarketReturns;
  const stockShare = stockSharePct / 100;
  return stocks.map(
    (stockReturn, index) =>
      1 + (stockShare * stockReturn + (1 - stockShare) * bonds[index]) / MILLIONTHS_PER_UNIT,
  );
}

function buildMarketYear(growthFactors: readonly number[]): MarketYear {
  let balanceFactor = 1;
  let savingFactor = 0;
  const months: CumulativeGrowth[] = [];
  for (const growthFactor of growthFactors) {
    balanceFactor *= growthFactor;
    savingFactor = savingFactor * growthFactor + 1;
    months.push({ balanceFactor, savingFactor });
  }
  const peak = {
    balanceFactor: Math.max(...months.map((month) => month.balanceFactor)),
    savingFactor: Math.max(...months.map((month) => month.savingFactor)),
  };
  return { balanceFactor, savingFactor, months, peak };
}

function buildMarketYears(stockSharePct: number): MarketYear[] {
  const growthFactors = calculateMarketGrowthFactors(stockSharePct);
  const years: MarketYear[] = [];
  for (let index = 0; index < growthFactors.length; index += MONTHS_PER_YEAR) {
    years.push(buildMarketYear(growthFactors.slice(index, index + MONTHS_PER_YEAR)));
  }
  return years;
}

export function getMarketYears(stockSharePct: number): readonly MarketYear[] {
  marketYearsByStockShare[stockSharePct] ??= buildMarketYears(stockSharePct);
  return marketYearsByStockShare[stockSharePct];
}

/** Counts the Januaries that start a period of `yearCount` years within `firstYear` to `lastYear`. */
export function countMarketPeriods(
  yearCount: number,
  firstYear: number = FIRST_MARKET_YEAR,
  lastYear: number = LAST_COMPLETE_MARKET_YEAR,
): number {
  return lastYear - firstYear - yearCount + 2;
}
