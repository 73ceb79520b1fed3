import { sortByRowNumber } from "./csvProblems";
import type { ColumnMapping, SkippedRow } from "./csvResult";
import { type CsvRow, getCell, hasDigit, isSummaryRow } from "./csvRow";
import type { MonthlyRole } from "./monthlySchema";
import { getRequiredIndex } from "./parseCsv";
import { parseCsvAmount } from "./parseCsvAmount";
import {
  createUnambiguousDate,
  findAnyDate,
  NO_DATE,
  parseCsvDate,
  parseMonthCell,
  parseYearCell,
} from "./parseCsvDate";
import type { DatedRow } from "./readDateColumn";
import { MONTHS_PER_YEAR } from "../domain/yearMonth";

type Mapping = ColumnMapping<MonthlyRole>;

const YEAR_ONLY = /^(?:19|20)\d\d$/;

/** Returns 1 from December to January, -1 from January to December, and otherwise 0. */
function getYearStep(previousMonth: number | null, month: number | null): number {
  if (previousMonth === MONTHS_PER_YEAR && month === 1) return 1;
  return previousMonth === 1 && month === MONTHS_PER_YEAR ? -1 : 0;
}

function hasFigures(row: CsvRow, mapping: Mapping): boolean {
  return hasDigit(getCell(row, mapping.income)) || hasDigit(getCell(row, mapping.spent));
}

/** A month without a year continues from the last year above it, in its column or as a heading. */
function attachDates(rows: readonly CsvRow[], mapping: Mapping): DatedRow[] {
  const dateIndex = getRequiredIndex(mapping, "date");
  let year: number | null = null;
  let previousMonth: number | null = null;

  return rows.map((row) => {
    const dateCell = getCell(row, dateIndex);
    const isYearHeading = YEAR_ONLY.test(dateCell) && !hasFigures(row, mapping);
    const yearCell = isYearHeading ? dateCell : getCell(row, mapping.year);
    const statedYear = parseYearCell(yearCell);
    const month = parseMonthCell(dateCell);
    if (month !== null && yearCell !== "" && statedYear === null) {
      return { ...row, dateIndex: mapping.year ?? dateIndex, dateCandidates: NO_DATE };
    }

    if (statedYear !== null) {
      year = statedYear;
      previousMonth = month;
    } else if (year !== null && month !== null) {
      year += getYearStep(previousMonth, month);
      previousMonth = month;
    }
    const dateCandidates =
      year !== null && month !== null
        ? createUnambiguousDate({ year, month, day: null })
        : parseCsvDate(dateCell);
    return { ...row, dateIndex, dateCandidates };
  });
}

/** Returns null for a month, and for a row with figures whose date must be reported as unreadable. */
function findSkipReason(row: DatedRow, mapping: Mapping): string | null {
  if (findAnyDate(row.dateCandidates)) return null;
  if (!hasFigures(row, mapping)) return "Heading or note";
  const dateCell = getCell(row, row.dateIndex);
  if (isSummaryRow(row, row.dateIndex) || YEAR_ONLY.test(dateCell)) return "Total or average";
  return dateCell === "" ? "No month" : null;
}

function isZero(cell: string): boolean {
  const candidates = parseCsvAmount(cell);
  return (candidates["."] ?? candidates[","])?.isZero() ?? false;
}

function isUnused(row: CsvRow, { income, spent }: Mapping): boolean {
  return [getCell(row, income), getCell(row, spent)].every((cell) => cell === "" || isZero(cell));
}

function isFilledIn(row: CsvRow, mapping: Mapping): boolean {
  const hasBothCells = getCell(row, mapping.income) !== "" && getCell(row, mapping.spent) !== "";
  return hasBothCells && !isUnused(row, mapping);
}

/** Separates the months from headings, totals and the unfilled rows at either end of the table. */
export function selectMonthRows(
  allRows: readonly CsvRow[],
  mapping: Mapping,
): { rows: DatedRow[]; skippedRows: SkippedRow[] } {
  const monthRows: DatedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of attachDates(allRows, mapping)) {
    const reason = findSkipReason(row, mapping);
    if (reason === null) monthRows.push(row);
    else skippedRows.push({ rowNumber: row.rowNumber, reason });
  }

  let startIndex = 0;
  let endIndex = monthRows.length;
  while (startIndex < endIndex && !isFilledIn(monthRows[startIndex], mapping)) startIndex += 1;
  while (startIndex < endIndex && !isFilledIn(monthRows[endIndex - 1], mapping)) endIndex -= 1;
  for (const row of [...monthRows.slice(0, startIndex), ...monthRows.slice(endIndex)]) {
    const reason = isUnused(row, mapping) ? "No figures" : "Income or spending not filled in";
    skippedRows.push({ rowNumber: row.rowNumber, reason });
  }
  return { rows: monthRows.slice(startIndex, endIndex), skippedRows: sortByRowNumber(skippedRows) };
}
