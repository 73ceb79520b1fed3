import type { RowProblem } from "./csvProblems";
import {
  addMonths,
  countMonthsBetween,
  getMonthOrdinal,
  type YearMonth,
} from "../domain/yearMonth";
import { formatMonth } from "../utils/formatDate";

type NumberedMonth = YearMonth & { readonly rowNumber: number };

function collectOrdinals(months: readonly (YearMonth | null)[]): Set<number> {
  return new Set(months.filter((month) => month !== null).map(getMonthOrdinal));
}

/** Counts the runs of missing months between the earliest and the latest of `months`. */
export function countMonthGaps(months: readonly (YearMonth | null)[]): number {
  return countOrdinalGaps(collectOrdinals(months));
}

function countOrdinalGaps(ordinals: ReadonlySet<number>): number {
  return [...ordinals].filter((ordinal) => !ordinals.has(ordinal + 1)).length - 1;
}

/** Returns 0 when `months` are consecutive in some order. A duplicate outweighs a gap. */
export function scoreMonthSequence(months: readonly (YearMonth | null)[]): number {
  const ordinals = collectOrdinals(months);
  const duplicateCount = months.length - ordinals.size;
  return 2 * duplicateCount + countOrdinalGaps(ordinals);
}

function describeBreak(previous: NumberedMonth, next: NumberedMonth): string {
  const distance = countMonthsBetween(previous, next);
  if (distance === 0) {
    return `${formatMonth(next)} is in both row ${previous.rowNumber} and row ${next.rowNumber}. Keep one row for each month.`;
  }
  const firstMissing = formatMonth(addMonths(previous, 1));
  const subject =
    distance === 2
      ? `${firstMissing} is`
      : `${firstMissing} to ${formatMonth(addMonths(next, -1))} are`;
  return `${subject} missing. Months must follow each other with no gaps.`;
}

/** Reports each gap and duplicate in `sortedMonths`, which must be in calendar order. */
export function findSequenceProblems(sortedMonths: readonly NumberedMonth[]): RowProblem[] {
  return sortedMonths.slice(1).flatMap((next, index) => {
    const previous = sortedMonths[index];
    if (countMonthsBetween(previous, next) === 1) return [];
    return [{ rowNumber: next.rowNumber, message: describeBreak(previous, next) }];
  });
}
