import fc from "fast-check";

import { importMonths } from "./importMonths";
import {
  AHEAD_MONTH,
  BEHIND_MONTH,
  buildData,
  buildLockedMonths,
  repeatMonth,
} from "../../test/support/builders";
import { expectAtomic } from "../../test/support/expectAtomic";
import { openTestStore } from "../../test/support/testServices";
import { parseMonthlyCsv } from "../csv/parseMonthlyCsv";

const DRAFT_MONTH = { income: 1, spent: 77, isDraft: true };

function buildSource(firstMonthOf2026, months) {
  return buildLockedMonths(months, { year: 2026, month: firstMonthOf2026 });
}

/** Returns "month: spent" for each locked month, then for the draft. */
async function importAndList(storedMonths, sourceMonths, options = {}) {
  const { store } = await openTestStore({ data: buildData(storedMonths) });
  await importMonths(store, sourceMonths, options);
  const { lockedMonths, draft } = store.getState();
  return [
    ...lockedMonths.map(({ month, spent }) => `${month}: ${spent}`),
    draft && `draft ${draft.month}: ${draft.spent}`,
  ];
}

it("skips locked and earlier months", async () => {
  expect(await importAndList([AHEAD_MONTH], buildSource(10, repeatMonth(BEHIND_MONTH, 3)))).toEqual(
    ["11: 2000", "12: 3000", null],
  );
});

it("makes the current month the draft and skips later ones", async () => {
  expect(await importAndList([], buildSource(12, repeatMonth(BEHIND_MONTH, 3)))).toEqual([
    "12: 3000",
    "draft 1: 3000",
  ]);
});

it("locks the current month on request", async () => {
  const source = buildSource(12, repeatMonth(BEHIND_MONTH, 2));

  expect(await importAndList([], source, { locksCurrentMonth: true })).toEqual([
    "12: 3000",
    "1: 3000",
    null,
  ]);
});

it("replaces locked months on request", async () => {
  const source = buildSource(10, repeatMonth(BEHIND_MONTH, 2));

  expect(await importAndList([AHEAD_MONTH], source, { replacesMonths: true })).toEqual([
    "10: 3000",
    "11: 3000",
    null,
  ]);
});

it("keeps a draft that directly follows the imported months", async () => {
  expect(await importAndList([DRAFT_MONTH], buildSource(11, [BEHIND_MONTH]))).toEqual([
    "11: 3000",
    "draft 12: 77",
  ]);
});

it.each([
  [false, 77],
  [true, 3000],
])(
  "with replacesCurrentDraft %p leaves the draft with spending %d",
  async (replacesCurrentDraft, expected) => {
    const { store } = await openTestStore({
      data: buildData([DRAFT_MONTH], { firstMonth: { year: 2027, month: 1 } }),
    });

    await importMonths(store, buildSource(12, repeatMonth(BEHIND_MONTH, 2)), {
      replacesCurrentDraft,
    });

    expect(store.getState().draft.spent.toNumber()).toBe(expected);
  },
);

it("imports spending above the limit of one entry", async () => {
  expect(await importAndList([], buildSource(11, [{ income: 1, spent: 25_000_000.5 }]))).toEqual([
    "11: 25000000.5",
    null,
  ]);
});

it.each([
  ["a gap after the last locked month", buildSource(13, [BEHIND_MONTH])],
  ["income 0", buildSource(12, [{ income: 0, spent: 1 }])],
  ["income above the limit", buildSource(12, [{ income: 10_000_001, spent: 1 }])],
])("refuses %s", async (_, source) => {
  await expect(importAndList([AHEAD_MONTH], source)).rejects.toThrow("plan.isValid is false");
});

it.each([false, true])(
  "changes nothing when any statement fails, with replacesMonths %p",
  async (replacesMonths) => {
    const environment = await openTestStore({ data: buildData([AHEAD_MONTH, DRAFT_MONTH]) });
    const source = buildSource(11, repeatMonth(BEHIND_MONTH, 3));

    await expectAtomic(environment, () =>
      importMonths(environment.store, source, { replacesMonths }),
    );
  },
);

it("either imports random CSV text or leaves the data unchanged", async () => {
  const cell = fc.oneof(
    { weight: 6, arbitrary: fc.nat(12_000_000) },
    fc.string({ maxLength: 4 }),
    fc.double(),
  );
  const rows = fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(rows, fc.boolean(), async (cells, replacesMonths) => {
      const lines = cells.map((row, index) => [`2026-${12 - index}`, ...row].join());
      const result = parseMonthlyCsv(["Month,Income,Spending", ...lines].join("\n"));
      fc.pre(result.status === "parsed");
      const { store, database } = await openTestStore({ data: buildData([AHEAD_MONTH]) });
      const expectedTables = await database.dumpTables();

      const [{ status }] = await Promise.allSettled([
        importMonths(store, result.months, { replacesMonths }),
      ]);

      if (status === "rejected") expect(await database.dumpTables()).toEqual(expectedTables);
      else expect(store.getState().lockedMonths.at(-1).spent).toEqual(result.months.at(-1).spent);
    }),
    { numRuns: 40 },
  );
});
