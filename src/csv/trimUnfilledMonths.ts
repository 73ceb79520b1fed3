import type { ColumnMapping } from "./csvResult";
import { type CsvRow, getCell, partitionRows, type RowSelection } from "./csvRow";
import type { MonthlyRole } from "./monthlySchema";
import { parseCsvAmount } from "./parseCsvAmount";

type Mapping = ColumnMapping<MonthlyRole>;

function isEmptyOrZero(cell: string): boolean {
  const candidates = parseCsvAmount(cell);
  return cell === "" || ((candidates["."] ?? candidates[","])?.isZero() ?? false);
}

function isUnused(row: CsvRow, { income, spent }: Mapping): boolean {
  return isEmptyOrZero(getCell(row, income)) && isEmptyOrZero(getCell(row, spent));
}

function isComplete(row: CsvRow, mapping: Mapping): boolean {
  const hasBothCells = getCell(row, mapping.income) !== "" && getCell(row, mapping.spent) !== "";
  return hasBothCells && !isUnused(row, mapping);
}

/**
 * Skips the unused months at the start of `sortedRows` and the incomplete ones at its end. An
 * incomplete first month is kept for validation, because an earlier month cannot be added later.
 */
export function trimUnfilledMonths<Row extends CsvRow>(
  sortedRows: readonly Row[],
  mapping: Mapping,
): RowSelection<Row> {
  const startIndex = sortedRows.findIndex((row) => !isUnused(row, mapping));
  let endIndex = sortedRows.length;
  while (endIndex > 0 && !isComplete(sortedRows[endIndex - 1], mapping)) endIndex -= 1;

  return partitionRows(sortedRows, (row, index) => {
    if (index >= startIndex && index < endIndex) return null;
    return isUnused(row, mapping) ? "No figures" : "Income or spending not filled in";
  });
}
