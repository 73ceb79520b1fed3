import type { Store } from "./openStore";
import { getDraft, getSettings } from "./selectors";
import {
  deleteEntry,
  insertEntryRecords,
  reinsertEntry,
  selectEntries,
  selectRecentLabels,
  toEntryRecord,
  updateEntry,
} from "../database/entryRepository";
import type { DraftMonth, EntryInput, SpendEntry } from "../domain/month";
import { sumEntries } from "../domain/monthFigures";
import { assertValid, validateEntry, validateEntryCount } from "../domain/validation";

function replaceEntries(draft: DraftMonth, entries: readonly SpendEntry[]): DraftMonth {
  return { ...draft, entries, spent: sumEntries(entries) };
}

/** Appends all of `inputs` to the draft, or none of them. */
export function addEntries(store: Store, inputs: readonly EntryInput[]): Promise<void> {
  return store.commit(async (connection, state) => {
    const draft = getDraft(state);
    assertValid(validateEntryCount(draft.entries.length + inputs.length));
    for (const input of inputs) assertValid(validateEntry(input, getSettings(state).currency));

    const createdAt = store.services.clock.getNow().toISOString();
    const entries = inputs.map(({ amount, label }) => ({ amount, label, createdAt }));
    const lastId = await insertEntryRecords(connection, [
      { monthId: draft.id, entries: entries.map(toEntryRecord) },
    ]);
    const firstId = lastId - entries.length + 1;
    const addedEntries = entries.map((entry, index) => ({ ...entry, id: firstId + index }));
    return {
      draft: {
        ...draft,
        entries: [...draft.entries, ...addedEntries],
        spent: draft.spent.plus(sumEntries(addedEntries)),
      },
    };
  });
}

/** The schema refuses an `entryId` that belongs to a locked month. */
export function editEntry(store: Store, entryId: number, input: EntryInput): Promise<void> {
  return store.commit(async (connection, state) => {
    assertValid(validateEntry(input, getSettings(state).currency));
    await updateEntry(connection, entryId, input);
    const draft = getDraft(state);
    const entries = draft.entries.map((entry) =>
      entry.id === entryId ? { ...entry, amount: input.amount, label: input.label } : entry,
    );
    return { draft: replaceEntries(draft, entries) };
  });
}

/** The schema refuses an `entryId` that belongs to a locked month. */
export function removeEntry(store: Store, entryId: number): Promise<void> {
  return store.commit(async (connection, state) => {
    await deleteEntry(connection, entryId);
    const draft = getDraft(state);
    return {
      draft: replaceEntries(
        draft,
        draft.entries.filter(({ id }) => id !== entryId),
      ),
    };
  });
}

/** Undoes `removeEntry`. */
export function restoreEntry(store: Store, entry: SpendEntry): Promise<void> {
  return store.commit(async (connection, state) => {
    const draft = getDraft(state);
    assertValid(validateEntryCount(draft.entries.length + 1));
    await reinsertEntry(connection, draft.id, entry);
    return { draft: replaceEntries(draft, await selectEntries(connection, draft.id)) };
  });
}

export function loadEntries(store: Store, monthId: number): Promise<SpendEntry[]> {
  return store.runQuery((connection) => selectEntries(connection, monthId));
}

export function loadRecentLabels(store: Store): Promise<string[]> {
  return store.runQuery(selectRecentLabels);
}
