import { addEntries } from "./entryActions";
import { AHEAD_MONTH, buildData, buildEntry } from "../../test/support/builders";
import { openTestStore } from "../../test/support/testServices";

const data = buildData([{ ...AHEAD_MONTH, isDraft: true }]);

it("accepts 5,000 entries in a month", async () => {
  const { store } = await openTestStore({ data });

  await addEntries(store, Array(4999).fill(buildEntry(1)));

  expect(store.getState().draft.entries).toHaveLength(5000);
});

it("refuses entry 5,001 and names the limit", async () => {
  const { store } = await openTestStore({ data });

  await expect(addEntries(store, Array(5000).fill(buildEntry(1)))).rejects.toThrow("at most 5,000");
});

it.each(["007", "=1+1", 'Bob\'s "café"; 🏠', "null"])(
  "stores the label %j as text",
  async (label) => {
    const { store } = await openTestStore({ data });

    await addEntries(store, [buildEntry(1, label)]);

    expect(store.getState().draft.entries[1].label).toBe(label);
  },
);
