import Decimal from "decimal.js";

import { buildFinancialData } from "../../dev/buildFinancialData";
import { SAMPLE_FIRST_MONTH, SAMPLE_MONTHS, SAMPLE_TARGET_PCT } from "../../dev/sampleHistory";
import { calculateFiForecast } from "../../src/domain/fiForecast";
import { appendLockedMonths } from "../../src/domain/monthFigures";
import { addMonths } from "../../src/domain/yearMonth";

export const NOW = new Date(2027, 0, 9, 12);
export const CURRENT_MONTH = { year: 2027, month: 1 };

/** At the default 40% target, the flex deltas are +400 and −600. */
export const AHEAD_MONTH = { income: 4000, spent: 2000 };
export const BEHIND_MONTH = { income: 4000, spent: 3000 };

export function repeatMonth(month, monthCount) {
  return Array(monthCount).fill(month);
}

/** Stored data whose last locked month is November 2026, so that December is open. */
export function buildData(months = [], spec = {}) {
  const lockedCount = months.filter(({ isDraft }) => !isDraft).length;
  const firstMonth = addMonths(CURRENT_MONTH, -lockedCount - 1);
  return buildFinancialData({
    now: NOW,
    firstMonth,
    months,
    netWorth: 50_000,
    targetPct: 40,
    ...spec,
  });
}

export function buildMonthTotals({ income, spent, targetPct = 40 }) {
  return {
    income: new Decimal(income),
    spent: new Decimal(spent),
    targetPct: new Decimal(targetPct),
  };
}

export function buildLockedMonths(months, firstMonth = { year: 2025, month: 1 }) {
  const records = months.map((month, index) => ({
    ...addMonths(firstMonth, index),
    ...buildMonthTotals(month),
    id: index + 1,
    lockedAt: NOW.toISOString(),
  }));
  return appendLockedMonths([], records);
}

export function buildSampleMonths() {
  const months = SAMPLE_MONTHS.map(([income, spent]) => ({
    income,
    spent,
    targetPct: SAMPLE_TARGET_PCT,
  }));
  return buildLockedMonths(months, SAMPLE_FIRST_MONTH);
}

export function buildEntry(amount, label = null) {
  return { amount: new Decimal(amount), label };
}

export function buildFiInput({
  netWorth = 50_000,
  monthlySaving = 2000,
  fiNumber = 600_000,
  allocation = "balanced",
} = {}) {
  return {
    netWorth: new Decimal(netWorth),
    monthlySaving: new Decimal(monthlySaving),
    fiNumber: new Decimal(fiNumber),
    allocation,
  };
}

export function buildForecast(
  months,
  { netWorth = 50_000, recordedAt = NOW, withdrawalRatePct = 4 } = {},
) {
  return calculateFiForecast(
    buildLockedMonths(months),
    { id: 1, amount: new Decimal(netWorth), recordedAt: recordedAt.toISOString() },
    { allocation: "balanced", withdrawalRatePct: new Decimal(withdrawalRatePct) },
  );
}
