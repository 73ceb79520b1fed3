import type { DatabaseConnection } from "./connection";
import { fromHundredths, toHundredths } from "./hundredths";
import { insertRows } from "./insertRows";
import type { EntryInput, SpendEntry } from "../domain/month";

const RECENT_ENTRY_COUNT = 200;

export interface EntryRecord {
  amountHundredths: number;
  label: string | null;
  createdAt: string;
}

interface EntryRow {
  id: number;
  amount_hundredths: number;
  label: string | null;
  created_at: string;
}

export async function selectEntries(
  connection: DatabaseConnection,
  monthId: number,
): Promise<SpendEntry[]> {
  const rows = await connection.getAllAsync<EntryRow>(
    `SELECT id, amount_hundredths, label, created_at FROM spend_entry
     WHERE month_id = ? ORDER BY id`,
    [monthId],
  );
  return rows.map((row) => ({
    id: row.id,
    amount: fromHundredths(row.amount_hundredths),
    label: row.label,
    createdAt: row.created_at,
  }));
}

/** Returns the distinct labels of the latest entries, the most used first. */
export async function selectRecentLabels(connection: DatabaseConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ label: string }>(
    `SELECT label FROM (SELECT id, label FROM spend_entry ORDER BY id DESC LIMIT ?)
     WHERE label IS NOT NULL GROUP BY label ORDER BY count(*) DESC, max(id) DESC`,
    [RECENT_ENTRY_COUNT],
  );
  return rows.map((row) => row.label);
}

export function toEntryRecord({ amount, label, createdAt }: Omit<SpendEntry, "id">): EntryRecord {
  return { amountHundredths: toHundredths(amount), label, createdAt };
}

/** Returns the id of the last entry. The ids are consecutive. */
export function insertEntryRecords(
  connection: DatabaseConnection,
  groups: readonly { monthId: number; entries: readonly EntryRecord[] }[],
): Promise<number> {
  return insertRows(
    connection,
    "spend_entry",
    ["month_id", "amount_hundredths", "label", "created_at"],
    groups.flatMap(({ monthId, entries }) =>
      entries.map((entry) => [monthId, entry.amountHundredths, entry.label, entry.createdAt]),
    ),
  );
}

/** Inserts a deleted entry under its old id, which restores its position, unless that id is taken. */
export async function reinsertEntry(
  connection: DatabaseConnection,
  monthId: number,
  { id, amount, label, createdAt }: SpendEntry,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO spend_entry (id, month_id, amount_hundredths, label, created_at)
     VALUES (nullif(?, (SELECT id FROM spend_entry WHERE id = ?)), ?, ?, ?, ?)`,
    [id, id, monthId, toHundredths(amount), label, createdAt],
  );
}

export async function updateEntry(
  connection: DatabaseConnection,
  entryId: number,
  { amount, label }: EntryInput,
): Promise<void> {
  await connection.runAsync(
    "UPDATE spend_entry SET amount_hundredths = ?, label = ? WHERE id = ?",
    [toHundredths(amount), label, entryId],
  );
}

export async function deleteEntry(connection: DatabaseConnection, entryId: number): Promise<void> {
  await connection.runAsync("DELETE FROM spend_entry WHERE id = ?", [entryId]);
}
