import type Decimal from "decimal.js";

import { calculateMean, sumAmounts } from "./money";
import type { LockedMonth } from "./month";
import { getSnapshotMonth, type NetWorthSnapshot } from "./netWorth";
import {
  findCrossingMonthIndex,
  type Projection,
  type ProjectionInput,
  projectNetWorth,
} from "./projection";
import type { Settings } from "./settings";
import {
  addMonths,
  countMonthsBetween,
  getLocalMonth,
  isMonthAfter,
  MONTHS_PER_YEAR,
  type YearMonth,
} from "./yearMonth";

const AVERAGING_WINDOW_MONTH_COUNT = 12;
const MIN_RELIABLE_MONTH_COUNT = 3;
const MAX_SNAPSHOT_AGE_MONTH_COUNT = 3;

export interface FiInput extends ProjectionInput {
  readonly fiNumber: Decimal;
}

/** The user's figures that a forecast rests on. */
export interface ForecastBasis extends FiInput {
  /** Month 0 of the projection: the local month of the latest net-worth snapshot. */
  readonly startMonth: YearMonth;
  /** Number of locked months that were averaged, from 1 to 12. */
  readonly windowMonthCount: number;
  readonly monthlyIncome: Decimal;
  readonly annualSpend: Decimal;
  readonly withdrawalRatePct: Decimal;
}

export type FiForecast =
  | { readonly status: "noHistory" }
  | { readonly status: "noSpending" }
  | { readonly status: "reached"; readonly basis: ForecastBasis }
  | {
      readonly status: "notReachable";
      readonly reason: "noSaving" | "beyondHorizon";
      readonly basis: ForecastBasis;
    }
  | {
      readonly status: "projected";
      readonly monthCount: number;
      readonly fiMonth: YearMonth;
      readonly basis: ForecastBasis;
    };

/** A forecast that has an FI number. */
export type ComputedForecast = Extract<FiForecast, { basis: ForecastBasis }>;

export function calculateFiNumber(annualSpend: Decimal, withdrawalRatePct: Decimal): Decimal {
  return annualSpend.times(100).dividedBy(withdrawalRatePct);
}

/** `calculateMonthsToFi` for a caller that already has the projection of `input`. */
export function findMonthsToFi(input: FiInput, projection: Projection): number | null {
  const monthCount = findCrossingMonthIndex(projection, input.fiNumber);
  return monthCount === 0 || input.monthlySaving.greaterThan(0) ? monthCount : null;
}

/** Returns the month count to FI: 0 when it is reached, null when it is not reachable. */
export function calculateMonthsToFi(input: FiInput): number | null {
  return findMonthsToFi(input, projectNetWorth(input));
}

export function calculateFiForecast(
  lockedMonths: readonly LockedMonth[],
  snapshot: NetWorthSnapshot,
  { allocation, withdrawalRatePct }: Pick<Settings, "allocation" | "withdrawalRatePct">,
): FiForecast {
  const windowMonths = lockedMonths.slice(-AVERAGING_WINDOW_MONTH_COUNT);
  if (windowMonths.length === 0) return { status: "noHistory" };

  // Multiplying before dividing keeps the result exact whenever it terminates.
  const annualSpend = sumAmounts(windowMonths.map((month) => month.spent))
    .times(MONTHS_PER_YEAR)
    .dividedBy(windowMonths.length);
  if (annualSpend.isZero()) return { status: "noSpending" };

  const basis: ForecastBasis = {
    netWorth: snapshot.amount,
    startMonth: getSnapshotMonth(snapshot),
    windowMonthCount: windowMonths.length,
    monthlyIncome: calculateMean(windowMonths.map((month) => month.income)),
    monthlySaving: calculateMean(windowMonths.map((month) => month.saving)),
    annualSpend,
    fiNumber: calculateFiNumber(annualSpend, withdrawalRatePct),
    allocation,
    withdrawalRatePct,
  };
  const monthCount = calculateMonthsToFi(basis);
  if (monthCount === 0) return { status: "reached", basis };
  if (monthCount === null) {
    const reason = basis.monthlySaving.greaterThan(0) ? "beyondHorizon" : "noSaving";
    return { status: "notReachable", reason, basis };
  }
  return {
    status: "projected",
    monthCount,
    fiMonth: addMonths(basis.startMonth, monthCount),
    basis,
  };
}

/** Returns net worth as a whole percentage of the FI number: 0 to 100, and 100 only at FI. */
export function calculateFiProgressPct({ netWorth, fiNumber }: FiInput): number {
  return netWorth.times(100).dividedBy(fiNumber).clampedTo(0, 100).floor().toNumber();
}

export function isEarlyEstimate(basis: ForecastBasis): boolean {
  return basis.windowMonthCount < MIN_RELIABLE_MONTH_COUNT;
}

export function hasFiDatePassed(forecast: FiForecast, currentMonth: YearMonth): boolean {
  return forecast.status === "projected" && isMonthAfter(currentMonth, forecast.fiMonth);
}

/** Returns whether `snapshot` is over three months old, to the day. */
export function isSnapshotStale(snapshot: NetWorthSnapshot, today: Date): boolean {
  const monthCount = countMonthsBetween(getSnapshotMonth(snapshot), getLocalMonth(today));
  return monthCount === MAX_SNAPSHOT_AGE_MONTH_COUNT
    ? today.getDate() > new Date(snapshot.recordedAt).getDate()
    : monthCount > MAX_SNAPSHOT_AGE_MONTH_COUNT;
}
