import type { DatabaseConnection } from "./connection";
import { fromHundredths } from "./hundredths";
import { insertRows } from "./insertRows";
import { insertMonthRecords, type MonthRecord, selectMonthRecords } from "./monthRecords";
import { FINANCIAL_TABLES, recreateTables } from "./recreateTables";
import { upsertSettings } from "./settingsRepository";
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

/** Every financial row as plain values. Array order stands for the ids. */
export interface FinancialData {
  settings: SettingsRecord;
  snapshots: SnapshotRecord[];
  months: MonthRecord[];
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
  await insertRows(
    connection,
    "net_worth_snapshot",
    ["amount_hundredths", "recorded_at"],
    snapshots.map(({ amountHundredths, recordedAt }) => [amountHundredths, recordedAt]),
  );
  await insertMonthRecords(connection, months);
}

export function getLockedMonthRecords({ months }: FinancialData): MonthRecord[] {
  return months.filter(({ lockedAt }) => lockedAt !== null);
}
