import { normalizeLabel } from "../utils/normalizeLabel";

/** Returns `text` on one line in at most `maxLength` code points, or null when it is blank. */
export function truncateText(text: string, maxLength: number): string | null {
  const line = normalizeLabel(text);
  if (line === null || line.length <= maxLength) return line;

  // A code point has at most 2 code units, so this prefix decides whether `line` is too long.
  const codePoints = Array.from(line.slice(0, 2 * maxLength + 1));
  if (codePoints.length <= maxLength) return line;
  return `${codePoints.slice(0, maxLength - 1).join("")}…`;
}
