import type { DatabaseConnection, SqlValue } from "./connection";
import { selectEntries } from "./entryRepository";
import { fromHundredths, toHundredths } from "./hundredths";
import type { DraftMonth, LockedMonthRecord } from "../domain/month";
import { sumEntries } from "../domain/monthFigures";

export type MonthFields = Pick<DraftMonth, "year" | "month" | "income" | "targetPct">;

interface MonthRow {
  id: number;
  year: number;
  month: number;
  income_hundredths: number;
  target_pct_hundredths: number;
}

interface LockedMonthRow extends MonthRow {
  locked_at: string;
  spent_hundredths: number;
}

function decodeMonthRow(row: MonthRow): MonthFields & { id: number } {
  return {
    id: row.id,
    year: row.year,
    month: row.month,
    income: fromHundredths(row.income_hundredths),
    targetPct: fromHundredths(row.target_pct_hundredths),
  };
}

function encodeMonthFields({ year, month, income, targetPct }: MonthFields): SqlValue[] {
  return [year, month, toHundredths(income), toHundredths(targetPct)];
}

export async function selectLockedMonths(
  connection: DatabaseConnection,
): Promise<LockedMonthRecord[]> {
  const rows = await connection.getAllAsync<LockedMonthRow>(
    `SELECT month.*, (
       SELECT coalesce(sum(amount_hundredths), 0) FROM spend_entry WHERE month_id = month.id
     ) AS spent_hundredths
     FROM month WHERE status = 'locked' ORDER BY year, month`,
    [],
  );
  return rows.map((row) => ({
    ...decodeMonthRow(row),
    spent: fromHundredths(row.spent_hundredths),
    lockedAt: row.locked_at,
  }));
}

export async function selectDraft(connection: DatabaseConnection): Promise<DraftMonth | null> {
  const [row] = await connection.getAllAsync<MonthRow | undefined>(
    "SELECT * FROM month WHERE status = 'draft'",
    [],
  );
  if (!row) return null;
  const entries = await selectEntries(connection, row.id);
  return { ...decodeMonthRow(row), entries, spent: sumEntries(entries) };
}

/** Returns the id of the new draft. */
export async function insertDraft(
  connection: DatabaseConnection,
  fields: MonthFields,
): Promise<number> {
  const { lastInsertRowId } = await connection.runAsync(
    `INSERT INTO month (year, month, income_hundredths, target_pct_hundredths, status)
     VALUES (?, ?, ?, ?, 'draft')`,
    encodeMonthFields(fields),
  );
  return lastInsertRowId;
}

export async function updateMonth(
  connection: DatabaseConnection,
  monthId: number,
  fields: MonthFields,
): Promise<void> {
  await connection.runAsync(
    `UPDATE month SET year = ?, month = ?, income_hundredths = ?, target_pct_hundredths = ?
     WHERE id = ?`,
    [...encodeMonthFields(fields), monthId],
  );
}

export async function lockMonth(
  connection: DatabaseConnection,
  monthId: number,
  lockedAt: string,
): Promise<void> {
  await connection.runAsync("UPDATE month SET status = 'locked', locked_at = ? WHERE id = ?", [
    lockedAt,
    monthId,
  ]);
}

/** The schema refuses the id of a locked month. */
export async function deleteMonth(connection: DatabaseConnection, monthId: number): Promise<void> {
  await connection.runAsync("DELETE FROM spend_entry WHERE month_id = ?", [monthId]);
  await connection.runAsync("DELETE FROM month WHERE id = ?", [monthId]);
}
