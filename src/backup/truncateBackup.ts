import type { Backup } from "./backupFormat";
import { isMonthAfter, type YearMonth } from "../domain/yearMonth";

/** Returns `backup` without the months after `lastMonth`. */
export function truncateBackup(backup: Backup, lastMonth: YearMonth): Backup {
  return { ...backup, months: backup.months.filter((month) => !isMonthAfter(month, lastMonth)) };
}
