import type { DatabaseConnection } from "./connection";
import { insertRows } from "./insertRows";
import { insertMonthRecords, type MonthRecord, selectMonthRecords } from "./monthRecords";
import { FINANCIAL_TABLES, recreateTables } from "./recreateTables";
import {
  fromSettingsRecord,
  selectSettingsRecords,
  type SettingsRecord,
  upsertSettings,
} from "./settingsRepository";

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
  const [settings] = await selectSettingsRecords(connection);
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
  await upsertSettings(connection, fromSettingsRecord(settings));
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
