import {
  addMonths,
  countMonthsBetween,
  isMonthAfter,
  MONTHS_PER_YEAR,
  type YearMonth,
} from "./yearMonth";

export const MAX_HISTORY_YEAR_COUNT = 50;

export function getEarliestFirstMonth(currentMonth: YearMonth): YearMonth {
  return addMonths(currentMonth, -MAX_HISTORY_YEAR_COUNT * MONTHS_PER_YEAR);
}

export function isValidFirstMonth(candidate: YearMonth, currentMonth: YearMonth): boolean {
  return (
    !isMonthAfter(candidate, currentMonth) &&
    !isMonthAfter(getEarliestFirstMonth(currentMonth), candidate)
  );
}

/**
 * Returns the month of the next draft: the one after the last locked month, or the previous
 * calendar month before the first lock. The result can be later than `currentMonth`.
 */
export function getNextMonthToClose(
  lockedMonths: readonly YearMonth[],
  currentMonth: YearMonth,
): YearMonth {
  const lastLockedMonth = lockedMonths.at(-1);
  return lastLockedMonth ? addMonths(lastLockedMonth, 1) : addMonths(currentMonth, -1);
}

/** Counts the months from `openMonth` onward that ended before `currentMonth`. */
export function countOverdueMonths(openMonth: YearMonth, currentMonth: YearMonth): number {
  return Math.max(0, countMonthsBetween(openMonth, currentMonth));
}
