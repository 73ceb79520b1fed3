import type { CsvTransaction } from "../../csv/parseTransactionCsv";
import { isSameMonth, type YearMonth } from "../../domain/yearMonth";
import { formatMonth } from "../../utils/formatDate";

interface MonthOutflows {
  /** With positive amounts, as entries have. */
  readonly outflows: readonly CsvTransaction[];
  /** For the user: one for each other transaction. */
  readonly omissionReasons: readonly string[];
}

export function selectMonthOutflows(
  transactions: readonly CsvTransaction[],
  yearMonth: YearMonth,
): MonthOutflows {
  const otherMonthReason = `Not in ${formatMonth(yearMonth)}`;
  const outflows: CsvTransaction[] = [];
  const omissionReasons: string[] = [];
  for (const transaction of transactions) {
    if (!isSameMonth(transaction, yearMonth)) omissionReasons.push(otherMonthReason);
    else if (transaction.amount.isPositive()) omissionReasons.push("Income or refund");
    else outflows.push({ ...transaction, amount: transaction.amount.negated() });
  }
  return { outflows, omissionReasons };
}
