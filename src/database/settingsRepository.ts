import type { DatabaseConnection } from "./connection";
import { fromHundredths, toHundredths } from "./hundredths";
import type { Allocation, InsightMode, Settings } from "../domain/settings";

export interface SettingsRecord {
  currency: string;
  defaultTargetPctHundredths: number;
  insightMode: InsightMode;
  allocation: Allocation;
  withdrawalRatePctHundredths: number;
  createdAt: string;
}

export function fromSettingsRecord({
  defaultTargetPctHundredths,
  withdrawalRatePctHundredths,
  ...fields
}: SettingsRecord): Settings {
  return {
    ...fields,
    defaultTargetPct: fromHundredths(defaultTargetPctHundredths),
    withdrawalRatePct: fromHundredths(withdrawalRatePctHundredths),
  };
}

/** Returns one record, or none before onboarding. */
export function selectSettingsRecords(connection: DatabaseConnection): Promise<SettingsRecord[]> {
  return connection.getAllAsync<SettingsRecord>(
    `SELECT currency, default_target_pct_hundredths AS defaultTargetPctHundredths,
       insight_mode AS insightMode, allocation,
       withdrawal_rate_pct_hundredths AS withdrawalRatePctHundredths, created_at AS createdAt
     FROM settings`,
    [],
  );
}

/** Returns null before onboarding. */
export async function selectSettings(connection: DatabaseConnection): Promise<Settings | null> {
  const record = (await selectSettingsRecords(connection)).at(0);
  return record ? fromSettingsRecord(record) : null;
}

export async function upsertSettings(
  connection: DatabaseConnection,
  settings: Settings,
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO settings (id, currency, default_target_pct_hundredths, insight_mode,
       allocation, withdrawal_rate_pct_hundredths, created_at)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      settings.currency,
      toHundredths(settings.defaultTargetPct),
      settings.insightMode,
      settings.allocation,
      toHundredths(settings.withdrawalRatePct),
      settings.createdAt,
    ],
  );
}
