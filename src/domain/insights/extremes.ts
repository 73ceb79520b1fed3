import type Decimal from "decimal.js";

export interface ExtremeIndexes {
  readonly highestIndex: number;
  readonly lowestIndex: number;
}

/** Ties go to the later index, so the two are equal exactly when all `values` are. */
export function findExtremeIndexes(values: readonly Decimal[]): ExtremeIndexes {
  let highestIndex = 0;
  let lowestIndex = 0;
  values.forEach((value, index) => {
    if (value.greaterThanOrEqualTo(values[highestIndex])) highestIndex = index;
    if (value.lessThanOrEqualTo(values[lowestIndex])) lowestIndex = index;
  });
  return { highestIndex, lowestIndex };
}
