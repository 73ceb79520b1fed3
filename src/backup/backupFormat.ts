import type { FinancialData } from "../database/financialData";

export const BACKUP_FORMAT = "keeprate-backup";
export const BACKUP_VERSION = 1;

const MAX_BACKUP_MEGABYTE_COUNT = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;
export const BACKUP_TOO_LARGE_MESSAGE = `A backup can be at most ${MAX_BACKUP_MEGABYTE_COUNT} MB, and this one is larger.`;

export interface Backup extends FinancialData {
  /** ISO 8601 timestamp. */
  createdAt: string;
}
