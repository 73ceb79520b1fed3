import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useStackNavigation } from "../../navigation/routes";
import { useStoreState } from "../../store/StoreContext";

export interface ProGate {
  readonly isPro: boolean;
  /** Runs `action` at once with Pro. Otherwise opens the Paywall, and runs it after an unlock. */
  requirePro(action?: () => void): void;
}

export function useProGate(): ProGate {
  const navigation = useStackNavigation();
  const isPro = useStoreState((state) => state.isPro);
  const pendingActionRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = undefined;
      if (isPro) pendingAction?.();
    }, [isPro]),
  );

  function requirePro(action?: () => void): void {
    if (isPro) return action?.();
    pendingActionRef.current = action;
    navigation.navigate("Paywall", { closesOnUnlock: true });
  }

  return { isPro, requirePro };
}
