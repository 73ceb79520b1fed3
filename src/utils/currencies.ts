import { code as findCurrencyRecord, data as currencyRecords } from "currency-codes";

export interface Currency {
  readonly code: string;
  readonly name: string;
}

/** ISO 4217 codes of funds, metals and test units, in which nobody is paid. */
// prettier-ignore
const NON_CIRCULATING_CODES = new Set([
  "BOV", "CHE", "CHW", "CLF", "COU", "MXV", "USN", "UYI", "UYW", "XAG", "XAU", "XBA", "XBB", "XBC",
  "XBD", "XDR", "XPD", "XPT", "XSU", "XTS", "XUA", "XXX",
]);

export function isKnownCurrency(code: string): boolean {
  return findCurrencyRecord(code)?.code === code && !NON_CIRCULATING_CODES.has(code);
}

export function hasMinorUnit(code: string): boolean {
  return findCurrencyRecord(code)?.digits !== 0;
}

/**
 * Returns the currencies whose code, name or country contains `query`, in order of code, except
 * that an exact code match comes first and `pinnedCode` next.
 */
export function searchCurrencies(query: string, pinnedCode: string): Currency[] {
  const searchText = query.trim().toUpperCase();
  const getRank = ({ code }: Currency): number => [pinnedCode, searchText].lastIndexOf(code);
  return currencyRecords
    .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
    .filter(({ code, currency, countries }) =>
      [code, currency, ...countries].some((text) => text.toUpperCase().includes(searchText)),
    )
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort(
      (first, second) => getRank(second) - getRank(first) || (first.code < second.code ? -1 : 1),
    );
}
