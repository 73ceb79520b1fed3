import type Decimal from "decimal.js";

import type { LockedMonth } from "../month";
import { calculateOverallRatePct } from "../monthFigures";

export const MIN_PULSE_MONTH_COUNT = 3;
const FULL_INTENSITY_GAP_PCT = 20;

export interface HeatmapYear {
  readonly year: number;
  readonly months: readonly LockedMonth[];
  /** Null for a year that has only the draft. */
  readonly ratePct: Decimal | null;
}

/** Returns 0 on target, rising to 1 at a gap of 20 points or more. */
export function calculateHeatIntensity({ ratePct, targetPct }: LockedMonth): number {
  return Math.min(ratePct.minus(targetPct).abs().toNumber() / FULL_INTENSITY_GAP_PCT, 1);
}

/** Returns one row for each year from `lastYear` back to that of the first of `lockedMonths`. */
export function buildHeatmapYears(
  lockedMonths: readonly LockedMonth[],
  lastYear: number,
): HeatmapYear[] {
  const groups = Array.from(
    { length: lastYear - lockedMonths[0].year + 1 },
    (): LockedMonth[] => [],
  );
  for (const month of lockedMonths) groups[lastYear - month.year].push(month);
  return groups.map((months, index) => ({
    year: lastYear - index,
    months,
    ratePct: months.length > 0 ? calculateOverallRatePct(months) : null,
  }));
}
