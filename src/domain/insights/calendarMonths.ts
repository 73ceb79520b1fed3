import type { LockedMonth } from "../month";
import { CALENDAR_MONTHS } from "../yearMonth";

/** Returns twelve groups, January first. A group is empty when no such month is locked. */
export function groupByCalendarMonth(months: readonly LockedMonth[]): LockedMonth[][] {
  const groups = CALENDAR_MONTHS.map((): LockedMonth[] => []);
  for (const month of months) groups[month.month - 1].push(month);
  return groups;
}
