import type { DatabaseConnection } from "../src/database/connection";
import { upsertEntitlement } from "../src/database/entitlementRepository";
import { type FinancialData, replaceFinancialData } from "../src/database/financialData";
import { insertDefaultPreferences } from "../src/database/preferencesRepository";
import { prepareDatabase } from "../src/database/prepareDatabase";
import { ALL_TABLES, recreateTables } from "../src/database/recreateTables";
import { runTransaction } from "../src/database/runTransaction";
import { PRO_PRODUCT_ID } from "../src/services/purchases";

interface Seed {
  /** Replaces every table. Undefined keeps what is stored. */
  data?: FinancialData;
  isPro?: boolean;
}

export async function seedDatabase(
  connection: DatabaseConnection,
  { data, isPro }: Seed,
): Promise<void> {
  await prepareDatabase(connection);
  await runTransaction(connection, async () => {
    if (data) {
      await recreateTables(connection, ALL_TABLES);
      await insertDefaultPreferences(connection);
      await replaceFinancialData(connection, data);
    }
    if (isPro) await upsertEntitlement(connection, PRO_PRODUCT_ID, new Date().toISOString());
  });
}
