import type Decimal from "decimal.js";

import { getAmountSign, type Sign, sumAmounts } from "../domain/money";

/** Returns the sign of most non-zero `values`, or the sign of their sum on a tie. */
export function findMajoritySign(values: readonly (Decimal | null)[]): Sign {
  const amounts = values.filter((value): value is Decimal => value !== null && !value.isZero());
  const negativeCount = amounts.filter((amount) => amount.isNegative()).length;
  const positiveCount = amounts.length - negativeCount;
  if (negativeCount === positiveCount) return getAmountSign(sumAmounts(amounts));
  return negativeCount > positiveCount ? -1 : 1;
}

/** Negates a column that is written as negative, so that only its exceptions are negative. */
export function orientAmounts(values: readonly (Decimal | null)[]): readonly (Decimal | null)[] {
  return findMajoritySign(values) < 0 ? values.map((value) => value?.negated() ?? null) : values;
}
