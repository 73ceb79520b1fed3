import type Decimal from "decimal.js";

import { checkSplitAmounts } from "./checkSplitAmounts";
import { findFailure, sortByRowNumber } from "./csvProblems";
import type { CsvFailure, CsvOverrides, CsvResult, ParsedCsv } from "./csvResult";
import { findMisalignedRows } from "./findMisalignedRows";
import { parseCsv } from "./parseCsv";
import type { CsvTable } from "./readCsvTable";
import { readDateColumn } from "./readDateColumn";
import { type AmountOptions, readTransactionAmounts } from "./readTransactionAmounts";
import { selectCurrencyRows } from "./selectCurrencyRows";
import { selectTransactionRows } from "./selectTransactionRows";
import { TRANSACTION_SCHEMA, type TransactionRole } from "./transactionSchema";
import { truncateText } from "./truncateText";
import { MAX_LABEL_LENGTH } from "../domain/limits";
import { roundAmount } from "../domain/money";
import type { YearMonth } from "../domain/yearMonth";

export { TRANSACTION_ROLE_LABELS, type TransactionRole } from "./transactionSchema";

export interface CsvTransaction extends YearMonth {
  /** 1 when the file names only the month. */
  readonly day: number;
  /** Rounded to 2 places and never 0. Outflows are negative. */
  readonly amount: Decimal;
  readonly label: string | null;
  readonly rowNumber: number;
}

export interface TransactionContent {
  /** In file order. */
  readonly transactions: readonly CsvTransaction[];
  /** Whether `isSpendingPositive` affects this file. */
  readonly hasSignedAmounts: boolean;
}

export interface TransactionCsvOverrides extends CsvOverrides<TransactionRole> {
  /** Negates a single signed amount column, as card statements need. */
  readonly isSpendingPositive?: boolean;
}

export type TransactionCsvResult = CsvResult<TransactionRole, TransactionContent>;

const NO_TRANSACTIONS_MESSAGE =
  "No row has both a date and an amount. Check that the right columns are chosen.";

function parseTransactions(
  table: CsvTable,
  options: AmountOptions,
): ParsedCsv<TransactionContent> | CsvFailure {
  const { mapping, answers } = options;
  const selection = selectTransactionRows(table, mapping);
  const amountIndexes = [mapping.amount, mapping.debit, mapping.credit].filter(
    (index) => index !== undefined,
  );
  const currencySelection = selectCurrencyRows(table, selection.rows, amountIndexes, answers);
  const { rows } = currencySelection;
  if (rows.length === 0) return { status: "invalid", problems: [NO_TRANSACTIONS_MESSAGE] };

  const misalignedRows = findMisalignedRows(table.rows, table.expectedCellCount, mapping.label);
  const dates = readDateColumn(rows, table.columns, answers);
  const amounts = readTransactionAmounts(table, rows, options);
  const failure =
    findFailure([{ problems: misalignedRows }, currencySelection]) ??
    findFailure([checkSplitAmounts(table, rows, amountIndexes, answers)]) ??
    findFailure([dates, amounts]);
  if (failure) return failure;

  const transactions: CsvTransaction[] = [];
  const skippedRows = [...selection.skippedRows, ...currencySelection.skippedRows];
  rows.forEach(({ rowNumber, labelParts }, index) => {
    const date = dates.values[index];
    const amount = roundAmount(amounts.values[index]);
    if (amount.isZero()) {
      skippedRows.push({ rowNumber, reason: "No amount" });
    } else if (date) {
      const { year, month, day } = date;
      const label = truncateText(labelParts.join(" "), MAX_LABEL_LENGTH);
      transactions.push({ year, month, day: day ?? 1, amount, label, rowNumber });
    }
  });
  return {
    status: "parsed",
    transactions,
    hasSignedAmounts: amounts.hasSignedAmounts,
    skippedRows: sortByRowNumber(skippedRows),
  };
}

/** Parses a bank or budgeting-app CSV with one row for each transaction. Never throws. */
export function parseTransactionCsv(
  text: string,
  overrides: TransactionCsvOverrides = {},
): TransactionCsvResult {
  const { answers = {}, isSpendingPositive = false } = overrides;
  return parseCsv<TransactionRole, TransactionContent>(
    text,
    TRANSACTION_SCHEMA,
    overrides.mapping,
    (table, mapping) => parseTransactions(table, { mapping, answers, isSpendingPositive }),
  );
}
