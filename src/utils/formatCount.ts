/** Returns "1 month" or "1,200 months". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  const groupedCount = String(count).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${groupedCount} ${count === 1 ? singular : plural}`;
}
