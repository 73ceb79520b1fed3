import type { FakeStoreState } from "../../dev/fakePurchaseService";
import type { StoreKitModule } from "../../modules/store-kit";
import { PRO_PRODUCT_ID } from "../../src/services/purchases";

/** `isOwned` describes the store account. The device has no entitlement until a purchase or sync. */
export function createFakeStoreKitModule({
  localizedPrice = "$29.99",
  outcome = "succeed",
  isOwned = false,
}: Partial<FakeStoreState> = {}): StoreKitModule {
  const entitledProductIds = new Set<string>();

  function assertOnline(): void {
    if (outcome === "offline") throw new Error("StoreKitError.networkError");
  }

  return {
    async getDisplayPrice() {
      assertOnline();
      return localizedPrice;
    },
    async purchaseProduct(productId) {
      assertOnline();
      if (outcome === "fail") throw new Error("Product.PurchaseError.purchaseNotAllowed");
      if (outcome === "cancel") return "cancelled";
      entitledProductIds.add(productId);
      return "verified";
    },
    async getEntitledProductIds() {
      return [...entitledProductIds];
    },
    async syncTransactions() {
      assertOnline();
      if (isOwned) entitledProductIds.add(PRO_PRODUCT_ID);
    },
  };
}
