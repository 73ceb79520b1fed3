import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_TOO_LARGE_MESSAGE,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
} from "./backupFormat";
import { ValidationError } from "../domain/validation";

/** Throws a `ValidationError` for a backup that would be too large to restore. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    throw new ValidationError(BACKUP_TOO_LARGE_MESSAGE);
  }
  return text;
}
