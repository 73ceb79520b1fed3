import type Decimal from "decimal.js";

import { ZERO } from "../domain/money";
import { normalizeNumberText } from "../utils/normalizeNumberText";
import { type DecimalSeparator, parseGroupedNumber } from "../utils/parseGroupedNumber";

export type Direction = "debit" | "credit";

/** The value under each decimal separator; null where the text is malformed under it. */
export type AmountCandidates = Readonly<Record<DecimalSeparator, Decimal | null>>;

const MAX_AMOUNT_LENGTH = 64;
const NO_CANDIDATES: AmountCandidates = { ".": null, ",": null };
/** Matches every cell that has a marker, parentheses or a trailing sign. */
const ACCOUNTING_NOTATION = /[r(]|\d\D*[-+\u2212\u2013]/i;
/** No letter may be adjacent, because "IDR" and "CRC" are currencies. */
const DIRECTION_MARKER = /^(?:cr|dr)(?![a-z])|([^a-z])(?:cr|dr)\.?$/i;
const PARENTHESES = /^([^\d()]*)\(([^\d()]*\d[^()]*)\)([^\d()]*)$/;
const TRAILING_SIGN = /^([^-+]+)([-+])$/;
const ACCOUNTING_ZERO = /^(?:--?|\u2014)$/;
/** "12,-" and "12.-" are whole amounts, not negative ones. */
const DASH_FRACTION = /(\d)[.,]--?$/;
const SEPARATOR = /[.,]/;
/** A last separator that cannot be grouping, because it is not followed by exactly 3 digits. */
const FRACTION = /([.,])(?:\d{0,2}|\d{4,})$/;
const NON_NUMERIC_TEXT = /[^-+\d\s.,()'\u2013\u2014\u2019\u2212]+/;

/** Returns the direction that a leading or trailing "CR" or "DR" states, or null. */
export function findDirectionMarker(cell: string): Direction | null {
  const marker = DIRECTION_MARKER.exec(cell)?.[0];
  if (marker === undefined) return null;
  return /cr/i.test(marker) ? "credit" : "debit";
}

/** Returns the currency symbol or code of a well-formed amount `cell`, or "" when it has none. */
export function getCurrencySign(cell: string): string {
  return NON_NUMERIC_TEXT.exec(cell.replace(DIRECTION_MARKER, "$1"))?.[0] ?? "";
}

function normalizeAmountText(cell: string): string {
  if (!ACCOUNTING_NOTATION.test(cell)) return normalizeNumberText(cell);

  const unmarkedText = cell.replace(DIRECTION_MARKER, "$1");
  if (PARENTHESES.test(unmarkedText)) {
    return `-${normalizeNumberText(unmarkedText.replace(PARENTHESES, "$1$2$3"))}`;
  }
  const text = normalizeNumberText(unmarkedText).replace(DASH_FRACTION, "$1");
  const match = TRAILING_SIGN.exec(text);
  return match ? normalizeNumberText(`${match[2]}${match[1]}`) : text;
}

/** Parses an unrounded amount. A "CR" or "DR" marker is accepted and does not affect the sign. */
export function parseCsvAmount(cell: string): AmountCandidates {
  if (cell === "" || cell.length > MAX_AMOUNT_LENGTH) return NO_CANDIDATES;
  const text = normalizeAmountText(cell);
  const decimalSeparator = FRACTION.exec(text)?.[1];
  if (decimalSeparator === ".") return { ".": parseGroupedNumber(text, "."), ",": null };
  if (decimalSeparator === ",") return { ".": null, ",": parseGroupedNumber(text, ",") };
  if (ACCOUNTING_ZERO.test(text)) return { ".": ZERO, ",": ZERO };

  const value = parseGroupedNumber(text, ".");
  return { ".": value, ",": SEPARATOR.test(text) ? parseGroupedNumber(text, ",") : value };
}

export function isAmount(cell: string): boolean {
  const candidates = parseCsvAmount(cell);
  return candidates["."] !== null || candidates[","] !== null;
}
