/** Returns the nearest-rank `percentile` (1 to 100) of non-empty, ascending `sortedValues`. */
export function getPercentile(sortedValues: ArrayLike<number>, percentile: number): number {
  return sortedValues[Math.ceil((percentile * sortedValues.length) / 100) - 1];
}
