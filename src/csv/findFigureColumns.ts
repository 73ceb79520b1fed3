import type Decimal from "decimal.js";

import { getCell } from "./csvRow";
import { findBestColumns, type HeaderRanks, rankHeaders } from "./matchHeaders";
import { getCurrencySign, isAmount } from "./parseCsvAmount";
import { readAmountColumns } from "./readAmountColumns";
import type { CsvTable } from "./readCsvTable";
import { roundAmount } from "../domain/money";

export const FIGURE_HEADERS = {
  // "Net income" ties with "Income", because many reports use it for income minus spending.
  income: rankHeaders(
    `income, incomes, total income, income total, actual income, income actual, income amount,
     net income, income net, total net income, after tax income, income after tax, post tax income,
     take home, take home pay, take home income, total take home, income take home`,
    "net pay, net salary, net earnings, net wages",
    "earnings, total earnings, earned, money in, cash in, total in, in, inflow, inflows, incoming, revenue",
    "salary, pay, paycheck, paycheque, wages",
    "gross income, income gross, gross pay, gross salary",
  ),
  spent: rankHeaders(
    `total spent, total spend, total spending, total expenses, total expense, total expenditure,
     total outgoings, spending total, expenses total`,
    `spent, spend, spending, spendings, expenses, expense, expenditure, expenditures, outgoings,
     amount spent, actual spending, actual spend, actual expenses, spending actual, expenses actual`,
    "money out, cash out, total out, out, outflow, outflows, outgoing, costs, total costs, living expenses, living costs",
  ),
  target: rankHeaders(
    `target %, target rate, target rate %, target savings rate, target savings rate %, goal %,
     savings rate target, savings rate target %, savings rate goal, savings target %, savings goal %`,
    "target, savings target, target savings, goal, savings goal",
  ),
};

const SAMPLE_ROW_COUNT = 24;

// Each pattern matches a header key, which has no spaces or punctuation.
const INCOME_PART_KEY =
  /.income$|^income.|salary|wages?$|pay$|payche|earnings$|takehome|^net$|bonus|dividend|^interest|commission|freelance|sidehustle|overtime/;
const SPENDING_PART_KEY =
  /expense|spend|spent|costs?$|^rent$|bills$|mortgage$|housing|groceries|food|utilities|transport|travel|insurance|childcare/;
/** Ranked headers that are the total only in a table with no other part. */
const PARTIAL_KEY = /salary|wages|^(?:net|gross)?pay|^living/;
/** A part that even a general header such as "Income" may exclude. */
const ADDITIONAL_KEY = /other|partner|spouse|extra|additional|^side|misc/;
/** A figure that is calculated from the total, or that includes tax. */
const DERIVED_KEY =
  /gross|(?:pre|before|income)tax|pct|rate$|ratio|avg|average|cumulative|ytd|annual|budget|planned|target|goal|growth|change/;
const NET_INCOME_KEY = /net(?:income|earnings)|incomenet/;

/** Returns the amounts of each of `indexes`, from the first rows that fill all of those columns. */
function readSample(
  { rows, columns }: CsvTable,
  indexes: readonly number[],
): (readonly (Decimal | null)[])[] {
  const sampleRows = rows
    .filter((row) => indexes.every((index) => getCell(row, index) !== ""))
    .slice(0, SAMPLE_ROW_COUNT);
  const sources = indexes.map((columnIndex) => ({ columnIndex }));
  return readAmountColumns(sampleRows, columns, sources, {}).map(({ values }) => values);
}

function listAmountColumns({ columns }: CsvTable): number[] {
  return columns.flatMap(({ example }, index) => (isAmount(example) ? [index] : []));
}

/** Returns the best-ranked column, followed by the columns that it may not include. */
function findTotalColumns(table: CsvTable, ranks: HeaderRanks, partKey: RegExp): number[] {
  const indexes = findBestColumns(table.headerKeys, ranks);
  const bestKey = indexes.length === 0 ? "" : table.headerKeys[indexes[0]];
  if (indexes.length > 1 || bestKey.includes("total")) return indexes;

  const hasGeneralHeader = bestKey !== "" && !PARTIAL_KEY.test(bestKey);
  const partIndexes = listAmountColumns(table).filter((index) => {
    const key = table.headerKeys[index];
    const isPart = key !== bestKey && partKey.test(key) && !DERIVED_KEY.test(key);
    return isPart && (!hasGeneralHeader || ADDITIONAL_KEY.test(key));
  });
  const candidates = [...indexes, ...partIndexes];
  // A single unranked part, such as "Rent", is never the total.
  return candidates.length > 1 ? candidates : indexes;
}

/** Whether the column at `netIndex` equals the one at `incomeIndex` minus spending. */
function isIncomeMinusSpending(
  table: CsvTable,
  netIndex: number,
  incomeIndex: number,
  spentIndex: number,
): boolean {
  const [nets, incomes, spendings] = readSample(table, [netIndex, incomeIndex, spentIndex]);
  const matchCount = nets.filter((net, index) => {
    const [income, spent] = [incomes[index], spendings[index]];
    if (!net || !income || !spent || spent.isZero()) return false;
    return roundAmount(income.minus(spent.abs()).minus(net)).isZero();
  }).length;
  return matchCount > spendings.filter((spent) => spent?.isZero() === false).length / 2;
}

/** "Net income" competes with every column from which it may have been calculated. */
function findIncomeColumns(table: CsvTable, spentIndex: number | undefined): number[] {
  const indexes = findTotalColumns(table, FIGURE_HEADERS.income, INCOME_PART_KEY);
  if (indexes.length !== 1 || !NET_INCOME_KEY.test(table.headerKeys[indexes[0]])) return indexes;

  const [netIndex] = indexes;
  const sourceIndexes = listAmountColumns(table).filter((index) => {
    if (index === netIndex || index === spentIndex) return false;
    const key = table.headerKeys[index];
    if (FIGURE_HEADERS.income.has(key) && !DERIVED_KEY.test(key)) return true;
    const isAfterSpending = spentIndex !== undefined && netIndex > spentIndex;
    return isAfterSpending && isIncomeMinusSpending(table, netIndex, index, spentIndex);
  });
  return [...sourceIndexes, netIndex];
}

/** `amountIndexes` are the columns that decide the decimal separator of a target such as "1.500". */
function isMoneyTarget(table: CsvTable, index: number, amountIndexes: readonly number[]): boolean {
  const { example } = table.columns[index];
  if (/pct|rate/.test(table.headerKeys[index]) || !isAmount(example)) return false;
  if (getCurrencySign(example) !== "") return true;

  const [targets] = readSample(table, [index, ...amountIndexes]);
  const nonZeroTargets = targets.filter((target) => target?.isZero() === false);
  return nonZeroTargets.length > 0 && nonZeroTargets.every((target) => target?.greaterThan(100));
}

/** Returns the candidate column indexes for each figure of a month. Several mean ambiguity. */
export function findFigureColumns(table: CsvTable): Record<keyof typeof FIGURE_HEADERS, number[]> {
  const spent = findTotalColumns(table, FIGURE_HEADERS.spent, SPENDING_PART_KEY);
  const income = findIncomeColumns(table, spent.at(0));
  const target = findBestColumns(table.headerKeys, FIGURE_HEADERS.target).filter(
    (index) => !isMoneyTarget(table, index, [...income, ...spent]),
  );
  return { income, spent, target };
}
