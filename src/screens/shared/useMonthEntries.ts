import { useCallback } from "react";

import type { SpendEntry } from "../../domain/month";
import { type AsyncValue, useAsyncValue } from "../../hooks/useAsyncValue";
import { loadEntries } from "../../store/entryActions";
import { useStore } from "../../store/StoreContext";

/** Loads the entries of a locked month, which the store does not hold. */
export function useMonthEntries(monthId: number): AsyncValue<SpendEntry[]> {
  const store = useStore();
  return useAsyncValue(useCallback(() => loadEntries(store, monthId), [store, monthId]));
}
