import type { RowProblem } from "./csvProblems";
import { countFilledCells, type CsvRow } from "./csvRow";
import { isAmount } from "./parseCsvAmount";

/** Whether two adjacent cells look like the halves of an unquoted "1,234.56". */
function hasSplitAmount(cells: readonly string[]): boolean {
  return cells.some(
    (cell, index) =>
      /^\D{0,2}\d{1,3}$/.test(cell) && /^\d{3}(?:\.\d\d?)?$/.test(cells[index + 1] ?? ""),
  );
}

/**
 * Reports the rows in which an unquoted delimiter may have shifted values into other columns.
 * Surplus cells are harmless when they are empty, or continue a label in the last column.
 */
export function findMisalignedRows(
  rows: readonly CsvRow[],
  expectedCellCount: number,
  labelIndex?: number,
): RowProblem[] {
  function isMisaligned({ cells }: CsvRow): boolean {
    if (cells.length <= expectedCellCount) return false;
    if (hasSplitAmount(cells)) return true;
    const endsInLabel = labelIndex === expectedCellCount - 1 && !isAmount(cells[labelIndex]);
    return !endsInLabel && countFilledCells(cells.slice(expectedCellCount)) > 0;
  }

  return rows.filter(isMisaligned).map(({ rowNumber, cells }) => ({
    rowNumber,
    message: `Row ${rowNumber} has ${cells.length} cells instead of ${expectedCellCount}. Put quotation marks around any value that contains a comma or semicolon.`,
  }));
}
