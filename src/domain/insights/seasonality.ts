import type Decimal from "decimal.js";

import type { LockedMonth } from "../month";
import { calculateOverallRatePct } from "../monthFigures";
import { MONTHS_PER_YEAR } from "../yearMonth";
import { groupByCalendarMonth } from "./calendarMonths";

export const MIN_SEASONALITY_MONTH_COUNT = 13;

export interface YearOverYear {
  /** Those of the last 12 months that have a locked month a year earlier. */
  readonly recentMonths: readonly LockedMonth[];
  readonly earlierMonths: readonly LockedMonth[];
  readonly recentRatePct: Decimal;
  readonly earlierRatePct: Decimal;
}

/** Returns total saving over total income for each calendar month. Needs 12 or more `months`. */
export function calculateSeasonalRatesPct(months: readonly LockedMonth[]): Decimal[] {
  return groupByCalendarMonth(months).map(calculateOverallRatePct);
}

/** Needs 13 or more `months`. */
export function calculateYearOverYear(months: readonly LockedMonth[]): YearOverYear {
  const earlierMonths = months.slice(-2 * MONTHS_PER_YEAR, -MONTHS_PER_YEAR);
  const recentMonths = months.slice(-earlierMonths.length);
  return {
    recentMonths,
    earlierMonths,
    recentRatePct: calculateOverallRatePct(recentMonths),
    earlierRatePct: calculateOverallRatePct(earlierMonths),
  };
}
