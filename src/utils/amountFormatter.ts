import type Decimal from "decimal.js";

import { hasMinorUnit } from "./currencies";
import { getAmountSign, roundAmount } from "../domain/money";

export const MINUS_SIGN = "\u2212";
export const HIDDEN_AMOUNT = "••••";

export interface AmountFormatter {
  readonly currencySymbol: string;
  readonly isHidden: boolean;
  /** "$1,234.50" or "−$1,234.50". */
  formatAmount(amount: Decimal): string;
  /** "+$400.00" or "−$200.00"; no sign when the amount rounds to 0. */
  formatSignedAmount(amount: Decimal): string;
  /** "$225K" or "$1.08M", to three significant digits. For axes, chart labels and captions. */
  formatCompactAmount(amount: number): string;
}

const COMPACT_SUFFIXES = ["", "K", "M", "B", "T"];

export function createAmountFormatter(currency: string, languageTag: string): AmountFormatter {
  const numberFormats: Partial<Record<number, Intl.NumberFormat>> = {};
  const dropsZeroFraction = !hasMinorUnit(currency);

  function formatNumber(value: number, minimumFractionDigits: 0 | 2): string {
    numberFormats[minimumFractionDigits] ??= new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency,
      numberingSystem: "latn",
      minimumFractionDigits,
      maximumFractionDigits: 2,
    });
    return numberFormats[minimumFractionDigits].format(value);
  }

  function formatAmount(amount: Decimal): string {
    const magnitude = roundAmount(amount).abs();
    const fractionDigitCount = dropsZeroFraction && magnitude.isInteger() ? 0 : 2;
    const sign = getAmountSign(amount) < 0 ? MINUS_SIGN : "";
    return sign + formatNumber(magnitude.toNumber(), fractionDigitCount);
  }

  function formatSignedAmount(amount: Decimal): string {
    return (getAmountSign(amount) > 0 ? "+" : "") + formatAmount(amount);
  }

  // Hermes on iOS has no compact notation.
  function formatCompactAmount(amount: number): string {
    let mantissa = Number(Math.abs(amount).toPrecision(3));
    let suffixIndex = 0;
    while (mantissa >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
      mantissa /= 1000;
      suffixIndex += 1;
    }
    const sign = amount <= -0.005 ? MINUS_SIGN : "";
    const lastDigit = /\d(?=\D*$)/;
    return (
      sign + formatNumber(mantissa, 0).replace(lastDigit, `$&${COMPACT_SUFFIXES[suffixIndex]}`)
    );
  }

  return {
    currencySymbol: formatNumber(0, 2).replace(/0\D00/, "").trim(),
    isHidden: false,
    formatAmount,
    formatSignedAmount,
    formatCompactAmount,
  };
}

/** Returns a formatter that shows the same mask for every amount. */
export function maskAmountFormatter(formatter: AmountFormatter): AmountFormatter {
  const formatMask = (): string => HIDDEN_AMOUNT;
  return {
    currencySymbol: formatter.currencySymbol,
    isHidden: true,
    formatAmount: formatMask,
    formatSignedAmount: formatMask,
    formatCompactAmount: formatMask,
  };
}
