import * as v from "valibot";

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat";
import { backupSchema } from "./backupSchema";
import { ValidationError } from "../domain/validation";

export const NOT_A_BACKUP_MESSAGE =
  "This is not a complete Keeprate backup. Choose a file named like keeprate-backup-2027-01-09.json.";

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ValidationError(NOT_A_BACKUP_MESSAGE);
  }
}

function describeIssueLocation({ path }: v.BaseIssue<unknown>): string {
  const [section, index] = path?.map(({ key }) => key) ?? [];
  if (section === "months")
    return typeof index === "number" ? `month number ${index + 1}` : "months";
  if (section === "snapshots") return "net worth history";
  return section === "settings" ? "settings" : "date";
}

/** Validates the whole file. Throws a `ValidationError` that names the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) throw new ValidationError(NOT_A_BACKUP_MESSAGE);
  if (json.version > BACKUP_VERSION) {
    throw new ValidationError(
      "This backup is from a newer version of Keeprate. Update the app to restore it.",
    );
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  throw new ValidationError(
    `This backup is damaged in its ${describeIssueLocation(result.issues[0])}. Try another backup; your data has not changed.`,
  );
}
