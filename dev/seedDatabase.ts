import type { DatabaseConnection } from "../src/database/connection";
import { upsertEntitlement } from "../src/database/entitlementRepository";
import { type FinancialData, replaceFinancialData } from "../src/database/financialData";
import {
  insertDefaultPreferences,
  selectPreferences,
  updatePreferences,
} from "../src/database/preferencesRepository";
import { prepareDatabase } from "../src/database/prepareDatabase";
import { ALL_TABLES, recreateTables } from "../src/database/recreateTables";
import { runTransaction } from "../src/database/runTransaction";
import type { Preferences } from "../src/domain/preferences";
import { PRO_PRODUCT_ID } from "../src/services/purchases";

interface Seed {
  /** Replaces every table. Undefined keeps what is stored. */
  data?: FinancialData;
  isPro?: boolean;
  preferences?: Partial<Preferences>;
}

export async function seedDatabase(
  connection: DatabaseConnection,
  { data, isPro, preferences }: Seed,
): Promise<void> {
  await prepareDatabase(connection);
  await runTransaction(connection, async () => {
    if (data) {
      await recreateTables(connection, ALL_TABLES);
      await insertDefaultPreferences(connection);
      await replaceFinancialData(connection, data);
    }
    if (preferences) {
      await updatePreferences(connection, {
        ...(await selectPreferences(connection)),
        ...preferences,
      });
    }
    if (isPro) await upsertEntitlement(connection, PRO_PRODUCT_ID, new Date().toISOString());
  });
}
