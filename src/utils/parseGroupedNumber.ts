import Decimal from "decimal.js";

export type DecimalSeparator = "." | ",";

const DIGITS = /^\d*$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([., ])(?:\d{2}\1)+\d{3}$/;

/**
 * Parses the output of `normalizeNumberText` with a known `decimalSeparator`. Returns null when
 * the grouping is malformed or any other character occurs.
 */
export function parseGroupedNumber(
  normalizedText: string,
  decimalSeparator: DecimalSeparator,
): Decimal | null {
  const isNegative = normalizedText.startsWith("-");
  const parts = normalizedText.slice(isNegative ? 1 : 0).split(decimalSeparator);
  const [integerPart, fractionPart = ""] = parts;
  const isIntegerPartValid =
    DIGITS.test(integerPart) ||
    WESTERN_GROUPING.test(integerPart) ||
    INDIAN_GROUPING.test(integerPart);
  if (parts.length > 2 || !isIntegerPartValid || !DIGITS.test(fractionPart)) return null;
  if (integerPart === "" && fractionPart === "") return null;

  const magnitude = new Decimal(`0${integerPart.replace(/\D/g, "")}.${fractionPart}0`);
  return isNegative && !magnitude.isZero() ? magnitude.negated() : magnitude;
}
