import Decimal from "decimal.js";

import { MINUS_SIGN } from "./amountFormatter";

const MIN_DISPLAYED_PCT = -999;

/** Formats numbers that are not money, and so are never hidden. */
export interface NumberFormatter {
  readonly decimalSeparator: string;
  /** "37.5" or "−2": no grouping, no trailing zero, at most `maxDecimalCount` decimals. */
  formatNumber(value: Decimal | number, maxDecimalCount: number): string;
  /** "50%", "37.5%", "−25%" or "below −999%". `maxDecimalCount` defaults to 1. */
  formatPercent(valuePct: Decimal | number, maxDecimalCount?: number): string;
}

export function createNumberFormatter(decimalSeparator: string): NumberFormatter {
  function formatNumber(value: Decimal | number, maxDecimalCount: number): string {
    const rounded = new Decimal(value).toDecimalPlaces(maxDecimalCount, Decimal.ROUND_HALF_UP);
    const sign = rounded.lessThan(0) ? MINUS_SIGN : "";
    return sign + rounded.abs().toFixed().replace(".", decimalSeparator);
  }

  function formatPercent(valuePct: Decimal | number, maxDecimalCount: number = 1): string {
    return new Decimal(valuePct).lessThan(MIN_DISPLAYED_PCT)
      ? `below ${formatNumber(MIN_DISPLAYED_PCT, 0)}%`
      : `${formatNumber(valuePct, maxDecimalCount)}%`;
  }

  return { decimalSeparator, formatNumber, formatPercent };
}
