import type Decimal from "decimal.js";

import { getAmountSign, ZERO } from "../money";
import type { LockedMonth } from "../month";
import { isBehindTarget } from "../monthFigures";
import { groupByCalendarMonth } from "./calendarMonths";
import { findExtremeIndexes } from "./extremes";
import { calculateMeanOf } from "./trends";

export interface WorstCalendarMonth {
  /** 1 to 12. */
  readonly month: number;
  readonly meanFlexDelta: Decimal;
  readonly behindYearCount: number;
  readonly isRecurring: boolean;
}

export interface Overspend {
  /** January first; null for a calendar month that has never been locked. */
  readonly meanFlexDeltas: readonly (Decimal | null)[];
  /** Null when no calendar month is behind target on average. */
  readonly worst: WorstCalendarMonth | null;
}

export function calculateOverspend(months: readonly LockedMonth[]): Overspend {
  const groups = groupByCalendarMonth(months);
  const meanFlexDeltas = groups.map((group) =>
    group.length > 0 ? calculateMeanOf(group, "flexDelta") : null,
  );
  const { lowestIndex } = findExtremeIndexes(meanFlexDeltas.map((mean) => mean ?? ZERO));
  const meanFlexDelta = meanFlexDeltas[lowestIndex] ?? ZERO;
  if (getAmountSign(meanFlexDelta) >= 0) return { meanFlexDeltas, worst: null };

  const behindYearCount = groups[lowestIndex].filter(isBehindTarget).length;
  const worst = {
    month: lowestIndex + 1,
    meanFlexDelta,
    behindYearCount,
    isRecurring: behindYearCount >= 2,
  };
  return { meanFlexDeltas, worst };
}
