import type { ReactElement, ReactNode } from "react";

import { LockScreen } from "./LockScreen";
import { useAppLock } from "./useAppLock";
import { CoverContext, CoverHost } from "../../components/common";
import { useStoreState } from "../../store/StoreContext";

export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const appLock = useAppLock(useStoreState((state) => state.preferences.isAppLockEnabled));
  return (
    <CoverContext value={appLock.status === "open" ? null : <LockScreen {...appLock} />}>
      <CoverHost>{children}</CoverHost>
    </CoverContext>
  );
}
