import { isSplitAmount } from "./checkSplitAmounts";
import type { RowProblem } from "./csvProblems";
import { countFilledCells, type CsvRow } from "./csvRow";
import { isAmount } from "./parseCsvAmount";

/**
 * Reports the rows in which an unquoted delimiter may have shifted values into other columns.
 * Surplus cells are harmless when they are empty, or continue a label in the last column.
 */
export function findMisalignedRows(
  rows: readonly CsvRow[],
  expectedCellCount: number,
  labelIndex?: number,
): RowProblem[] {
  function isMisaligned(row: CsvRow): boolean {
    const { cells } = row;
    if (cells.length <= expectedCellCount) return false;
    if (cells.some((_, index) => isSplitAmount(row, index))) return true;
    const endsInLabel = labelIndex === expectedCellCount - 1 && !isAmount(cells[labelIndex]);
    return !endsInLabel && countFilledCells(cells.slice(expectedCellCount)) > 0;
  }

  return rows.filter(isMisaligned).map(({ rowNumber, cells }) => ({
    rowNumber,
    message: `Row ${rowNumber} has ${cells.length} cells instead of ${expectedCellCount}. Put quotation marks around any value that contains a comma or semicolon.`,
  }));
}
