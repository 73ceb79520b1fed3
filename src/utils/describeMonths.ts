import { formatCount } from "./formatCount";
import { formatMonth, formatMonthRange } from "./formatDate";
import type { YearMonth } from "../domain/yearMonth";

/** Returns "2 locked months (Oct 2026 to Nov 2026) and the December 2026 draft", or "" for none. */
export function describeMonths(
  lockedMonths: readonly YearMonth[],
  draft: YearMonth | null,
): string {
  const parts: string[] = [];
  if (lockedMonths.length > 0) {
    parts.push(
      `${formatCount(lockedMonths.length, "locked month")} (${formatMonthRange(lockedMonths)})`,
    );
  }
  if (draft) parts.push(`the ${formatMonth(draft)} draft`);
  return parts.join(" and ");
}
