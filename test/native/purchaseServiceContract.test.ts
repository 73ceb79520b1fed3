import { createFakePurchaseService, type FakeStoreState } from "../../dev/fakePurchaseService";
import { createStoreKitPurchases } from "../../src/services/device/storeKitPurchases";
import type { PurchaseService } from "../../src/services/purchases";
import { createFakeStoreKitModule } from "../support/fakeStoreKitModule";

type ServiceFactory = (state: Partial<FakeStoreState>) => PurchaseService;

describe.each<[string, ServiceFactory]>([
  ["fake", createFakePurchaseService],
  ["StoreKit", (state) => createStoreKitPurchases(createFakeStoreKitModule(state))],
])("%s PurchaseService", (_name, createService) => {
  it("returns the product with the store's price", async () => {
    const service = createService({ localizedPrice: "34,99 €" });

    expect(await service.getProduct()).toEqual({
      productId: "app.keeprate.pro",
      localizedPrice: "34,99 €",
    });
  });

  it("rejects getProduct when the store is unreachable", async () => {
    await expect(createService({ outcome: "offline" }).getProduct()).rejects.toThrow();
  });

  it.each([
    ["succeed", "purchased"],
    ["cancel", "cancelled"],
    ["fail", "failed"],
    ["offline", "failed"],
  ] as const)("resolves buy with outcome %s as %s", async (outcome, expectedResult) => {
    expect(await createService({ outcome }).buy()).toBe(expectedResult);
  });

  it.each([
    ["succeed", true],
    ["cancel", false],
    ["fail", false],
  ] as const)("after buy with outcome %s, restores owned: %s", async (outcome, owned) => {
    const service = createService({ outcome });
    await service.buy();

    expect(await service.restore()).toEqual({ owned });
  });

  it("restores a purchase made on another device", async () => {
    expect(await createService({ isOwned: true }).restore()).toEqual({ owned: true });
  });

  it("restores nothing for an account without a purchase", async () => {
    expect(await createService({ isOwned: false }).restore()).toEqual({ owned: false });
  });

  it("rejects restore when the store is unreachable", async () => {
    await expect(createService({ outcome: "offline" }).restore()).rejects.toThrow();
  });
});
