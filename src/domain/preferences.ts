export type Appearance = "dark" | "light" | "system";

/** Choices that belong to this device. They are not part of a backup. */
export interface Preferences {
  readonly appearance: Appearance;
  readonly areAmountsHidden: boolean;
  readonly isAppLockEnabled: boolean;
  /** Day of the month from 1 to 28, or null when the reminder is off. */
  readonly reminderDay: number | null;
  /** ISO 8601 timestamp of the last backup that the user confirmed as saved. */
  readonly lastBackupAt: string | null;
  /** Number of locked months at the last backup, restore or dismissal of the backup prompt. */
  readonly backupBaselineMonthCount: number;
}
