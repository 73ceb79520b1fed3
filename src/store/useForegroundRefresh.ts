import { useEffect } from "react";
import { AppState } from "react-native";

import { useStore } from "./StoreContext";

/** Re-reads the date and locale whenever the app returns to the foreground. */
export function useForegroundRefresh(): void {
  const store = useStore();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") store.refreshDeviceState();
    });
    return () => subscription.remove();
  }, [store]);
}
