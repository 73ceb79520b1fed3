import Decimal from "decimal.js";

export const ZERO = new Decimal(0);

export type Sign = -1 | 0 | 1;

/** Rounds to 2 decimal places, ties away from zero. */
export function roundAmount(amount: Decimal): Decimal {
  return amount.decimalPlaces() <= 2 ? amount : amount.toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}

/** Returns the sign of `amount` as displayed: 0 when it rounds to 0.00. */
export function getAmountSign(amount: Decimal): Sign {
  const rounded = roundAmount(amount);
  if (rounded.isZero()) return 0;
  return rounded.isNegative() ? -1 : 1;
}

export function sumAmounts(amounts: readonly Decimal[]): Decimal {
  return amounts.reduce((total, amount) => total.plus(amount), ZERO);
}

/** `amounts` must not be empty. */
export function calculateMean(amounts: readonly Decimal[]): Decimal {
  return sumAmounts(amounts).dividedBy(amounts.length);
}

/** `amounts` must not be empty. */
export function calculateMedian(amounts: readonly Decimal[]): Decimal {
  const sorted = [...amounts].sort((first, second) => first.comparedTo(second));
  const middleIndex = (sorted.length - 1) / 2;
  return calculateMean([sorted[Math.floor(middleIndex)], sorted[Math.ceil(middleIndex)]]);
}
