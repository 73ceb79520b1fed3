import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import { backupExclusionModule } from "../../../modules/backup-exclusion";
import type { DatabaseConnection } from "../../database/connection";

const DATABASE_NAME = "keeprate.db";

export async function openDeviceDatabase(): Promise<DatabaseConnection> {
  // Excluding the directory also excludes the rollback journal.
  await backupExclusionModule?.excludeDirectory(defaultDatabaseDirectory);
  // Android remounts the app when it recreates the activity. A cached connection would then be
  // shared with the previous JavaScript object, whose garbage collection releases it.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
