import type { Store } from "./openStore";
import { updatePreferences } from "../database/preferencesRepository";

/** Schedules inside the transaction, so that a scheduling failure leaves the preference unchanged. */
export function saveReminderDay(store: Store, reminderDay: number | null): Promise<void> {
  return store.commit(async (connection, state) => {
    const preferences = { ...state.preferences, reminderDay };
    await updatePreferences(connection, preferences);
    await store.services.reminders.setSchedule(reminderDay);
    return { preferences };
  });
}
