import type Decimal from "decimal.js";

import { normalizeNumberText } from "./normalizeNumberText";
import { type DecimalSeparator, parseGroupedNumber } from "./parseGroupedNumber";

/**
 * Parses a typed amount with at most two decimals, or returns null. `decimalSeparator` is the
 * device's; it decides only whether "4.000" is 4000 or has three decimals.
 */
export function parseAmount(text: string, decimalSeparator: string): Decimal | null {
  const normalizedText = normalizeNumberText(text);
  const separators = normalizedText.match(/[.,]/g) ?? [];
  const lastSeparator: DecimalSeparator = separators.at(-1) === "," ? "," : ".";

  const endsInFraction = /[.,]\d{0,2}$/.test(normalizedText);
  if (endsInFraction) return parseGroupedNumber(normalizedText, lastSeparator);

  const hasThreeDecimals = separators.length === 1 && lastSeparator === decimalSeparator;
  const hasMixedSeparators = separators.some((separator) => separator !== lastSeparator);
  if (hasThreeDecimals || hasMixedSeparators) return null;

  // Every separator is grouping, so the other character stands as the absent decimal separator.
  return parseGroupedNumber(normalizedText, lastSeparator === "." ? "," : ".");
}
