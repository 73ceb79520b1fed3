import { useState } from "react";

import type { BannerProps } from "../../components/common";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { PurchaseService } from "../../services/purchases";
import { useServices } from "../../services/ServicesContext";
import { unlockPro } from "../../store/entitlementActions";
import { useStore } from "../../store/StoreContext";

export const PURCHASE_NOTICES = {
  unavailable: { variant: "info", message: "Pro can't be bought on this device." },
  cancelled: { variant: "info", message: "Purchase cancelled. You were not charged." },
  failed: {
    variant: "error",
    message:
      "The purchase did not go through. If your payment is awaiting approval, tap Restore once it clears.",
  },
  unreachable: {
    variant: "error",
    message: "Could not reach the store. Check your connection and try again.",
  },
  notOwned: {
    variant: "info",
    message:
      "Nothing to restore. A purchase belongs to one store account, so check that you are signed in to the one that paid.",
  },
  unlocked: { variant: "success", message: "Pro is unlocked. Thank you!" },
} satisfies Record<string, BannerProps>;

type StoreCall = "buy" | "restore";
type StoreOutcome =
  "purchased" | "cancelled" | "failed" | "unreachable" | "notOwned" | "unavailable";

export interface Purchase {
  readonly pendingCall: StoreCall | null;
  /** The outcome of the last call, as the props of a `Banner`. */
  readonly notice: BannerProps | null;
  startCall(call: StoreCall): Promise<void>;
}

async function callStore(
  purchases: PurchaseService | null,
  call: StoreCall,
): Promise<StoreOutcome> {
  if (!purchases) return "unavailable";
  try {
    if (call === "buy") return await purchases.buy();
    return (await purchases.restore()).owned ? "purchased" : "notOwned";
  } catch {
    return "unreachable";
  }
}

export function usePurchase(): Purchase {
  const store = useStore();
  const { purchases, haptics } = useServices();
  const { isPending, runAction } = useAsyncAction();
  const [lastCall, setLastCall] = useState<StoreCall | null>(null);
  const [notice, setNotice] = useState<BannerProps | null>(null);

  async function saveEntitlement(): Promise<void> {
    try {
      await unlockPro(store);
      haptics.notifySuccess();
      setNotice(PURCHASE_NOTICES.unlocked);
    } catch {
      setNotice({
        variant: "error",
        message:
          "You own Pro, but it could not be saved on this phone. Retry: you won't pay again.",
        action: { label: "Retry", onPress: () => runAction(saveEntitlement) },
      });
    }
  }

  function startCall(call: StoreCall): Promise<void> {
    return runAction(async () => {
      setLastCall(call);
      setNotice(null);
      const outcome = await callStore(purchases, call);
      if (outcome === "purchased") await saveEntitlement();
      else setNotice(PURCHASE_NOTICES[outcome]);
    });
  }

  return { pendingCall: isPending ? lastCall : null, notice, startCall };
}
