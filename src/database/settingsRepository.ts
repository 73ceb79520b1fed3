import type { DatabaseConnection } from "./connection";
import { fromHundredths, toHundredths } from "./hundredths";
import type { Allocation, InsightMode, Settings } from "../domain/settings";

interface SettingsRow {
  currency: string;
  default_target_pct_hundredths: number;
  insight_mode: InsightMode;
  allocation: Allocation;
  withdrawal_rate_pct_hundredths: number;
  created_at: string;
}

/** Returns null before onboarding. */
export async function selectSettings(connection: DatabaseConnection): Promise<Settings | null> {
  const [row] = await connection.getAllAsync<SettingsRow | undefined>("SELECT * FROM settings", []);
  if (!row) return null;
  return {
    currency: row.currency,
    defaultTargetPct: fromHundredths(row.default_target_pct_hundredths),
    insightMode: row.insight_mode,
    allocation: row.allocation,
    withdrawalRatePct: fromHundredths(row.withdrawal_rate_pct_hundredths),
    createdAt: row.created_at,
  };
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
