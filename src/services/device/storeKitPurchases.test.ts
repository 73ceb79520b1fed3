import { createStoreKitPurchases } from "./storeKitPurchases";
import type { StoreKitModule } from "../../../modules/store-kit";
import { createFakeStoreKitModule } from "../../../test/support/fakeStoreKitModule";
import type { PurchaseService } from "../purchases";

function createService(overrides: Partial<StoreKitModule>): PurchaseService {
  return createStoreKitPurchases({ ...createFakeStoreKitModule(), ...overrides });
}

describe("buy", () => {
  it.each(["pending", "unverified", "unknown"] as const)("fails for status %s", async (status) => {
    const service = createService({ purchaseProduct: async () => status });

    expect(await service.buy()).toBe("failed");
  });
});

describe("restore", () => {
  it("uses a current entitlement without a sync", async () => {
    const syncTransactions = jest.fn();
    const service = createService({
      getEntitledProductIds: async () => ["app.keeprate.pro"],
      syncTransactions,
    });

    expect(await service.restore()).toEqual({ owned: true });
    expect(syncTransactions).not.toHaveBeenCalled();
  });

  it("rejects when the sync fails", async () => {
    const service = createService({
      syncTransactions: () => Promise.reject(new Error("StoreKitError.userCancelled")),
    });

    await expect(service.restore()).rejects.toThrow("StoreKitError.userCancelled");
  });

  it("ignores an entitlement to another product", async () => {
    const service = createService({ getEntitledProductIds: async () => ["app.keeprate.other"] });

    expect(await service.restore()).toEqual({ owned: false });
  });
});
