import type { ColumnMapping } from "./csvResult";
import {
  type CsvRow,
  getCell,
  hasDigit,
  isSummaryRow,
  partitionRows,
  type RowSelection,
} from "./csvRow";
import type { MonthlyRole } from "./monthlySchema";
import { getRequiredIndex } from "./parseCsv";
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
    const { rowNumber, cells } = row;
    const dateCell = getCell(row, dateIndex);
    const isYearHeading = YEAR_ONLY.test(dateCell) && !hasFigures(row, mapping);
    const yearCell = isYearHeading ? dateCell : getCell(row, mapping.year);
    const statedYear = yearCell === "" ? null : parseYearCell(yearCell);
    const month = parseMonthCell(dateCell);
    if (month !== null && yearCell !== "" && statedYear === null) {
      return { rowNumber, cells, dateIndex: mapping.year ?? dateIndex, dateCandidates: NO_DATE };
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
    return { rowNumber, cells, dateIndex, dateCandidates };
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

/** Separates the months from headings, notes and totals. */
export function selectMonthRows(
  allRows: readonly CsvRow[],
  mapping: Mapping,
): RowSelection<DatedRow> {
  return partitionRows(attachDates(allRows, mapping), (row) => findSkipReason(row, mapping));
}
