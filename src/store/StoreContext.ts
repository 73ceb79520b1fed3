import { createContext } from "react";
import { useStore as useZustandStore } from "zustand/react";

import type { Store } from "./openStore";
import type { StoreState } from "./state";
import { useRequiredContext } from "../hooks/useRequiredContext";

export const StoreContext = createContext<Store | null>(null);
StoreContext.displayName = "StoreContext";

/** Returns the store to pass to an action, as in `lockDraft(store)`. It causes no re-render. */
export function useStore(): Store {
  return useRequiredContext(StoreContext);
}

export function useStoreState<Slice>(selector: (state: StoreState) => Slice): Slice {
  return useZustandStore(useStore(), selector);
}
