import { useCallback, useMemo, useState } from "react";

import { findDuplicateIndexes } from "../../domain/duplicateEntries";
import type { EntryInput } from "../../domain/month";
import { validateEntry } from "../../domain/validation";
import { getDraft, getSettings } from "../../store/selectors";
import { useStore } from "../../store/StoreContext";

export interface EntryOption extends EntryInput {
  readonly index: number;
  /** Why the option starts unchecked, for the user. */
  readonly note: string | null;
  readonly isValid: boolean;
}

export interface EntrySelection {
  readonly options: readonly EntryOption[];
  readonly selectedEntries: readonly EntryInput[];
  isSelected(option: EntryOption): boolean;
  toggleOption(option: EntryOption): void;
  /** Clears the selection, or selects every valid option when it is empty. */
  toggleAll(): void;
}

/**
 * Tracks which `candidates` to add to the draft. Duplicates of its entries start unchecked.
 * Later values of `candidates` are ignored: remount to start again.
 */
export function useEntrySelection(candidates: readonly EntryInput[]): EntrySelection {
  const store = useStore();
  const [options] = useState((): EntryOption[] => {
    const state = store.getState();
    const duplicateIndexes = findDuplicateIndexes(candidates, getDraft(state).entries);
    return candidates.map(({ amount, label }, index) => {
      const errorMessage = validateEntry({ amount, label }, getSettings(state).currency);
      const note = errorMessage ?? (duplicateIndexes.has(index) ? "Already in this month" : null);
      return { amount, label, index, note, isValid: errorMessage === null };
    });
  });
  const [selection, setSelection] = useState(
    () => new Set(options.filter(({ note }) => note === null)),
  );
  const selectedEntries = useMemo(
    () => options.filter((option) => selection.has(option)),
    [options, selection],
  );

  const toggleOption = useCallback((option: EntryOption) => {
    setSelection((previousSelection) => {
      const nextSelection = new Set(previousSelection);
      if (!nextSelection.delete(option)) nextSelection.add(option);
      return nextSelection;
    });
  }, []);

  function toggleAll(): void {
    setSelection(new Set(selection.size > 0 ? [] : options.filter(({ isValid }) => isValid)));
  }

  return {
    options,
    selectedEntries,
    isSelected: (option) => selection.has(option),
    toggleOption,
    toggleAll,
  };
}
