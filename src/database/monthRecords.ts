import type { DatabaseConnection } from "./connection";
import { type EntryRecord, insertEntryRecords, toEntryRecord } from "./entryRepository";
import { toHundredths } from "./hundredths";
import { insertRows } from "./insertRows";
import type { MonthFields } from "./monthRepository";
import type { SpendEntry } from "../domain/month";

/** A month with its entries, as plain values. */
export interface MonthRecord {
  year: number;
  month: number;
  incomeHundredths: number;
  targetPctHundredths: number;
  /** Null for the draft. */
  lockedAt: string | null;
  entries: EntryRecord[];
}

export function toMonthRecord(
  { year, month, income, targetPct }: MonthFields,
  entries: readonly Omit<SpendEntry, "id">[],
  lockedAt: string | null,
): MonthRecord {
  return {
    year,
    month,
    incomeHundredths: toHundredths(income),
    targetPctHundredths: toHundredths(targetPct),
    lockedAt,
    entries: entries.map(toEntryRecord),
  };
}

export async function selectMonthRecords(connection: DatabaseConnection): Promise<MonthRecord[]> {
  // One JSON array for each month crosses the native boundary faster than one row for each entry.
  const rows = await connection.getAllAsync<Omit<MonthRecord, "entries"> & { entries: string }>(
    `SELECT year, month, income_hundredths AS incomeHundredths,
       target_pct_hundredths AS targetPctHundredths, locked_at AS lockedAt,
       (SELECT json_group_array(
          json_object('amountHundredths', amount_hundredths, 'label', label, 'createdAt', created_at)
          ORDER BY id
        ) FROM spend_entry WHERE month_id = month.id) AS entries
     FROM month ORDER BY year, month`,
    [],
  );
  return rows.map((row) => ({ ...row, entries: JSON.parse(row.entries) as EntryRecord[] }));
}

/** Appends `months` in a few statements. Call it inside a transaction. */
export async function insertMonthRecords(
  connection: DatabaseConnection,
  months: readonly MonthRecord[],
): Promise<void> {
  const [{ firstId }] = await connection.getAllAsync<{ firstId: number }>(
    "SELECT coalesce(max(id), 0) + 1 AS firstId FROM month",
    [],
  );
  // A locked month accepts no entry, so the entries go first. The pragma ends with the transaction.
  await connection.execAsync("PRAGMA defer_foreign_keys = ON");
  await insertEntryRecords(
    connection,
    months.map(({ entries }, index) => ({ monthId: firstId + index, entries })),
  );
  await insertRows(
    connection,
    "month",
    ["id", "year", "month", "income_hundredths", "target_pct_hundredths", "status", "locked_at"],
    months.map(({ year, month, incomeHundredths, targetPctHundredths, lockedAt }, index) => [
      firstId + index,
      year,
      month,
      incomeHundredths,
      targetPctHundredths,
      lockedAt === null ? "draft" : "locked",
      lockedAt,
    ]),
  );
}
