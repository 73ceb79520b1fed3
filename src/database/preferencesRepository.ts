import type { DatabaseConnection } from "./connection";
import type { Appearance, Preferences } from "../domain/preferences";

interface PreferencesRow {
  appearance: Appearance;
  amounts_hidden: number;
  app_lock_enabled: number;
  reminder_day: number | null;
  last_backup_at: string | null;
  backup_baseline_month_count: number;
}

export async function selectPreferences(connection: DatabaseConnection): Promise<Preferences> {
  const [row] = await connection.getAllAsync<PreferencesRow>("SELECT * FROM preferences", []);
  return {
    appearance: row.appearance,
    areAmountsHidden: row.amounts_hidden === 1,
    isAppLockEnabled: row.app_lock_enabled === 1,
    reminderDay: row.reminder_day,
    lastBackupAt: row.last_backup_at,
    backupBaselineMonthCount: row.backup_baseline_month_count,
  };
}

export async function insertDefaultPreferences(connection: DatabaseConnection): Promise<void> {
  await connection.runAsync("INSERT INTO preferences (id) VALUES (1)", []);
}

export async function updatePreferences(
  connection: DatabaseConnection,
  preferences: Preferences,
): Promise<void> {
  await connection.runAsync(
    `UPDATE preferences SET appearance = ?, amounts_hidden = ?, app_lock_enabled = ?,
       reminder_day = ?, last_backup_at = ?, backup_baseline_month_count = ?`,
    [
      preferences.appearance,
      Number(preferences.areAmountsHidden),
      Number(preferences.isAppLockEnabled),
      preferences.reminderDay,
      preferences.lastBackupAt,
      preferences.backupBaselineMonthCount,
    ],
  );
}
