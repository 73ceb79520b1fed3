import type { StoredState } from "./state";
import type { DatabaseConnection } from "../database/connection";
import { selectIsProUnlocked } from "../database/entitlementRepository";
import { selectDraft, selectLockedMonths } from "../database/monthRepository";
import { selectPreferences } from "../database/preferencesRepository";
import { selectSettings } from "../database/settingsRepository";
import { selectSnapshots } from "../database/snapshotRepository";
import { appendLockedMonths } from "../domain/monthFigures";

export async function loadStoredState(connection: DatabaseConnection): Promise<StoredState> {
  const [settings, preferences, isPro, snapshots, lockedMonthRecords, draft] = await Promise.all([
    selectSettings(connection),
    selectPreferences(connection),
    selectIsProUnlocked(connection),
    selectSnapshots(connection),
    selectLockedMonths(connection),
    selectDraft(connection),
  ]);
  const lockedMonths = appendLockedMonths([], lockedMonthRecords);
  return { settings, preferences, isPro, snapshots, lockedMonths, draft };
}
