import { formatExcerpt } from "./csvProblems";
import type { CsvColumn, UnreadableCsv } from "./csvResult";
import { countFilledCells, countValueCells, type CsvRow } from "./csvRow";
import { getHeaderKey, type HeaderRanks } from "./matchHeaders";
import { isDate } from "./parseCsvDate";
import { readCsvRows } from "./readCsvRows";

export interface CsvTable {
  readonly columns: readonly CsvColumn[];
  /** The `getHeaderKey` of each column; "" where there is no header. */
  readonly headerKeys: readonly string[];
  /** The cell count of the header, or of a typical row when there is no header. */
  readonly expectedCellCount: number;
  /** The non-empty rows below the header. */
  readonly rows: readonly CsvRow[];
}

const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 500;

/** Returns the first row that names the most roles, provided that it names at least two. */
function findKnownHeader(
  rows: readonly CsvRow[],
  roleHeaders: readonly HeaderRanks[],
): CsvRow | undefined {
  let header: CsvRow | undefined;
  let bestRoleCount = 1;
  for (const row of rows) {
    if (row.cells.some(isDate)) continue;
    const keys = row.cells.slice(0, MAX_COLUMN_COUNT).map(getHeaderKey);
    const roleCount = roleHeaders.filter((ranks) => keys.some((key) => ranks.has(key))).length;
    if (roleCount > bestRoleCount) {
      header = row;
      bestRoleCount = roleCount;
    }
  }
  return header;
}

/** Returns the fullest text-only row above the first row of values that has the typical length. */
function findUnknownHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const valueRows = rows.filter(({ cells }) => countValueCells(cells) >= 2);
  const cellCount = findMedianCellCount(valueRows);
  const firstValueRow = valueRows.find(({ cells }) => cells.length >= cellCount);
  return rows
    .slice(0, firstValueRow ? rows.indexOf(firstValueRow) : 1)
    .filter(({ cells }) => countFilledCells(cells) >= 2 && countValueCells(cells) === 0)
    .reduce<CsvRow | undefined>(
      (best, row) =>
        best && countFilledCells(best.cells) > countFilledCells(row.cells) ? best : row,
      undefined,
    );
}

function findMedianCellCount(rows: readonly CsvRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** Returns the first filled cell of each column, up to the last column that has one. */
function findFirstFilledCells(rows: readonly CsvRow[]): (string | undefined)[] {
  const firstCells: (string | undefined)[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell !== "") firstCells[index] ??= cell;
    });
  }
  return firstCells;
}

/** Reads the table in `text`. `roleHeaders` identify its header among any title rows. */
export function readCsvTable(
  text: string,
  roleHeaders: readonly HeaderRanks[],
): CsvTable | UnreadableCsv {
  const allRows = readCsvRows(text);
  if ("status" in allRows) return allRows;

  const topRows = allRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const header = findKnownHeader(topRows, roleHeaders) ?? findUnknownHeader(topRows);
  const rows = header ? allRows.slice(allRows.indexOf(header) + 1) : allRows;
  const names = findFirstFilledCells(header ? [header] : []);
  const examples = findFirstFilledCells(rows);
  const columnCount = Math.max(names.length, examples.length);

  const message = validateTableSize(rows.length, columnCount);
  if (message !== null) return { status: "unreadable", message };

  const columns = Array.from({ length: columnCount }, (_, index) => ({
    name: formatExcerpt(names[index] ?? `Column ${index + 1}`),
    example: formatExcerpt(examples[index] ?? ""),
  }));
  return {
    columns,
    headerKeys: columns.map((_, index) => getHeaderKey(names[index] ?? "")),
    expectedCellCount: header?.cells.length ?? findMedianCellCount(topRows),
    rows,
  };
}

function validateTableSize(rowCount: number, columnCount: number): string | null {
  if (columnCount < 2) {
    return "This file has no columns. Open it in your spreadsheet app and save it as CSV UTF-8.";
  }
  if (columnCount > MAX_COLUMN_COUNT) return `A file can have at most ${MAX_COLUMN_COUNT} columns.`;
  return rowCount === 0 ? "This file has column names but no rows below them." : null;
}
