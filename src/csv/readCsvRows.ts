import Papa from "papaparse";

import { NOT_UTF8_MESSAGE } from "./csvFile";
import type { UnreadableCsv } from "./csvResult";
import { countValueCells, type CsvRow } from "./csvRow";

/** In order of precedence: a comma also occurs inside numbers, so it loses a tie. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_LENGTH = 20_000;
/** Excel's first-line delimiter declaration, which it does not count as a row. */
const DELIMITER_DECLARATION = /^"?sep=([\t;|,])"?[\t;|,]*\n/i;
const UNDECODED_CHARACTER = /[\0\uFFFD]/;

function splitCells(
  text: string,
  delimiter: string,
  preview: number = 0,
): Papa.ParseResult<string[]> {
  // papaparse recognises an opening quote only directly after the delimiter.
  const paddedQuote = new RegExp(`[${delimiter}] +(?="[^"]|""(?:[${delimiter}\n]|$))`, "g");
  return Papa.parse(text.replace(paddedQuote, delimiter), { delimiter, newline: "\n", preview });
}

/**
 * Returns the delimiter that isolates the most dates and amounts. papaparse's own detection
 * compares field counts, which title rows and decimal commas distort.
 */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const delimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (delimiters.length <= 1) return delimiters[0] ?? ",";

  const candidates = delimiters.map((delimiter) => {
    const records = splitCells(sample, delimiter, SAMPLE_ROW_COUNT).data;
    const cells = records.filter((record) => record.length > 1).flat();
    return { delimiter, score: cells.length === 0 ? -1 : countValueCells(cells) };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/** An unescaped quote is harmless unless its cell has absorbed another row or another cell. */
function hasMergedCells(
  records: readonly string[][],
  rowIndex: number,
  delimiter: string,
): boolean {
  const cells = records[rowIndex];
  const hasUsualLength = cells.length === records[rowIndex - 1]?.length;
  return cells
    .filter((cell) => cell.includes('"'))
    .some((cell) => cell.includes("\n") || (!hasUsualLength && cell.includes(delimiter)));
}

/** Splits `fileText` into its non-empty rows, of which there is at least one. */
export function readCsvRows(fileText: string): CsvRow[] | UnreadableCsv {
  if (UNDECODED_CHARACTER.test(fileText))
    return { status: "unreadable", message: NOT_UTF8_MESSAGE };

  const text = fileText.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  const { data, errors } = splitCells(text.replace(DELIMITER_DECLARATION, ""), delimiter);

  const errorCodes = new Map(errors.map(({ row = 0, code }) => [row, code]));
  for (const [rowIndex, code] of errorCodes) {
    if (code === "MissingQuotes" || hasMergedCells(data, rowIndex, delimiter)) {
      const message = `Row ${rowIndex + 1} has a quotation mark (") out of place. Remove it and try again.`;
      return { status: "unreadable", message };
    }
  }

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ""));
  return rows.length > 0 ? rows : { status: "unreadable", message: "This file is empty." };
}
