import { storeKitModule } from "../../../modules/store-kit";
import type { PurchaseService } from "../purchases";
import { createStoreKitPurchases } from "./storeKitPurchases";

/** Returns null where Pro cannot be sold: everywhere except the app's own iOS build. */
export function createDevicePurchases(): PurchaseService | null {
  return storeKitModule ? createStoreKitPurchases(storeKitModule) : null;
}
