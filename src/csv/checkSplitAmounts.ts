import { type ColumnResult, quoteCell } from "./csvProblems";
import type { CsvAnswers } from "./csvResult";
import { type CsvRow, getCell } from "./csvRow";
import { isAmount } from "./parseCsvAmount";
import type { CsvTable } from "./readCsvTable";

const QUESTION_KEY = "splitAmount";
const TEXT_HEADER_KEY = /note|comment|memo|remark|description|details|payee|category/;
const LEADING_GROUP = /^\D{0,2}\d{1,3}$/;
const TRAILING_GROUP = /^\d{3}(?:\.\d\d?)?$/;

/** Whether the cell at `index` and the next one look like the halves of an unquoted "1,234.56". */
export function isSplitAmount(row: CsvRow, index: number): boolean {
  return TRAILING_GROUP.test(getCell(row, index + 1)) && LEADING_GROUP.test(getCell(row, index));
}

/** Whether the cell after `index` has a leading zero, or a later text column holds an amount. */
function hasShiftedCell({ headerKeys }: CsvTable, row: CsvRow, index: number): boolean {
  if (getCell(row, index + 1).startsWith("0")) return true;
  return headerKeys.some(
    (key, textIndex) =>
      textIndex > index && TEXT_HEADER_KEY.test(key) && isAmount(getCell(row, textIndex)),
  );
}

/**
 * Asks about an amount that an unquoted comma may have split. A row that omits its empty last
 * cells has no surplus cell to reveal the split.
 */
export function checkSplitAmounts(
  table: CsvTable,
  rows: readonly CsvRow[],
  amountIndexes: readonly (number | undefined)[],
  answers: CsvAnswers,
): Omit<ColumnResult<unknown>, "values"> {
  const splitAmounts = amountIndexes
    .filter((index) => index !== undefined)
    .flatMap((index) =>
      rows
        .filter((row) => isSplitAmount(row, index) && hasShiftedCell(table, row, index))
        .map(({ rowNumber, cells }) => ({
          rowNumber,
          text: quoteCell(`${cells[index]},${cells[index + 1]}`),
        })),
    );
  if (splitAmounts.length === 0 || answers[QUESTION_KEY] === "separate") return {};

  if (answers[QUESTION_KEY] === "single") {
    const problems = splitAmounts.map(({ rowNumber, text }) => ({
      rowNumber,
      message: `Row ${rowNumber}: the comma splits ${text} into two cells. Remove it, or put quotation marks around the amount.`,
    }));
    return { problems };
  }
  const [{ rowNumber, text }] = splitAmounts;
  const question = {
    key: QUESTION_KEY,
    prompt: `Is ${text} in row ${rowNumber} one amount?`,
    options: [
      { value: "single", label: "Yes, one amount" },
      { value: "separate", label: "No, two separate values" },
    ],
  };
  return { question };
}
