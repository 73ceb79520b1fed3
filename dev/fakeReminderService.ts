import type { ReminderService } from "../src/services/reminders";

export interface FakeReminderService extends ReminderService {
  readonly state: { isPermissionGranted: boolean; scheduledDay: number | null };
  emitTap(): void;
}

export function createFakeReminderService(): FakeReminderService {
  const state: FakeReminderService["state"] = { isPermissionGranted: true, scheduledDay: null };
  const listeners = new Set<() => void>();
  return {
    state,
    emitTap: () => listeners.forEach((listener) => listener()),
    hasPermission: async () => state.isPermissionGranted,
    requestPermission: async () => state.isPermissionGranted,
    openSystemSettings: async () => undefined,
    async setSchedule(dayOfMonth) {
      state.scheduledDay = dayOfMonth;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
