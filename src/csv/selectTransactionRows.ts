import type { ColumnMapping, SkippedRow } from "./csvResult";
import { type CsvRow, getCell, hasDigit, isSummaryRow, type RowSelection } from "./csvRow";
import { findBestColumns, rankHeaders } from "./matchHeaders";
import { getRequiredIndex } from "./parseCsv";
import { type DateCandidates, findAnyDate, NO_DATE, parseCsvDate } from "./parseCsvDate";
import type { CsvTable } from "./readCsvTable";
import type { DatedRow } from "./readDateColumn";
import { listLabelColumns, type TransactionRole } from "./transactionSchema";

export interface TransactionRow extends DatedRow {
  /** The label cell, followed by those of the row's continuation rows. */
  readonly labelParts: string[];
}

const STATUS_HEADERS = rankHeaders("status, transaction status", "state");
const CANCELLED_STATUS = /^(?:declined|denied|rejected|failed|reverted|cancell?ed|void|voided)$/i;
const PENDING_STATUS = /^(?:pending|processing|in progress|on hold|unposted|authori[sz]ation)\b/i;
const PENDING_DATE = /^(?:pending|processing|uncleared)\b/i;
const BALANCE_LABEL =
  /^(?:(?:opening|closing|starting|beginning|ending|previous) balance|balance (?:brought|carried) forward)\b/i;

/** Refuses "Mar 25" and "03/25", which in a statement are more often a day without a year. */
function parseTransactionDate(cell: string): DateCandidates {
  const candidates = parseCsvDate(cell);
  return findAnyDate(candidates)?.day === null && !/\d{4}/.test(cell) ? NO_DATE : candidates;
}

function joinAmountCells(row: CsvRow, mapping: ColumnMapping<TransactionRole>): string {
  return getCell(row, mapping.amount) + getCell(row, mapping.debit) + getCell(row, mapping.credit);
}

/** Whether the undated `row` holds more of the label of the transaction above it. */
function isContinuation(
  row: CsvRow,
  label: string,
  mapping: ColumnMapping<TransactionRole>,
): boolean {
  return label !== "" && !BALANCE_LABEL.test(label) && joinAmountCells(row, mapping) === "";
}

/** Returns null for a transaction, and for a row whose date must be reported as unreadable. */
function findSkipReason(
  row: TransactionRow,
  mapping: ColumnMapping<TransactionRole>,
  statusIndex: number | undefined,
): string | null {
  if (statusIndex !== undefined) {
    const status = getCell(row, statusIndex);
    if (CANCELLED_STATUS.test(status)) return "Declined or cancelled";
    if (PENDING_STATUS.test(status)) return "Still pending";
  }
  if (BALANCE_LABEL.test(row.labelParts[0])) return "Total or balance";

  const amountText = joinAmountCells(row, mapping);
  if (findAnyDate(row.dateCandidates)) return amountText === "" ? "No amount" : null;

  const dateCell = getCell(row, row.dateIndex);
  if (!hasDigit(amountText)) return "Heading or note";
  if (PENDING_DATE.test(dateCell)) return "Still pending";
  if (isSummaryRow(row, row.dateIndex)) return "Total or balance";
  return dateCell === "" ? "No date" : null;
}

/** Separates the transactions from the other rows, and joins continuation rows to their labels. */
export function selectTransactionRows(
  table: CsvTable,
  mapping: ColumnMapping<TransactionRole>,
): RowSelection<TransactionRow> {
  const dateIndex = getRequiredIndex(mapping, "date");
  const statusIndex = findBestColumns(table.headerKeys, STATUS_HEADERS).at(0);
  const labelIndexes = listLabelColumns(table, mapping);
  const rows: TransactionRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const dateCache = new Map<string, DateCandidates>();
  let previous: TransactionRow | null = null;

  for (const csvRow of table.rows) {
    const { rowNumber, cells } = csvRow;
    const labelIndex = labelIndexes.find((index) => getCell(csvRow, index) !== "");
    const label = getCell(csvRow, labelIndex);
    const dateCell = getCell(csvRow, dateIndex);
    if (previous && dateCell === "" && isContinuation(csvRow, label, mapping)) {
      previous.labelParts.push(label);
      continue;
    }

    const dateCandidates = dateCache.get(dateCell) ?? parseTransactionDate(dateCell);
    dateCache.set(dateCell, dateCandidates);
    const row = { rowNumber, cells, dateIndex, dateCandidates, labelParts: [label] };
    const reason = findSkipReason(row, mapping, statusIndex);
    if (reason === null) rows.push(row);
    else skippedRows.push({ rowNumber, reason });
    previous = reason === null ? row : null;
  }
  return { rows, skippedRows };
}
