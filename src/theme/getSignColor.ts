import type Decimal from "decimal.js";

import type { ColorName } from "./palettes";
import { getAmountSign } from "../domain/money";

/** Green above zero, red below, and the text colour when `amount` rounds to 0.00. */
export function getSignColor(amount: Decimal): ColorName {
  const sign = getAmountSign(amount);
  if (sign === 0) return "text";
  return sign > 0 ? "positive" : "negative";
}
