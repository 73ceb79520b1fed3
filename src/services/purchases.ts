export const PRO_PRODUCT_ID = "app.keeprate.pro";

export interface Product {
  readonly productId: string;
  readonly localizedPrice: string;
}

export type PurchaseResult = "purchased" | "cancelled" | "failed";

export interface PurchaseService {
  /** Rejects when the store is unreachable. */
  getProduct(): Promise<Product>;
  /** Never rejects. An unreachable store, or a payment that awaits approval, is "failed". */
  buy(): Promise<PurchaseResult>;
  /** Rejects when ownership cannot be determined. */
  restore(): Promise<{ owned: boolean }>;
}
