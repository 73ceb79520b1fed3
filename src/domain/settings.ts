import type Decimal from "decimal.js";

export const ALLOCATIONS = ["conservative", "balanced", "aggressive"] as const;
export type Allocation = (typeof ALLOCATIONS)[number];

/** Yearly return after inflation. */
export const REAL_RETURN_PCT: Record<Allocation, number> = {
  conservative: 3,
  balanced: 5,
  aggressive: 7,
};

/** The rest is in bonds. Used only for the historical figures. */
export const STOCK_SHARE_PCT: Record<Allocation, number> = {
  conservative: 20,
  balanced: 50,
  aggressive: 100,
};

export const INSIGHT_MODES = ["beginner", "expert"] as const;
export type InsightMode = (typeof INSIGHT_MODES)[number];

export const DEFAULT_WITHDRAWAL_RATE_PCT = 4;
export const WITHDRAWAL_RATE_RANGE_PCT = { minimum: 2.5, maximum: 5, step: 0.25 };

export interface Settings {
  /** ISO 4217 code. */
  readonly currency: string;
  readonly defaultTargetPct: Decimal;
  readonly insightMode: InsightMode;
  readonly allocation: Allocation;
  readonly withdrawalRatePct: Decimal;
  /** ISO 8601 timestamp. */
  readonly createdAt: string;
}
