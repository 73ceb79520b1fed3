export interface ReminderService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when it still can, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces the scheduled reminder. `dayOfMonth` is 1 to 28, or null to cancel it. */
  setSchedule(dayOfMonth: number | null): Promise<void>;
  /**
   * Calls `listener` once for each tap on the reminder, including a tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: () => void): () => void;
}
