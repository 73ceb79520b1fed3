import type { LockedMonth } from "../month";

export const RATE_BIN_WIDTH_PCT = 10;
const LOWER_BOUNDS_PCT = [null, 0, 10, 20, 30, 40, 50, 60, 70, 80, 90];

export interface RateBin {
  /** Inclusive. Null is the bin for rates below 0. The last bin also holds 100%. */
  readonly lowerBoundPct: number | null;
  monthCount: number;
}

export function calculateRateDistribution(months: readonly LockedMonth[]): RateBin[] {
  const bins = LOWER_BOUNDS_PCT.map((lowerBoundPct): RateBin => ({ lowerBoundPct, monthCount: 0 }));
  for (const { ratePct } of months) {
    const binIndex = Math.floor(ratePct.floor().toNumber() / RATE_BIN_WIDTH_PCT) + 1;
    bins[Math.min(Math.max(binIndex, 0), bins.length - 1)].monthCount += 1;
  }
  return bins;
}
