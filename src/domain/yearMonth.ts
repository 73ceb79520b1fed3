export interface YearMonth {
  readonly year: number;
  /** 1 (January) to 12 (December). */
  readonly month: number;
}

export const MONTHS_PER_YEAR = 12;
export const CALENDAR_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Returns the number of months since January of year 0. */
export function getMonthOrdinal({ year, month }: YearMonth): number {
  return year * MONTHS_PER_YEAR + month - 1;
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  const ordinal = getMonthOrdinal(yearMonth) + monthCount;
  return { year: Math.floor(ordinal / MONTHS_PER_YEAR), month: (ordinal % MONTHS_PER_YEAR) + 1 };
}

/** Returns `end` minus `start` in months; negative when `end` is earlier. */
export function countMonthsBetween(start: YearMonth, end: YearMonth): number {
  return getMonthOrdinal(end) - getMonthOrdinal(start);
}

export function isSameMonth(first: YearMonth, second: YearMonth): boolean {
  return countMonthsBetween(first, second) === 0;
}

export function isMonthAfter(yearMonth: YearMonth, reference: YearMonth): boolean {
  return countMonthsBetween(reference, yearMonth) > 0;
}

/** Returns the calendar month that contains `date` in the device's time zone. */
export function getLocalMonth(date: Date): YearMonth {
  return { year: date.getFullYear(), month: date.getMonth() + 1 };
}
