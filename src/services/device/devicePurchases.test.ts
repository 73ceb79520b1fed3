import { createDevicePurchases } from "./devicePurchases";

jest.mock("expo", () => ({ requireOptionalNativeModule: () => null }));

it("returns null where the StoreKit module is absent", () => {
  expect(createDevicePurchases()).toBeNull();
});
