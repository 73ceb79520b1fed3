import { PRO_PRODUCT_ID, type PurchaseService } from "../src/services/purchases";

export const PURCHASE_OUTCOMES = ["succeed", "cancel", "fail", "offline"] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeStoreState {
  localizedPrice: string;
  delayMs: number;
  outcome: PurchaseOutcome;
  isOwned: boolean;
}

export interface FakePurchaseService extends PurchaseService {
  /** Mutable, so that a test or the dev menu can change it between calls. */
  readonly state: FakeStoreState;
}

export function createFakePurchaseService(
  initialState: Partial<FakeStoreState> = {},
): FakePurchaseService {
  const state: FakeStoreState = {
    localizedPrice: "$29.99",
    delayMs: 0,
    outcome: "succeed",
    isOwned: false,
    ...initialState,
  };

  function waitForDelay(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, state.delayMs));
  }

  function assertOnline(): void {
    if (state.outcome === "offline") throw new Error('store is unreachable: outcome is "offline"');
  }

  return {
    state,
    async getProduct() {
      await waitForDelay();
      assertOnline();
      return { productId: PRO_PRODUCT_ID, localizedPrice: state.localizedPrice };
    },
    async buy() {
      await waitForDelay();
      if (state.outcome === "cancel") return "cancelled";
      if (state.outcome !== "succeed") return "failed";
      state.isOwned = true;
      return "purchased";
    },
    async restore() {
      await waitForDelay();
      assertOnline();
      return { owned: state.isOwned };
    },
  };
}
