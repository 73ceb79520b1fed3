import type { StoreKitModule, StoreKitPurchaseStatus } from "../../../modules/store-kit";
import {
  PRO_PRODUCT_ID,
  type Product,
  type PurchaseResult,
  type PurchaseService,
} from "../purchases";

const RESULT_BY_STATUS: Record<StoreKitPurchaseStatus, PurchaseResult> = {
  verified: "purchased",
  cancelled: "cancelled",
  pending: "failed",
  unverified: "failed",
  unknown: "failed",
};

export function createStoreKitPurchases(storeKit: StoreKitModule): PurchaseService {
  async function hasProEntitlement(): Promise<boolean> {
    const productIds = await storeKit.getEntitledProductIds();
    return productIds.includes(PRO_PRODUCT_ID);
  }

  async function getProduct(): Promise<Product> {
    const localizedPrice = await storeKit.getDisplayPrice(PRO_PRODUCT_ID);
    return { productId: PRO_PRODUCT_ID, localizedPrice };
  }

  async function buy(): Promise<PurchaseResult> {
    try {
      return RESULT_BY_STATUS[await storeKit.purchaseProduct(PRO_PRODUCT_ID)];
    } catch {
      return "failed";
    }
  }

  async function restore(): Promise<{ owned: boolean }> {
    // The entitlements are stored on the device; a sync needs the network and a sign-in.
    if (await hasProEntitlement()) return { owned: true };
    // A failed sync rejects, because it does not show that Pro is not owned.
    await storeKit.syncTransactions();
    return { owned: await hasProEntitlement() };
  }

  return { getProduct, buy, restore };
}
