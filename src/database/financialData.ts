import type { DatabaseConnection } from "./connection";
import { type EntryRecord, insertEntryRecords } from "./entryRepository";
import { fromHundredths } from "./hundredths";
import { insertDraft, lockMonth } from "./monthRepository";
import { FINANCIAL_TABLES, recreateTables } from "./recreateTables";
import { upsertSettings } from "./settingsRepository";
import { insertSnapshot } from "./snapshotRepository";
import type { Allocation, InsightMode } from "../domain/settings";

export interface SettingsRecord {
  currency: string;
  defaultTargetPctHundredths: number;
  insightMode: InsightMode;
  allocation: Allocation;
  withdrawalRatePctHundredths: number;
  createdAt: string;
}

export interface SnapshotRecord {
  amountHundredths: number;
  recordedAt: string;
}

export interface MonthRecord {
  year: number;
  month: number;
  incomeHundredths: number;
  targetPctHundredths: number;
  /** Null for the draft. */
  lockedAt: string | null;
  entries: EntryRecord[];
}

/** Every financial row as plain values. Array order stands for the ids. */
export interface FinancialData {
  settings: SettingsRecord;
  snapshots: SnapshotRecord[];
  months: MonthRecord[];
}

async function selectMonthRecords(connection: DatabaseConnection): Promise<MonthRecord[]> {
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

export async function selectFinancialData(connection: DatabaseConnection): Promise<FinancialData> {
  const [settings] = await connection.getAllAsync<SettingsRecord>(
    `SELECT currency, default_target_pct_hundredths AS defaultTargetPctHundredths,
       insight_mode AS insightMode, allocation,
       withdrawal_rate_pct_hundredths AS withdrawalRatePctHundredths, created_at AS createdAt
     FROM settings`,
    [],
  );
  const snapshots = await connection.getAllAsync<SnapshotRecord>(
    `SELECT amount_hundredths AS amountHundredths, recorded_at AS recordedAt
     FROM net_worth_snapshot ORDER BY id`,
    [],
  );
  return { settings, snapshots, months: await selectMonthRecords(connection) };
}

/** Replaces the financial tables. Call it inside a transaction. */
export async function replaceFinancialData(
  connection: DatabaseConnection,
  { settings, snapshots, months }: FinancialData,
): Promise<void> {
  await recreateTables(connection, FINANCIAL_TABLES);
  await upsertSettings(connection, {
    ...settings,
    defaultTargetPct: fromHundredths(settings.defaultTargetPctHundredths),
    withdrawalRatePct: fromHundredths(settings.withdrawalRatePctHundredths),
  });
  for (const { amountHundredths, recordedAt } of snapshots) {
    await insertSnapshot(connection, { amount: fromHundredths(amountHundredths), recordedAt });
  }
  for (const month of months) {
    const monthId = await insertDraft(connection, {
      ...month,
      income: fromHundredths(month.incomeHundredths),
      targetPct: fromHundredths(month.targetPctHundredths),
    });
    await insertEntryRecords(connection, monthId, month.entries);
    if (month.lockedAt !== null) await lockMonth(connection, monthId, month.lockedAt);
  }
}

export function getLockedMonthRecords({ months }: FinancialData): MonthRecord[] {
  return months.filter(({ lockedAt }) => lockedAt !== null);
}
