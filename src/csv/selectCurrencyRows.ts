import { quoteCell } from "./csvProblems";
import type { CsvAnswers, CsvQuestion } from "./csvResult";
import { type CsvRow, getCell, partitionRows, type RowSelection } from "./csvRow";
import { findBestColumns, rankHeaders } from "./matchHeaders";
import type { CsvTable } from "./readCsvTable";

const QUESTION_KEY = "currency";
const EVERY_CURRENCY = "every";
const CURRENCY_HEADERS = rankHeaders("currency, currency code, ccy");

/** Asks which rows to keep when the table's currency column has several currency codes. */
export function selectCurrencyRows<Row extends CsvRow>(
  table: CsvTable,
  rows: readonly Row[],
  answers: CsvAnswers,
): RowSelection<Row> & { readonly question?: CsvQuestion } {
  const columnIndex = findBestColumns(table.headerKeys, CURRENCY_HEADERS).at(0);
  const cells = new Set(rows.map((row) => getCell(row, columnIndex)));
  const codes = new Set([...cells].filter((cell) => /^[A-Z]{3}$/.test(cell)));
  const answer = answers[QUESTION_KEY];
  if (codes.size < 2 || answer === EVERY_CURRENCY) return { rows, skippedRows: [] };

  if (!codes.has(answer)) {
    const [first, second] = [...codes].map(quoteCell);
    const question = {
      key: QUESTION_KEY,
      prompt: `Some rows are in ${first} and some in ${second}, and Keeprate doesn't convert currencies. Which rows do you want?`,
      options: [
        ...[...codes].map((code) => ({ value: code, label: `Only ${code}` })),
        { value: EVERY_CURRENCY, label: "All, with the amounts as written" },
      ],
    };
    return { rows, skippedRows: [], question };
  }

  return partitionRows(rows, (row) => {
    const cell = getCell(row, columnIndex);
    return cell !== answer && codes.has(cell) ? "Another currency" : null;
  });
}
