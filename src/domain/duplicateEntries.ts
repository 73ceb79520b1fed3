import type { EntryInput } from "./month";

function getMatchKey({ amount, label }: EntryInput): string {
  return `${amount.toFixed(2)} ${label?.toLowerCase() ?? ""}`;
}

/**
 * Returns the indexes of the `candidates` that have the amount and label of an existing entry.
 * Each existing entry matches one candidate, so a second identical purchase is not a duplicate.
 */
export function findDuplicateIndexes(
  candidates: readonly EntryInput[],
  existingEntries: readonly EntryInput[],
): Set<number> {
  const unmatchedCounts = new Map<string, number>();
  for (const key of existingEntries.map(getMatchKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  const duplicateIndexes = new Set<number>();
  candidates.map(getMatchKey).forEach((key, index) => {
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) return;
    unmatchedCounts.set(key, unmatchedCount - 1);
    duplicateIndexes.add(index);
  });
  return duplicateIndexes;
}
