import type { ColumnMapping } from "./csvResult";
import { getCell } from "./csvRow";
import { findBestColumns, rankHeaders } from "./matchHeaders";
import type { ColumnCandidates, CsvSchema } from "./parseCsv";
import type { CsvTable } from "./readCsvTable";
import type { ValidationMessage } from "../domain/validation";

export type TransactionRole = "date" | "amount" | "debit" | "credit" | "type" | "label";

/** In display order. */
export const TRANSACTION_ROLE_LABELS: Readonly<Record<TransactionRole, string>> = {
  date: "Date",
  label: "Description",
  amount: "Amount",
  debit: "Money out",
  credit: "Money in",
  type: "Type",
};

const ROLE_HEADERS = {
  date: rankHeaders(
    "transaction date, trans date, txn date, tran date, date of transaction, purchase date",
    "date, date time, date and time",
    "started date, date started, created, created on, created at, timestamp",
    `posting date, posted date, post date, date posted, booking date, date processed,
     processed date, entry date, payment date`,
    "completed date, date completed, settled date, clearing date, effective date",
    "value date",
    "time, day, posted, period, month",
  ),
  label: rankHeaders(
    "payee, payee name, merchant, merchant name, counterparty name, partner name, vendor",
    "description, name description, transaction description, narrative, narration, particulars",
    "name, details, transaction details, label, item, title, original description",
    // Some banks put the account number in this column.
    "counterparty",
    "memo, note, notes, remarks, transaction remarks, comment, text, transaction",
    "reference, payment reference",
    "category",
  ),
  amount: rankHeaders(
    "billing amount, billed amount",
    "amount, amount in, transaction amount, amt",
    "net amount, net, value, sum, total",
  ),
  debit: rankHeaders(
    `debit, debits, debit amount, amount debit, withdrawal, withdrawals, withdrawal amount,
     withdrawal amt, money out, paid out, amount out, outflow, outflows, out, dr`,
    "spent, amount spent, spending, expense, expenses, cost, charge, charges",
  ),
  credit: rankHeaders(
    `credit, credits, credit amount, amount credit, deposit, deposits, deposit amount,
     deposit amt, money in, paid in, amount in, inflow, inflows, in, cr`,
    "received, income",
  ),
  type: rankHeaders(
    `debit credit, credit debit, debit or credit, credit or debit, dr cr, cr dr, d c, c d,
     credit debit indicator, debit credit indicator, direction, in out, income expense`,
    "transaction type, type",
  ),
};

const MARKER_CELL = /^(?:cr|dr)$/i;

/** Returns the columns that hold only "CR" and "DR", which often have no header. */
function findMarkerColumns({ columns, rows }: CsvTable): number[] {
  return columns.flatMap(({ example }, index) => {
    const isMarkerColumn =
      MARKER_CELL.test(example) &&
      rows.every((row) => getCell(row, index) === "" || MARKER_CELL.test(getCell(row, index)));
    return isMarkerColumn ? [index] : [];
  });
}

/** Returns the mapped label column, then the other label columns in rank order. */
export function listLabelColumns(
  { headerKeys }: CsvTable,
  mapping: ColumnMapping<TransactionRole>,
): number[] {
  if (mapping.label === undefined) return [];
  const fallbackIndexes = [...ROLE_HEADERS.label.keys()]
    .map((key) => headerKeys.indexOf(key))
    .filter((index) => index !== -1 && !Object.values(mapping).includes(index));
  return [mapping.label, ...fallbackIndexes];
}

function findCandidates(table: CsvTable): ColumnCandidates<TransactionRole> {
  const { headerKeys, columns } = table;
  const filledKeys = headerKeys.map((key, index) => (columns[index].example === "" ? "" : key));
  const date = findBestColumns(filledKeys, ROLE_HEADERS.date);
  // A label affects no figure, so the first of several is used without asking.
  const label = findBestColumns(filledKeys, ROLE_HEADERS.label).slice(0, 1);
  const amount = findBestColumns(headerKeys, ROLE_HEADERS.amount);
  const debit = findBestColumns(headerKeys, ROLE_HEADERS.debit);
  const credit = findBestColumns(headerKeys, ROLE_HEADERS.credit);

  if (debit.length > 0 && (credit.length > 0 || amount.length === 0)) {
    return { date, label, amount: [], debit, credit, type: [] };
  }
  const markers = findMarkerColumns(table);
  const type = markers.length > 0 ? markers : findBestColumns(filledKeys, ROLE_HEADERS.type);
  return { date, label, amount, debit: [], credit: [], type };
}

function validateMapping(mapping: ColumnMapping<TransactionRole>): ValidationMessage {
  const hasAmount = mapping.amount !== undefined;
  const hasSpending = hasAmount || mapping.debit !== undefined;
  if (mapping.date === undefined) {
    return hasSpending ? "Choose the date column." : "Choose the date and amount columns.";
  }
  if (!hasSpending) return "Choose the amount column, or the column for money out.";
  return hasAmount && (mapping.debit ?? mapping.credit) !== undefined
    ? "Choose either one amount column, or columns for money out and money in."
    : null;
}

export const TRANSACTION_SCHEMA: CsvSchema<TransactionRole> = {
  roleLabels: TRANSACTION_ROLE_LABELS,
  roleHeaders: ROLE_HEADERS,
  findCandidates,
  validateMapping,
};
