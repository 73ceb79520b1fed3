import Decimal from "decimal.js";

export type DecimalSeparator = "." | ",";

const NUMBER_PARTS: Record<DecimalSeparator, RegExp> = {
  ".": /^(-?)([\d, ]*)(?:\.(\d*))?$/,
  ",": /^(-?)([\d. ]*)(?:,(\d*))?$/,
};
const GROUP_SEPARATOR = /\D/g;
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
  const match = NUMBER_PARTS[decimalSeparator].exec(normalizedText);
  if (match === null) return null;
  const isNegative = match[1] === "-";
  const integerPart = match[2];
  const fractionPart = match[3] ?? "";
  if (integerPart === "" && fractionPart === "") return null;

  const integerDigits = integerPart.replace(GROUP_SEPARATOR, "");
  const isIntegerPartValid =
    integerDigits === integerPart ||
    WESTERN_GROUPING.test(integerPart) ||
    INDIAN_GROUPING.test(integerPart);
  if (!isIntegerPartValid) return null;

  const magnitude = new Decimal(`${integerDigits}.${fractionPart}`);
  return isNegative && !magnitude.isZero() ? magnitude.negated() : magnitude;
}
