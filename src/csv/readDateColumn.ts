import { type ColumnResult, createCellProblem, quoteCell } from "./csvProblems";
import type { CsvAnswers, CsvColumn, CsvQuestion } from "./csvResult";
import type { CsvRow } from "./csvRow";
import { countMonthGaps } from "./monthSequence";
import {
  type CsvDate,
  DATE_ORDERS,
  type DateCandidates,
  type DateOrder,
  findAnyDate,
  parseMonthCell,
} from "./parseCsvDate";
import { formatMonth } from "../utils/formatDate";

export interface DatedRow extends CsvRow {
  /** The column that `dateCandidates` came from, or the one that prevented them. */
  readonly dateIndex: number;
  readonly dateCandidates: DateCandidates;
}

/** Scores the dates that one order gives; the lowest score wins. */
type DateScorer = (dates: readonly (CsvDate | null)[]) => number;

const QUESTION_KEY = "dateOrder";
const YEAR_LAST_ORDERS: readonly DateOrder[] = ["dayFirst", "monthFirst"];
/** A spreadsheet's day count, whose epoch (1900 or 1904) the file does not state. */
const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;

function countUnreadableDates(dates: readonly (CsvDate | null)[]): number {
  return dates.filter((date) => date === null).length;
}

function selectBestOrders(
  rows: readonly DatedRow[],
  orders: readonly DateOrder[],
  scoreDates: DateScorer,
): DateOrder[] {
  if (orders.length === 1) return [...orders];
  const scores = orders.map((order) => scoreDates(rows.map((row) => row.dateCandidates[order])));
  return orders.filter((_, index) => scores[index] === Math.min(...scores));
}

function formatDate(date: CsvDate): string {
  return date.day === null ? formatMonth(date) : `${date.day} ${formatMonth(date)}`;
}

function isSameDate(first: CsvDate | null, second: CsvDate | null): boolean {
  return (
    first?.year === second?.year && first?.month === second?.month && first?.day === second?.day
  );
}

/** Keeps the first of any `orders` that give the same date in every one of `rows`. */
function selectDistinctOrders(
  rows: readonly DatedRow[],
  orders: readonly DateOrder[],
): DateOrder[] {
  function isEquivalent(first: DateOrder, second: DateOrder): boolean {
    return rows.every((row) => isSameDate(row.dateCandidates[first], row.dateCandidates[second]));
  }
  return orders.filter(
    (order, index) => !orders.slice(0, index).some((earlier) => isEquivalent(earlier, order)),
  );
}

/**
 * Almost every dd/mm/yy date is also a valid yy/mm/dd date. That reading is rejected when every
 * date starts with "01", or when it leaves more gaps than an order that reads half of the `rows`.
 */
function isYearFirstPlausible(rows: readonly DatedRow[]): boolean {
  if (rows.every((row) => row.dateCandidates.dayFirst?.day === 1)) return false;
  const gapCount = countMonthGaps(rows.map((row) => row.dateCandidates.yearFirst));
  return YEAR_LAST_ORDERS.map((order) => rows.map((row) => row.dateCandidates[order]))
    .filter((dates) => countUnreadableDates(dates) <= rows.length / 2)
    .every((dates) => gapCount <= countMonthGaps(dates));
}

/** Returns the distinct, plausible orders that read the most `rows`. */
function selectReadableOrders(rows: readonly DatedRow[]): DateOrder[] {
  const orders = selectDistinctOrders(
    rows,
    selectBestOrders(rows, DATE_ORDERS, countUnreadableDates),
  );
  if (!orders.includes("yearFirst") || isYearFirstPlausible(rows)) return orders;
  return selectDistinctOrders(rows, selectBestOrders(rows, YEAR_LAST_ORDERS, countUnreadableDates));
}

/** Quotes the first row that tells the most `orders` apart. */
function createQuestion(rows: readonly DatedRow[], orders: readonly DateOrder[]): CsvQuestion {
  const { rowNumber, cells, dateIndex, dateCandidates } =
    rows.find((row) => selectDistinctOrders([row], orders).length === orders.length) ??
    rows.find((row) => selectDistinctOrders([row], orders).length > 1) ??
    rows[0];
  return {
    key: QUESTION_KEY,
    prompt: `Which date is ${quoteCell(cells[dateIndex])} in row ${rowNumber}?`,
    options: orders.flatMap((order) => {
      const date = dateCandidates[order];
      return date ? [{ value: order, label: formatDate(date) }] : [];
    }),
  };
}

function describeUnreadableDate({ cells, dateIndex, dateCandidates }: DatedRow): string {
  const cell = cells[dateIndex];
  if (findAnyDate(dateCandidates)) {
    return `${quoteCell(cell)} has its day and month in a different order from the other rows.`;
  }
  if (SERIAL_DATE.test(cell)) {
    return `${quoteCell(cell)} is a plain number. Format the column as dates and save the file again.`;
  }
  return parseMonthCell(cell) === null
    ? `${quoteCell(cell)} isn't a date that Keeprate can read.`
    : `${quoteCell(cell)} needs a year, in the same cell or in a Year column.`;
}

/** Decides the field order once for all `rows`. `scoreDates` ranks the orders that read them all. */
export function readDateColumn(
  rows: readonly DatedRow[],
  columns: readonly CsvColumn[],
  answers: CsvAnswers,
  scoreDates: DateScorer = () => 0,
): ColumnResult<CsvDate | null> {
  const orders = selectBestOrders(rows, selectReadableOrders(rows), scoreDates);
  const chosenOrder = orders.find((candidate) => candidate === answers[QUESTION_KEY]);
  const order = chosenOrder ?? orders[0];
  return {
    values: rows.map((row) => row.dateCandidates[order]),
    problems: rows
      .filter((row) => row.dateCandidates[order] === null)
      .map((row) =>
        createCellProblem(row.rowNumber, columns[row.dateIndex], describeUnreadableDate(row)),
      ),
    question: orders.length > 1 && !chosenOrder ? createQuestion(rows, orders) : undefined,
  };
}
