import fc from "fast-check";

import { addEntries } from "./entryActions";
import { openStore } from "./openStore";
import { runStep, stepArbitrary } from "../../test/support/actionSequences";
import { AHEAD_MONTH, buildData, buildEntry } from "../../test/support/builders";
import { openTestStore } from "../../test/support/testServices";

function serializeState(store) {
  return JSON.parse(JSON.stringify({ ...store.getState(), forecastBeforeLock: null }));
}

it("equals a fresh load after any sequence of actions with injected write failures", async () => {
  const failingStepArbitrary = fc.tuple(stepArbitrary, fc.noBias(fc.nat(15)));

  await fc.assert(
    fc.asyncProperty(
      fc.array(failingStepArbitrary, { minLength: 10, maxLength: 40 }),
      async (steps) => {
        const { store, services, database } = await openTestStore({ data: buildData() });

        for (const [step, failureIndex] of steps) {
          database.failWriteAt(failureIndex);
          await runStep(store, step);
        }
        database.setWritesFailing(false);

        expect(serializeState(store)).toEqual(serializeState(await openStore(services)));
      },
    ),
    { numRuns: 50 },
  );
});

it("keeps a concurrent write when the one before it fails", async () => {
  const { store, database } = await openTestStore({
    data: buildData([{ ...AHEAD_MONTH, isDraft: true }]),
  });
  database.failWriteAt(1);

  await Promise.allSettled([
    addEntries(store, [buildEntry(1)]),
    addEntries(store, [buildEntry(20)]),
  ]);

  expect(store.getState().draft.spent.toNumber()).toBe(2020);
});
