export const FIRST_MARKET_YEAR = 1871;

const MILLIONTHS_PER_UNIT = 1_000_000;

interface MarketReturns {
  readonly stocks: readonly number[];
  readonly bonds: readonly number[];
}

const growthFactorsByStockShare: Partial<Record<number, readonly number[]>> = {};

function calculateGrowthFactors(stockShare: number): number[] {
  // `require` defers evaluating the data until a screen needs it.
  const { stocks, bonds } = require("./marketReturns.json") as MarketReturns;
  return stocks.map(
    (stockReturn, index) =>
      1 + (stockShare * stockReturn + (1 - stockShare) * bonds[index]) / MILLIONTHS_PER_UNIT,
  );
}

/** Returns 1 + real return for each month from January 1871, rebalanced monthly. */
export function getMarketGrowthFactors(stockSharePct: number): readonly number[] {
  growthFactorsByStockShare[stockSharePct] ??= calculateGrowthFactors(stockSharePct / 100);
  return growthFactorsByStockShare[stockSharePct];
}
