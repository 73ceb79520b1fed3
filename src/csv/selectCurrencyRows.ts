import { quoteCell } from "./csvProblems";
import type { CsvAnswers, CsvQuestion } from "./csvResult";
import { type CsvRow, getCell, partitionRows, type RowSelection } from "./csvRow";
import { findBestColumns, rankHeaders } from "./matchHeaders";
import { getCurrencySign, isAmount } from "./parseCsvAmount";
import type { CsvTable } from "./readCsvTable";

const QUESTION_KEY = "currency";
const EVERY_CURRENCY = "every";
const CURRENCY_HEADERS = rankHeaders("currency, currency code, ccy");
const CURRENCY_CODE = /^[a-z]{3}$/i;
const NON_ZERO_DIGIT = /[1-9]/;

/** Returns the only amount cell, or the non-zero one of money out and money in. */
function getAmountCell(row: CsvRow, amountIndexes: readonly number[]): string {
  if (amountIndexes.length === 1) return getCell(row, amountIndexes[0]);
  const cells = amountIndexes.map((index) => getCell(row, index));
  return cells.find((cell) => NON_ZERO_DIGIT.test(cell)) ?? "";
}

/** Returns each row's code from the currency column, or else the sign on its amount, or else "". */
function readCurrencies(
  table: CsvTable,
  rows: readonly CsvRow[],
  amountIndexes: readonly number[],
): string[] {
  const codeIndex = findBestColumns(table.headerKeys, CURRENCY_HEADERS).at(0);
  const validSigns = new Set<string>();
  return rows.map((row) => {
    const code = getCell(row, codeIndex);
    if (code !== "" && CURRENCY_CODE.test(code)) return code.toUpperCase();

    const cell = getAmountCell(row, amountIndexes);
    const sign = getCurrencySign(cell);
    // Parsing is slow, so each distinct sign is validated once.
    if (!validSigns.has(sign) && !isAmount(cell)) return "";
    validSigns.add(sign);
    return sign;
  });
}

/** Asks which rows to keep when `rows` are in several currencies. */
export function selectCurrencyRows<Row extends CsvRow>(
  table: CsvTable,
  rows: readonly Row[],
  amountIndexes: readonly number[],
  answers: CsvAnswers,
): RowSelection<Row> & { readonly question?: CsvQuestion } {
  const currencies = readCurrencies(table, rows, amountIndexes);
  const codes = new Set(currencies);
  codes.delete("");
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

  return partitionRows(rows, (_, index) =>
    [answer, ""].includes(currencies[index]) ? null : "Another currency",
  );
}
