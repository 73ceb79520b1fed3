import { codes as listCurrencyCodes } from "currency-codes";

/** Header key to rank; the lowest rank is the best match. */
export type HeaderRanks = ReadonlyMap<string, number>;

const MAX_HEADER_LENGTH = 80;
const IGNORED_WORDS = new Set([
  "monthly",
  "my",
  ...listCurrencyCodes().map((code) => code.toLowerCase()),
]);

/** Returns "netincome" for "Net_Income (USD)": no case, spacing, punctuation or currency. */
export function getHeaderKey(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/%|percent(?:age)?/g, "pct")
    .split(/[^a-z\d\u00C0-\u1FFF\u3040-\uD7FF]/)
    .filter((word) => !IGNORED_WORDS.has(word))
    .join("");
}

/** Each of `tiers` is a comma-separated list of equally good headers, best tier first. */
export function rankHeaders(...tiers: string[]): HeaderRanks {
  return new Map(
    tiers.flatMap((tier, rank) => tier.split(",").map((header) => [getHeaderKey(header), rank])),
  );
}

/** Returns the indexes of the `headerKeys` that share the best rank. Several mean ambiguity. */
export function findBestColumns(headerKeys: readonly string[], ranks: HeaderRanks): number[] {
  const bestRank = headerKeys.reduce(
    (best, key) => Math.min(best, ranks.get(key) ?? Infinity),
    Infinity,
  );
  return headerKeys.flatMap((key, index) => (ranks.get(key) === bestRank ? [index] : []));
}
