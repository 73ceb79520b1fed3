import type { Store } from "./openStore";
import { upsertEntitlement } from "../database/entitlementRepository";
import { PRO_PRODUCT_ID } from "../services/purchases";

/** Caches a purchase that the store has verified, so that Pro works offline. */
export function unlockPro(store: Store): Promise<void> {
  return store.commit(async (connection) => {
    await upsertEntitlement(
      connection,
      PRO_PRODUCT_ID,
      store.services.clock.getNow().toISOString(),
    );
    return { isPro: true };
  });
}
