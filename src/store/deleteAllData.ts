import { loadStoredState } from "./loadStoredState";
import type { Store } from "./openStore";
import { insertDefaultPreferences } from "../database/preferencesRepository";
import { ALL_TABLES, recreateTables } from "../database/recreateTables";

/** Returns the app to its first launch. A failure before the commit leaves the data intact. */
export async function deleteAllData(store: Store): Promise<void> {
  await store.services.files.clearCache();
  await store.commit(async (connection) => {
    await recreateTables(connection, ALL_TABLES);
    await insertDefaultPreferences(connection);
    await store.services.reminders.setSchedule(null);
    return loadStoredState(connection);
  });
  // secure_delete has already zeroed the freed pages; VACUUM only returns them to the file system.
  await store.runQuery((connection) => connection.execAsync("VACUUM"));
}
