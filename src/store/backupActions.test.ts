import fc from "fast-check";

import { restoreBackup, shareBackup } from "./backupActions";
import backupV1 from "../../test/fixtures/backup-v1.json";
import { runStep, stepArbitrary } from "../../test/support/actionSequences";
import { AHEAD_MONTH, buildData } from "../../test/support/builders";
import { expectAtomic } from "../../test/support/expectAtomic";
import { openTestStore } from "../../test/support/testServices";
import { parseBackup } from "../backup/parseBackup";
import { selectFinancialData } from "../database/financialData";
import { ValidationError } from "../domain/validation";

const BACKUP_TEXT = JSON.stringify(backupV1);
const data = buildData([AHEAD_MONTH]);

async function createBackupText({ store, services }) {
  await shareBackup(store);
  return services.files.shareFile.mock.lastCall[0].content;
}

/** Returns the financial rows without their ids, which a restore assigns anew. */
async function dumpFinancialRows({ database }) {
  const tables = await database.dumpTables();
  const findMonthIndex = (monthId) => tables.month.findIndex(({ id }) => id === monthId);
  return [tables.settings, tables.net_worth_snapshot, tables.month, tables.spend_entry].map(
    (rows) => rows.map((row) => ({ ...row, id: null, month_id: findMonthIndex(row.month_id) })),
  );
}

it("restores every value of the version 1 fixture", async () => {
  const { store } = await openTestStore();
  const { settings, snapshots, months } = backupV1;

  await restoreBackup(store, parseBackup(BACKUP_TEXT));

  expect(await store.runQuery(selectFinancialData)).toEqual({ settings, snapshots, months });
});

it("reproduces every row from any state that actions can reach", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
      const source = await openTestStore({ data: buildData() });
      const target = await openTestStore({ data });
      for (const step of steps) await runStep(source.store, step);

      await restoreBackup(target.store, parseBackup(await createBackupText(source)));

      expect(await dumpFinancialRows(target)).toEqual(await dumpFinancialRows(source));
    }),
    { numRuns: 40 },
  );
});

it("either restores a truncated or mutated backup, or refuses it with the data unchanged", async () => {
  const { store, database } = await openTestStore({ data });
  const values = [...BACKUP_TEXT.matchAll(/(?<=":)(-?\d+|null|"[^"]*")/g)];
  const spliceText = (index, length, text) =>
    BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + length);
  const textArbitrary = fc.oneof(
    fc.nat(BACKUP_TEXT.length).map((length) => BACKUP_TEXT.slice(0, length)),
    fc
      .tuple(fc.nat(BACKUP_TEXT.length), fc.string({ maxLength: 1 }))
      .map(([index, text]) => spliceText(index, 1, text)),
    fc
      .tuple(fc.constantFrom(...values), fc.oneof(fc.json(), fc.nat(13).map(String)))
      .map(([match, json]) => spliceText(match.index, match[0].length, json)),
  );

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const expectedTables = await database.dumpTables();
      try {
        await restoreBackup(store, parseBackup(text));
      } catch (error) {
        expect(error).toBeInstanceOf(ValidationError);
        expect(await database.dumpTables()).toEqual(expectedTables);
      }
    }),
    { numRuns: 400 },
  );
});

it("changes nothing when any statement of a restore fails", async () => {
  const environment = await openTestStore({ data });

  await expectAtomic(environment, () => restoreBackup(environment.store, parseBackup(BACKUP_TEXT)));
});

it("keeps Pro and the device's preferences on restore", async () => {
  const preferences = {
    appearance: "light",
    isAppLockEnabled: true,
    areAmountsHidden: true,
    reminderDay: 3,
  };
  const { store } = await openTestStore({ data, isPro: true, preferences });

  await restoreBackup(store, parseBackup(BACKUP_TEXT));

  expect(store.getState()).toMatchObject({ isPro: true, preferences });
});

it("writes neither the entitlement nor the preferences into a backup", async () => {
  const text = await createBackupText(await openTestStore({ data, isPro: true }));

  expect(Object.keys(JSON.parse(text))).toEqual([
    "format",
    "version",
    "createdAt",
    "settings",
    "snapshots",
    "months",
  ]);
});
