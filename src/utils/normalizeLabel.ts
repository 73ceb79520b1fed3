/** Returns `text` trimmed and on one line, or null when it is blank. SQLite truncates at U+0000. */
export function normalizeLabel(text: string): string | null {
  const label = text.replace(/[\s\0]+/g, " ").trim();
  return label === "" ? null : label;
}
