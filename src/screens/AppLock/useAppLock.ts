import { useCallback, useEffect, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";

import type { AuthenticationResult } from "../../services/appLock";
import { useServices } from "../../services/ServicesContext";

const BACKGROUND_TIMEOUT_MS = 60_000;

export interface AppLock {
  /** "covered" means unlocked, but not in the foreground. */
  readonly status: "open" | "covered" | "locked";
  readonly lastResult: AuthenticationResult | null;
  requestUnlock(): Promise<void>;
}

/** Locks at launch and after a minute in the background, and prompts once each time. */
export function useAppLock(isEnabled: boolean): AppLock {
  const { appLock, clock } = useServices();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);
  const backgroundedAtRef = useRef<number | null>(null);

  const requestUnlock = useCallback(() => {
    Keyboard.dismiss();
    return appLock.authenticate("Unlock Keeprate").then((result) => {
      // Without a passcode nobody can authenticate, and the user must not lose their data.
      const isGranted = result === "success" || result === "noPasscode";
      // Android's passcode screen backgrounds the app, which must not count toward the timeout.
      backgroundedAtRef.current = null;
      setLastResult(isGranted ? null : result);
      if (isGranted) setIsLocked(false);
    });
  }, [appLock]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      const now = clock.getNow().getTime();
      setIsActive(status === "active");
      if (status === "background") backgroundedAtRef.current ??= now;
      if (status !== "active") return;

      const elapsedMs = now - (backgroundedAtRef.current ?? now);
      backgroundedAtRef.current = null;
      // A negative duration means that the clock was moved back.
      if (isEnabled && (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)) setIsLocked(true);
    });
    return () => subscription.remove();
  }, [clock, isEnabled]);

  useEffect(() => {
    if (isLocked) void requestUnlock();
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    void appLock.setAppSwitcherProtection(isEnabled);
  }, [appLock, isEnabled]);

  const unlockedStatus = isEnabled && !isActive ? "covered" : "open";
  return { status: isEnabled && isLocked ? "locked" : unlockedStatus, lastResult, requestUnlock };
}
