import type { SkippedRow } from "./csvResult";
import { isAmount } from "./parseCsvAmount";
import { isDate } from "./parseCsvDate";

export interface CsvRow {
  /** One-based, counting empty rows. */
  readonly rowNumber: number;
  /** Trimmed. A row can have fewer or more cells than the header. */
  readonly cells: readonly string[];
}

export interface RowSelection<Row> {
  readonly rows: readonly Row[];
  readonly skippedRows: readonly SkippedRow[];
}

const SUMMARY_WORD =
  /\b(?:(?:sub)?totals?|sum|summary|averages?|avg|mean|median|min(?:imum)?|max(?:imum)?|ytd|year|yearly|annual|overall|balance|q[1-4])\b/i;

/** Returns "" when `columnIndex` is unmapped or beyond the end of `row`. */
export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (row.cells[columnIndex] ?? "");
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell !== "").length;
}

export function hasDigit(cell: string): boolean {
  return /[\d\uFF10-\uFF19\u0660-\u0669\u06F0-\u06F9]/.test(cell);
}

/** Counts the cells that hold a date or an amount. */
export function countValueCells(cells: readonly string[]): number {
  return cells.filter((cell) => hasDigit(cell) && (isAmount(cell) || isDate(cell))).length;
}

/** Whether the first filled cell or the date cell of an undated `row` names a total or average. */
export function isSummaryRow(row: CsvRow, dateIndex: number | undefined): boolean {
  const firstCell = row.cells.find((cell) => cell !== "") ?? "";
  return SUMMARY_WORD.test(firstCell) || SUMMARY_WORD.test(getCell(row, dateIndex));
}

/** Keeps the rows for which `findSkipReason` returns null. */
export function partitionRows<Row extends CsvRow>(
  allRows: readonly Row[],
  findSkipReason: (row: Row, index: number) => string | null,
): RowSelection<Row> {
  const rows: Row[] = [];
  const skippedRows: SkippedRow[] = [];
  allRows.forEach((row, index) => {
    const reason = findSkipReason(row, index);
    if (reason === null) rows.push(row);
    else skippedRows.push({ rowNumber: row.rowNumber, reason });
  });
  return { rows, skippedRows };
}
