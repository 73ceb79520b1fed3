import type Decimal from "decimal.js";

/** Returns `amount` as the initial text of a field: no grouping, and no fraction when it is 0. */
export function formatAmountInput(amount: Decimal, decimalSeparator: string): string {
  return amount.toFixed(amount.isInteger() ? 0 : 2).replace(".", decimalSeparator);
}
