import { loadStoredState } from "./loadStoredState";
import type { Store } from "./openStore";
import { savePreferences } from "./settingsActions";
import { serializeBackup } from "../backup/serializeBackup";
import {
  type FinancialData,
  getLockedMonthRecords,
  replaceFinancialData,
  selectFinancialData,
} from "../database/financialData";
import { updatePreferences } from "../database/preferencesRepository";
import { formatIsoDay } from "../utils/formatDate";

export async function shareBackup(store: Store): Promise<void> {
  const now = store.services.clock.getNow();
  const data = await store.runQuery(selectFinancialData);
  await store.services.files.shareFile({
    baseName: `keeprate-backup-${formatIsoDay(now)}`,
    type: "json",
    content: serializeBackup({ createdAt: now.toISOString(), ...data }),
    encoding: "utf8",
  });
}

/** Call it once the user has confirmed the save, which the share sheet does not report. */
export function recordBackup(store: Store): Promise<void> {
  return savePreferences(store, {
    lastBackupAt: store.services.clock.getNow().toISOString(),
    backupBaselineMonthCount: store.getState().lockedMonths.length,
  });
}

export function dismissBackupPrompt(store: Store): Promise<void> {
  return savePreferences(store, { backupBaselineMonthCount: store.getState().lockedMonths.length });
}

/** Keeps the entitlement and the device's preferences. */
export function restoreBackup(store: Store, data: FinancialData): Promise<void> {
  return store.commit(async (connection, { preferences }) => {
    await replaceFinancialData(connection, data);
    const backupBaselineMonthCount = getLockedMonthRecords(data).length;
    await updatePreferences(connection, { ...preferences, backupBaselineMonthCount });
    return loadStoredState(connection);
  });
}
