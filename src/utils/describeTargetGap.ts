import type { NumberFormatter } from "./numberFormatter";
import { getAmountSign } from "../domain/money";
import type { MonthTotals } from "../domain/month";
import { calculateFlexDelta, calculateRatePct } from "../domain/monthFigures";

const MAX_DISPLAYED_POINTS = 999;

/** Returns "5.5 pts ahead of target". `totals.income` must be above 0. */
export function describeTargetGap(totals: MonthTotals, { formatNumber }: NumberFormatter): string {
  const sign = getAmountSign(calculateFlexDelta(totals));
  if (sign === 0) return "On target";

  const direction = sign > 0 ? "ahead of target" : "behind target";
  const gap = calculateRatePct(totals).minus(totals.targetPct).abs();
  if (gap.greaterThan(MAX_DISPLAYED_POINTS)) return `Far ${direction}`;

  const points = formatNumber(gap, 1);
  if (points === "0") return `Just ${direction}`;
  return `${points} ${points === "1" ? "pt" : "pts"} ${direction}`;
}
