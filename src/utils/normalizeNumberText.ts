import { codes as listCurrencyCodes } from "currency-codes";

const NORMALIZED_NUMBER = /^-?[\d.,]+$/;
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
/** Full-width, Arabic-Indic and Eastern Arabic-Indic digits. The low 4 bits are the value. */
const NON_ASCII_DIGIT = /[\uFF10-\uFF19\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARK = /[\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069]/g;
const MINUS_SIGN = /[\u2212\u2013\uFF0D]/g;
const POINT = /[\uFF0E\u066B]/g;
const COMMA = /\uFF0C/g;
const SPACE_OR_APOSTROPHE = /[\s'\u2019\u02BC\u066C]/g;

// Letter symbols are listed, because any other letter can be a multiplier, as in "5k" or "2M€".
// prettier-ignore
const LETTER_SYMBOLS = [
  "kr", "Kr", "zł", "Kč", "Ft", "lei", "Fr", "Rp", "Rs", "RM", "R", "S/", "TL", "Ksh", "đ", "лв",
  "руб", "грн", "円", "元", "원",
];
const SYMBOL_PREFIX = "(?:US|AU|CA|NZ|HK|MX|NT|SG|CN|JP|A|C|S|R|E)?";
const SYMBOL = "[$£¤¥\u058F\u060B\u09F3\u0E3F\u17DB\u20A0-\u20C1\uFDFC\uFF04\uFFE1\uFFE5\uFFE6]";
const CURRENCY_SIGN = [
  `${SYMBOL_PREFIX}${SYMBOL}(?: ?(?:US|CA|AU|GB))?`,
  ...listCurrencyCodes(),
  `(?:${LETTER_SYMBOLS.join("|")})`,
].join("|");
/** These end in an abbreviation point that is not a decimal separator: "Rs.50" is 50. */
const ABBREVIATED_SIGN = "(?:kr|Kr|Fr|Rp|Rs|лв|руб|грн)\\.";
const LEADING_CURRENCY = new RegExp(`^([-+]?) *(?:${ABBREVIATED_SIGN}|${CURRENCY_SIGN}) *`);
/** The lookahead avoids trying every sign at each digit. */
const TRAILING_CURRENCY = new RegExp(`(?![-\\d.,])(?:${ABBREVIATED_SIGN}|${CURRENCY_SIGN})$`);

function convertToAscii(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text;
  return text
    .replace(DIRECTION_MARK, "")
    .replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(MINUS_SIGN, "-")
    .replace(POINT, ".")
    .replace(COMMA, ",");
}

/**
 * Rewrites a number as people type or paste it into ASCII: digits, a leading "-", "." and ",",
 * and " " for each grouping space or apostrophe. A currency sign at either end is removed.
 * Any other character is kept, so that the caller's grammar refuses it.
 */
export function normalizeNumberText(text: string): string {
  if (NORMALIZED_NUMBER.test(text)) return text;
  return convertToAscii(text)
    .replace(SPACE_OR_APOSTROPHE, " ")
    .trim()
    .replace(LEADING_CURRENCY, "$1")
    .replace(TRAILING_CURRENCY, "")
    .replace(/^([-+]) +/, "$1")
    .replace(/^\+(?=[\d.,])/, "")
    .trim();
}
