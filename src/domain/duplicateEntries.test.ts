import { findDuplicateIndexes } from "./duplicateEntries";
import { buildEntry } from "../../test/support/builders";

it("matches amount and label, ignoring case", () => {
  const candidates = [buildEntry(5, "Tea"), buildEntry(6, "Coffee"), buildEntry(5, "COFFEE")];

  expect(findDuplicateIndexes(candidates, [buildEntry(5, "Coffee")])).toEqual(new Set([2]));
});

it("matches each existing entry once", () => {
  const entry = buildEntry(5, "Coffee");

  expect(findDuplicateIndexes([entry, entry], [entry])).toEqual(new Set([0]));
});
