import type Decimal from "decimal.js";

import { getLocalMonth, type YearMonth } from "./yearMonth";

export interface NetWorthSnapshot {
  readonly id: number;
  readonly amount: Decimal;
  /** ISO 8601 timestamp. */
  readonly recordedAt: string;
}

export function getSnapshotMonth(snapshot: NetWorthSnapshot): YearMonth {
  return getLocalMonth(new Date(snapshot.recordedAt));
}
