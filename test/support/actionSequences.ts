import Decimal from "decimal.js";
import fc from "fast-check";

import { CURRENT_MONTH, NOW } from "./builders";
import { addMonths } from "../../src/domain/yearMonth";
import { lockDraft, openDraft, saveDraftFields, setFirstMonth } from "../../src/store/draftActions";
import { unlockPro } from "../../src/store/entitlementActions";
import { addEntries, editEntry, removeEntry, restoreEntry } from "../../src/store/entryActions";
import { importMonths } from "../../src/store/importMonths";
import { recordNetWorth, removeSnapshot } from "../../src/store/netWorthActions";
import { savePreferences, saveSettings } from "../../src/store/settingsActions";
import { normalizeLabel } from "../../src/utils/normalizeLabel";

function createDecimalArbitrary(min, max) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map((hundredths) => new Decimal(hundredths).dividedBy(100));
}

function createStepArbitrary(action, ...parameterArbitraries) {
  return fc.tuple(...parameterArbitraries).map((parameters) => ({ action, parameters }));
}

async function setClock(store, { year, month }) {
  store.services.clock.getNow.mockReturnValue(new Date(year, month - 1, 9));
  store.refreshDeviceState();
}

async function closeMonth(store, fields, entries) {
  await openDraft(store);
  await saveDraftFields(store, fields);
  await addEntries(store, entries);
  await lockDraft(store);
}

const id = fc.integer({ min: 1, max: 4 });
const amount = fc.oneof(
  { weight: 9, arbitrary: createDecimalArbitrary(0, 9000) },
  createDecimalArbitrary(0, 1e10),
);
const targetPct = createDecimalArbitrary(0, 90);
const label = fc.string({ unit: "binary" }).map(normalizeLabel);
const entry = fc.record({ amount, label });
const entries = fc.array(entry, { maxLength: 3 });
const fields = fc.record({ income: amount, targetPct });
const yearMonth = fc.integer({ min: -4, max: 8 }).map((offset) => addMonths(CURRENT_MONTH, offset));
const sourceMonths = fc
  .tuple(
    yearMonth,
    fc.array(fc.record({ income: amount, spent: amount, targetPct }), { maxLength: 3 }),
  )
  .map(([lastMonth, months]) =>
    months.map((month, index) => ({ ...month, ...addMonths(lastMonth, index - months.length) })),
  );
const importOptions = fc.record({
  replacesMonths: fc.boolean(),
  locksCurrentMonth: fc.boolean(),
  recordsZeroIncomeAsOne: fc.boolean(),
});
const settings = fc.record(
  {
    currency: fc.constantFrom("USD", "IDR"),
    allocation: fc.constantFrom("conservative", "aggressive"),
    withdrawalRatePct: fc.constantFrom(new Decimal(2.5), new Decimal(3.25)),
    defaultTargetPct: targetPct,
  },
  { requiredKeys: [] },
);

/** Any store action with any parameters. Many are refused, depending on the state. */
export const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: createStepArbitrary(openDraft) },
  { weight: 2, arbitrary: createStepArbitrary(addEntries, entries) },
  createStepArbitrary(closeMonth, fields, entries),
  createStepArbitrary(setFirstMonth, yearMonth),
  createStepArbitrary(saveDraftFields, fields),
  createStepArbitrary(editEntry, id, entry),
  createStepArbitrary(removeEntry, id),
  createStepArbitrary(
    restoreEntry,
    fc.record({ id, amount, label, createdAt: fc.constant(NOW.toISOString()) }),
  ),
  createStepArbitrary(lockDraft),
  createStepArbitrary(importMonths, sourceMonths, importOptions),
  createStepArbitrary(recordNetWorth, createDecimalArbitrary(-1e13, 1e13)),
  createStepArbitrary(removeSnapshot, id),
  createStepArbitrary(saveSettings, settings),
  createStepArbitrary(savePreferences, fc.record({ areAmountsHidden: fc.boolean() })),
  createStepArbitrary(unlockPro),
  createStepArbitrary(setClock, yearMonth),
);

export async function runStep(store, { action, parameters }) {
  await Promise.allSettled([action(store, ...parameters)]);
}
