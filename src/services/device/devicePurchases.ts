import type { PurchaseService } from "../purchases";

/** Returns null where Pro cannot be sold. */
export function createDevicePurchases(): PurchaseService | null {
  return null;
}
