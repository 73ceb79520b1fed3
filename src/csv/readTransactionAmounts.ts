import type Decimal from "decimal.js";

import { applyTypeColumn } from "./applyTypeColumn";
import { type ColumnResult, quoteCell } from "./csvProblems";
import type { ColumnMapping, CsvAnswers } from "./csvResult";
import { type CsvRow, getCell } from "./csvRow";
import { findBestColumns, rankHeaders } from "./matchHeaders";
import { orientAmounts } from "./orientAmounts";
import { type Direction, findDirectionMarker } from "./parseCsvAmount";
import { type AmountColumn, readAmountColumns } from "./readAmountColumns";
import type { CsvTable } from "./readCsvTable";
import type { TransactionRole } from "./transactionSchema";
import { ZERO } from "../domain/money";

export interface AmountOptions {
  readonly mapping: ColumnMapping<TransactionRole>;
  readonly answers: CsvAnswers;
  readonly isSpendingPositive: boolean;
}

interface TransactionAmounts extends ColumnResult<Decimal> {
  readonly hasSignedAmounts: boolean;
}

const FEE_HEADERS = rankHeaders("fee, fees");
const FEE_QUESTION_KEY = "fee";

function combineDebitsAndCredits(
  rows: readonly CsvRow[],
  debitColumn: AmountColumn,
  creditColumn: AmountColumn,
  { mapping }: AmountOptions,
): TransactionAmounts {
  const debits = orientAmounts(debitColumn.values).map((value) => value ?? ZERO);
  const credits = orientAmounts(creditColumn.values).map((value) => value ?? ZERO);
  return {
    values: debits.map((debit, index) => (debit.isZero() ? credits[index] : debit.negated())),
    problems: rows
      .filter((_, index) => !debits[index].isZero() && !credits[index].isZero())
      .map((row) => ({
        rowNumber: row.rowNumber,
        message: `Row ${row.rowNumber} has both money out (${quoteCell(getCell(row, mapping.debit))}) and money in (${quoteCell(getCell(row, mapping.credit))}). To import only the spending, choose no column for money in.`,
      })),
    hasSignedAmounts: false,
  };
}

/** Returns the direction of unmarked amounts in a column that marks only the other direction. */
function inferUnmarkedDirection(markers: readonly (Direction | null)[]): Direction | null {
  const hasCredit = markers.includes("credit");
  if (hasCredit === markers.includes("debit")) return null;
  return hasCredit ? "debit" : "credit";
}

/** "CR", "DR", and "+" among otherwise unsigned amounts, state a direction that no option flips. */
function applySigns(
  rows: readonly CsvRow[],
  amounts: readonly Decimal[],
  { mapping, isSpendingPositive }: AmountOptions,
): TransactionAmounts {
  const cells = rows.map((row) => getCell(row, mapping.amount));
  const hasNegative = amounts.some((amount) => amount.isNegative());
  const isPlusMarker = !hasNegative && cells.some((cell) => !cell.includes("+"));
  const markers = cells.map(
    (cell) => findDirectionMarker(cell) ?? (isPlusMarker && cell.includes("+") ? "credit" : null),
  );
  const unmarkedDirection = hasNegative ? null : inferUnmarkedDirection(markers);
  return {
    values: amounts.map((amount, index) => {
      const direction = markers[index] ?? unmarkedDirection;
      if (direction === null) return isSpendingPositive ? amount.negated() : amount;
      return direction === "debit" ? amount.abs().negated() : amount.abs();
    }),
    hasSignedAmounts: unmarkedDirection === null && markers.includes(null),
  };
}

function signAmountColumn(
  rows: readonly CsvRow[],
  column: AmountColumn,
  options: AmountOptions,
): TransactionAmounts {
  const amounts = column.values.map((value) => value ?? ZERO);
  const typeIndex = options.mapping.type;
  const typedAmounts =
    typeIndex === undefined ? null : applyTypeColumn(rows, amounts, typeIndex, options.answers);
  return typedAmounts
    ? { ...typedAmounts, hasSignedAmounts: false }
    : applySigns(rows, amounts, options);
}

/** Some banks charge the fee column on top of the amount and others include it, so this asks. */
function applyFees(
  rows: readonly CsvRow[],
  amounts: readonly Decimal[],
  fees: AmountColumn & { readonly columnIndex: number | undefined },
  answer: string | undefined,
): ColumnResult<Decimal> {
  const row = rows.find((_, index) => fees.values[index]?.isZero() === false);
  if (!row || answer === "included") return { values: amounts };
  if (answer === "extra") {
    return { values: amounts.map((amount, index) => amount.minus(fees.values[index]?.abs() ?? 0)) };
  }
  const question = {
    key: FEE_QUESTION_KEY,
    prompt: `Row ${row.rowNumber} has a fee of ${quoteCell(getCell(row, fees.columnIndex))}. Is it already part of that row's amount?`,
    options: [
      { value: "extra", label: "No, add the fees" },
      { value: "included", label: "Yes, fees are included" },
    ],
  };
  return { values: amounts, question };
}

/** Reads one unrounded amount for each of `rows`, outflows negative. */
export function readTransactionAmounts(
  table: CsvTable,
  rows: readonly CsvRow[],
  options: AmountOptions,
): TransactionAmounts {
  const { mapping, answers } = options;
  const feeIndex = findBestColumns(table.headerKeys, FEE_HEADERS).find(
    (index) => !Object.values(mapping).includes(index),
  );
  const columnIndexes = [mapping.amount, mapping.debit, mapping.credit, feeIndex];
  const sources = columnIndexes.map((columnIndex) => ({ columnIndex }));
  const [amounts, debits, credits, fees] = readAmountColumns(rows, table.columns, sources, answers);

  const signed =
    mapping.amount === undefined
      ? combineDebitsAndCredits(rows, debits, credits, options)
      : signAmountColumn(rows, amounts, options);
  const feeColumn = { ...fees, columnIndex: feeIndex };
  const totals = applyFees(rows, signed.values, feeColumn, answers[FEE_QUESTION_KEY]);
  // The fee column is not part of the mapping, so its problems count only when it is added.
  const results = [amounts, debits, credits, signed, totals];
  if (answers[FEE_QUESTION_KEY] === "extra") results.push(fees);
  return {
    values: totals.values,
    problems: results.flatMap((result) => result.problems ?? []),
    question: results.find((result) => result.question)?.question,
    hasSignedAmounts: signed.hasSignedAmounts,
  };
}
