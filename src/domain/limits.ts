const STANDARD_INCOME_LIMIT = 10_000_000;
export const HIGH_DENOMINATION_INCOME_LIMIT = 10_000_000_000;
export const NET_WORTH_LIMIT = 10_000_000_000_000;
export const MAX_TARGET_PCT = 90;
export const MAX_LABEL_LENGTH = 120;
export const MAX_ENTRY_COUNT = 5_000;

/** Currencies worth about 500 or more units to the US dollar. */
// prettier-ignore
const HIGH_DENOMINATION_CURRENCIES = new Set([
  "AOA", "ARS", "BIF", "CDF", "CLP", "COP", "CRC", "GNF", "IDR", "IQD", "IRR", "KHR", "KPW", "KRW",
  "KZT", "LAK", "LBP", "MGA", "MMK", "MNT", "MWK", "NGN", "PYG", "RWF", "SDG", "SOS", "SSP", "SYP",
  "TZS", "UGX", "UZS", "VND", "XAF", "XOF",
]);

/** Returns the largest income, which is also the largest spending entry, in `currency`. */
export function getIncomeLimit(currency: string): number {
  return HIGH_DENOMINATION_CURRENCIES.has(currency)
    ? HIGH_DENOMINATION_INCOME_LIMIT
    : STANDARD_INCOME_LIMIT;
}
