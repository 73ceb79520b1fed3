import type { StoreState } from "../../store/state";
import { formatDay } from "../../utils/formatDate";

export function formatLastBackup({ preferences: { lastBackupAt }, today }: StoreState): string {
  return lastBackupAt === null ? "Never" : formatDay(lastBackupAt, today);
}
