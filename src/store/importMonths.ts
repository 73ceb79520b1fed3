import Decimal from "decimal.js";

import { loadStoredState } from "./loadStoredState";
import type { Store } from "./openStore";
import { getSettings } from "./selectors";
import { insertMonthRecords, toMonthRecord } from "../database/monthRecords";
import { deleteMonth } from "../database/monthRepository";
import { updatePreferences } from "../database/preferencesRepository";
import { MONTH_TABLES, recreateTables } from "../database/recreateTables";
import { getIncomeLimit } from "../domain/limits";
import { type ImportOptions, planMonthImport, type SourceMonth } from "../domain/monthImport";

const ENTRY_LABEL = "Imported total";

/** Splits a month's spending into the fewest amounts that respect the limit on one entry. */
function splitSpending(spent: Decimal, entryLimit: number): Decimal[] {
  const amounts: Decimal[] = [];
  for (let remainder = spent; remainder.greaterThan(0); remainder = remainder.minus(entryLimit)) {
    amounts.push(Decimal.min(remainder, entryLimit));
  }
  return amounts;
}

/** Carries out `planMonthImport` in one transaction. */
export function importMonths(
  store: Store,
  sourceMonths: readonly SourceMonth[],
  options: ImportOptions,
): Promise<void> {
  return store.commit(async (connection, state) => {
    const { draft, preferences } = state;
    const settings = getSettings(state);
    const plan = planMonthImport(sourceMonths, { ...state, settings }, options);
    if (!plan.isValid) throw new Error("plan.isValid is false for sourceMonths and options");

    if (options.replacesMonths) {
      await recreateTables(connection, MONTH_TABLES);
      await updatePreferences(connection, { ...preferences, backupBaselineMonthCount: 0 });
    } else if (draft) {
      await deleteMonth(connection, draft.id);
    }

    const createdAt = store.services.clock.getNow().toISOString();
    const records = plan.importedMonths.map((month) => {
      const amounts = splitSpending(month.spent, getIncomeLimit(settings.currency));
      const entries = amounts.map((amount) => ({ amount, label: ENTRY_LABEL, createdAt }));
      return toMonthRecord(month, entries, month.action === "lock" ? createdAt : null);
    });
    if (draft && plan.keepsDraft) records.push(toMonthRecord(draft, draft.entries, null));
    await insertMonthRecords(connection, records);
    return loadStoredState(connection);
  });
}
