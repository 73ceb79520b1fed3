import type Decimal from "decimal.js";

import type { YearMonth } from "./yearMonth";

export interface EntryInput {
  readonly amount: Decimal;
  readonly label: string | null;
}

export interface SpendEntry extends EntryInput {
  readonly id: number;
  /** ISO 8601 timestamp. */
  readonly createdAt: string;
}

/** The inputs of every derived value. A name that ends in `Pct` is in percent: 40 means 40%. */
export interface MonthTotals {
  readonly income: Decimal;
  readonly spent: Decimal;
  readonly targetPct: Decimal;
}

export interface DraftMonth extends YearMonth, MonthTotals {
  readonly id: number;
  /** In ascending `id` order. `spent` is their sum. */
  readonly entries: readonly SpendEntry[];
}

/** A locked month as stored, with its entries summed into `spent`. */
export interface LockedMonthRecord extends YearMonth, MonthTotals {
  readonly id: number;
  /** ISO 8601 timestamp. */
  readonly lockedAt: string;
}

export interface LockedMonth extends LockedMonthRecord {
  readonly saving: Decimal;
  readonly ratePct: Decimal;
  readonly flexDelta: Decimal;
  /** Flex Fund balance after this month. */
  readonly flexFund: Decimal;
}
