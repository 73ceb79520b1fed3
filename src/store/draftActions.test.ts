import { lockDraft, openDraft, setFirstMonth } from "./draftActions";
import { AHEAD_MONTH, buildData, CURRENT_MONTH } from "../../test/support/builders";
import { openTestStore } from "../../test/support/testServices";

const DRAFT_MONTH = { ...AHEAD_MONTH, isDraft: true };

it("opens the previous calendar month first", async () => {
  const { store } = await openTestStore({ data: buildData() });

  await openDraft(store);

  expect(store.getState().draft).toMatchObject({ year: 2026, month: 12 });
});

it("opens the month after the last locked one", async () => {
  const { store } = await openTestStore({
    data: buildData([AHEAD_MONTH], { firstMonth: { year: 2026, month: 3 } }),
  });

  await openDraft(store);

  expect(store.getState().draft).toMatchObject({ year: 2026, month: 4 });
});

it("creates no future month", async () => {
  const { store } = await openTestStore({
    data: buildData([AHEAD_MONTH], { firstMonth: CURRENT_MONTH }),
  });

  await openDraft(store);

  expect(store.getState().draft).toBeNull();
});

it("refuses to move the draft once a month is locked", async () => {
  const { store } = await openTestStore({ data: buildData([AHEAD_MONTH, DRAFT_MONTH]) });

  await expect(setFirstMonth(store, CURRENT_MONTH)).rejects.toThrow("directly follow");
});

it("refuses to lock a draft that is in the future after the clock moved back", async () => {
  const { store } = await openTestStore({
    data: buildData([DRAFT_MONTH], { firstMonth: { year: 2027, month: 2 } }),
  });

  await expect(lockDraft(store)).rejects.toThrow("hasn't started");
});

it("refuses to lock at income 0", async () => {
  const { store } = await openTestStore({ data: buildData([{ ...DRAFT_MONTH, income: 0 }]) });

  await expect(lockDraft(store)).rejects.toThrow("Earned nothing? Enter 1");
});
