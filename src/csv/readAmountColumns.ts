import type Decimal from "decimal.js";

import { type ColumnResult, createCellProblem, quoteCell, type RowProblem } from "./csvProblems";
import type { CsvAnswers, CsvColumn, CsvQuestion } from "./csvResult";
import { type CsvRow, getCell } from "./csvRow";
import { type AmountCandidates, isAmount, parseCsvAmount } from "./parseCsvAmount";
import type { DecimalSeparator } from "../utils/parseGroupedNumber";

/** Unrounded amounts; null for an empty cell, and for every row of an unmapped column. */
export type AmountColumn = ColumnResult<Decimal | null>;

export interface AmountSource {
  readonly columnIndex: number | undefined;
  readonly parseCell?: (cell: string) => AmountCandidates;
}

interface AmountCell {
  readonly rowNumber: number;
  readonly text: string;
  readonly candidates: AmountCandidates;
}

const QUESTION_KEY = "decimalSeparator";
const SEPARATORS: readonly DecimalSeparator[] = [".", ","];
const EXPONENT = /\de[-+]?\d{1,3}$/i;
/** None of these currencies is written with a leading sign and three digits after a decimal comma. */
const COMMA_GROUPED_CURRENCY = /^[-(]?[$£¥₹₩] ?[-(]?\d{1,3},\d{3}\)?$/;

/** Returns the separator under which more `cells` are well-formed, or undefined on a tie. */
function detectSeparator(cells: readonly AmountCell[]): DecimalSeparator | undefined {
  const [pointCount, commaCount] = SEPARATORS.map(
    (separator) => cells.filter(({ candidates }) => candidates[separator] !== null).length,
  );
  if (pointCount !== commaCount) return pointCount > commaCount ? "." : ",";
  return cells.some(({ text }) => COMMA_GROUPED_CURRENCY.test(text)) ? "." : undefined;
}

function findQuestion(cells: readonly AmountCell[]): CsvQuestion | undefined {
  for (const { rowNumber, text, candidates } of cells) {
    const { ".": pointValue, ",": commaValue } = candidates;
    if (pointValue === null || commaValue === null || pointValue.equals(commaValue)) continue;
    const options = [
      { value: ".", label: pointValue.toFixed(2) },
      { value: ",", label: commaValue.toFixed(2) },
    ];
    return {
      key: QUESTION_KEY,
      prompt: `How much is ${quoteCell(text)} in row ${rowNumber}?`,
      options: pointValue.abs().greaterThan(commaValue.abs()) ? options : options.reverse(),
    };
  }
  return undefined;
}

function describeUnreadableAmount(text: string, separator: DecimalSeparator): string {
  if (isAmount(text)) {
    const separatorName = separator === "." ? "point" : "comma";
    return `${quoteCell(text)} doesn't match the other rows, which have a decimal ${separatorName}.`;
  }
  return EXPONENT.test(text)
    ? `${quoteCell(text)} may have lost digits. Format the column as plain numbers and save the file again.`
    : `${quoteCell(text)} isn't a number.`;
}

function findProblems(
  cells: readonly AmountCell[],
  column: CsvColumn,
  separator: DecimalSeparator,
): RowProblem[] {
  return cells
    .filter(({ text, candidates }) => text !== "" && candidates[separator] === null)
    .map(({ rowNumber, text }) =>
      createCellProblem(rowNumber, column, describeUnreadableAmount(text, separator)),
    );
}

/**
 * Reads one column for each of `sources`. A column whose own values do not decide its decimal
 * separator takes the one on which the other columns agree; failing that, the user is asked.
 */
export function readAmountColumns(
  rows: readonly CsvRow[],
  columns: readonly CsvColumn[],
  sources: readonly AmountSource[],
  answers: CsvAnswers,
): AmountColumn[] {
  const cellsBySource = sources.map(({ columnIndex, parseCell = parseCsvAmount }) =>
    (columnIndex === undefined ? [] : rows).map((row): AmountCell => {
      const text = getCell(row, columnIndex);
      return { rowNumber: row.rowNumber, text, candidates: parseCell(text) };
    }),
  );
  const detectedSeparators = cellsBySource.map(detectSeparator);
  const usedSeparators = SEPARATORS.filter((separator) => detectedSeparators.includes(separator));
  const fileSeparator =
    usedSeparators.length === 1
      ? usedSeparators[0]
      : SEPARATORS.find((separator) => separator === answers[QUESTION_KEY]);

  return sources.map(({ columnIndex }, sourceIndex) => {
    if (columnIndex === undefined) return { values: rows.map(() => null) };
    const cells = cellsBySource[sourceIndex];
    const knownSeparator = detectedSeparators[sourceIndex] ?? fileSeparator;
    const separator = knownSeparator ?? ".";
    return {
      values: cells.map(({ candidates }) => candidates[separator]),
      problems: findProblems(cells, columns[columnIndex], separator),
      question: knownSeparator ? undefined : findQuestion(cells),
    };
  });
}
