import type Decimal from "decimal.js";

import { type FiInput, findMonthsToFi, type ForecastBasis } from "./fiForecast";
import { ZERO } from "./money";
import { findCrossingMonthIndex, projectNetWorth } from "./projection";
import { calculateScenario, getBaselineLevers } from "./scenario";

/** Shares of the FI number. 0 is debt-free. */
const MILESTONE_PCTS = [0, 25, 50, 70, 100, 120] as const;
const MAX_SAVINGS_RATE_PCT = 99;

export interface Milestone {
  readonly fiNumberPct: (typeof MILESTONE_PCTS)[number];
  readonly amount: Decimal;
  /** 0 when it is reached, null when it is not reachable. */
  readonly monthCount: number | null;
}

/** Each follows the rule of the FI date, so the 100% milestone always agrees with it. */
export function calculateMilestones(input: FiInput): Milestone[] {
  const projection = projectNetWorth(input);
  return MILESTONE_PCTS.filter((fiNumberPct) => fiNumberPct > 0 || input.netWorth.lessThan(0)).map(
    (fiNumberPct) => {
      const amount = input.fiNumber.times(fiNumberPct).dividedBy(100);
      return {
        fiNumberPct,
        amount,
        monthCount: findMonthsToFi({ ...input, fiNumber: amount }, projection),
      };
    },
  );
}

/** Returns the months until growth alone reaches the FI number, or null when it takes over 600. */
export function calculateCoastMonthCount(input: FiInput): number | null {
  return findCrossingMonthIndex(projectNetWorth({ ...input, monthlySaving: ZERO }), input.fiNumber);
}

/** Returns the lowest whole savings rate that reaches FI within 600 months, or null if none does. */
export function findRequiredSavingsRatePct(basis: ForecastBasis): number | null {
  // Binary search: a higher rate both saves more and lowers the FI number.
  let insufficientPct = 0;
  let sufficientPct = MAX_SAVINGS_RATE_PCT + 1;
  while (sufficientPct - insufficientPct > 1) {
    const savingsRatePct = Math.floor((insufficientPct + sufficientPct) / 2);
    const { monthCount } = calculateScenario(basis, {
      ...getBaselineLevers(basis),
      savingsRatePct,
    });
    if (monthCount === null) insufficientPct = savingsRatePct;
    else sufficientPct = savingsRatePct;
  }
  return sufficientPct > MAX_SAVINGS_RATE_PCT ? null : sufficientPct;
}
