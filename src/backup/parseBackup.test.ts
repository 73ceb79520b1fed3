import { parseBackup } from "./parseBackup";
import backupV1 from "../../test/fixtures/backup-v1.json";

const [october, november, december] = backupV1.months;

it.each([
  ["another format", { format: "other" }, "not a complete Keeprate backup"],
  ["a newer version", { version: 2 }, "newer version"],
  ["no snapshot", { snapshots: [] }, "net worth history"],
  [
    "a withdrawal rate between steps",
    { settings: { ...backupV1.settings, withdrawalRatePctHundredths: 310 } },
    "settings",
  ],
  ["a gap", { months: [october, december] }, "month number 2"],
  ["a duplicate month", { months: [october, october] }, "month number 2"],
  [
    "a month after the draft",
    { months: [{ ...october, lockedAt: null }, november] },
    "month number 2",
  ],
  [
    "a locked month with income 0",
    { months: [{ ...october, incomeHundredths: 0 }] },
    "month number 1",
  ],
])("refuses a backup with %s", (_, changes, expectedMessage) => {
  expect(() => parseBackup(JSON.stringify({ ...backupV1, ...changes }))).toThrow(expectedMessage);
});
