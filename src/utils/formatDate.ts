import { format } from "date-fns/format";

import { formatCount } from "./formatCount";
import { CALENDAR_MONTHS, MONTHS_PER_YEAR, type YearMonth } from "../domain/yearMonth";

const MONTH_NAMES = CALENDAR_MONTHS.map((month) => format(new Date(2000, month - 1, 15), "MMMM"));

/** Returns "March" for 3. */
export function formatMonthName(month: number): string {
  return MONTH_NAMES[month - 1];
}

/** Returns "Mar" for 3. */
export function formatShortMonthName(month: number): string {
  return formatMonthName(month).slice(0, 3);
}

/** Returns "March 2039". */
export function formatMonth({ year, month }: YearMonth): string {
  return `${formatMonthName(month)} ${year}`;
}

/** Returns "Mar 2039". */
export function formatShortMonth({ year, month }: YearMonth): string {
  return `${formatShortMonthName(month)} ${year}`;
}

/** Returns "2 December" for an ISO `timestamp`, or "2 Dec 2026" when `today` is in another year. */
export function formatDay(timestamp: string, today: Date): string {
  const date = new Date(timestamp);
  return format(date, date.getFullYear() === today.getFullYear() ? "d MMMM" : "d MMM yyyy");
}

/** Returns "Saturday, 9 January". */
export function formatWeekdayAndDay(date: Date): string {
  return format(date, "EEEE, d MMMM");
}

/** Returns "12 yrs 2 mo", "1 yr" or "5 mo". */
export function formatDuration(monthCount: number): string {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const remainder = monthCount % MONTHS_PER_YEAR;
  if (yearCount === 0) return `${remainder} mo`;
  const years = formatCount(yearCount, "yr");
  return remainder === 0 ? years : `${years} ${remainder} mo`;
}

/** Returns "Dec 2025 to Nov 2026" for consecutive `months`, or "Nov 2026" for one. */
export function formatMonthRange(months: readonly YearMonth[]): string {
  const lastMonth = formatShortMonth(months[months.length - 1]);
  return months.length === 1 ? lastMonth : `${formatShortMonth(months[0])} to ${lastMonth}`;
}

/** Returns "2027-01-09", for a file name. */
export function formatIsoDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Returns "1st" for 1. */
export function formatOrdinalDay(dayOfMonth: number): string {
  return format(new Date(2000, 0, dayOfMonth), "do");
}
