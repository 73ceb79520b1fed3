import type { CsvColumn, CsvFailure, CsvQuestion } from "./csvResult";
import { truncateText } from "./truncateText";
import { formatCount } from "../utils/formatCount";

const MAX_PROBLEM_COUNT = 10;
const MAX_EXCERPT_LENGTH = 40;

export interface RowProblem {
  readonly rowNumber: number;
  readonly message: string;
}

/** `values` has one element for each row, and is provisional while there is a problem or question. */
export interface ColumnResult<Value> {
  readonly values: readonly Value[];
  readonly problems?: readonly RowProblem[];
  readonly question?: CsvQuestion;
}

export function formatExcerpt(cell: string): string {
  return truncateText(cell, MAX_EXCERPT_LENGTH) ?? "";
}

export function quoteCell(cell: string): string {
  return `“${formatExcerpt(cell)}”`;
}

export function createCellProblem(
  rowNumber: number,
  column: CsvColumn,
  description: string,
): RowProblem {
  return { rowNumber, message: `Row ${rowNumber}, ${column.name}: ${description}` };
}

export function sortByRowNumber<Row extends { readonly rowNumber: number }>(
  rows: readonly Row[],
): Row[] {
  return [...rows].sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Returns the problems of all `results`, or else their first question, or else null. */
export function findFailure(
  results: readonly Omit<ColumnResult<unknown>, "values">[],
): CsvFailure | null {
  const rowProblems = sortByRowNumber(results.flatMap((result) => result.problems ?? []));
  if (rowProblems.length > 0) {
    const problems = rowProblems.slice(0, MAX_PROBLEM_COUNT).map(({ message }) => message);
    const omittedCount = rowProblems.length - problems.length;
    if (omittedCount > 0) problems.push(`And ${formatCount(omittedCount, "more problem")}.`);
    return { status: "invalid", problems };
  }
  const question = results.find((result) => result.question)?.question;
  return question ? { status: "needsAnswer", question } : null;
}
