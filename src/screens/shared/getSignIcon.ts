import type Decimal from "decimal.js";

import type { IconName } from "../../components/common";
import { getAmountSign } from "../../domain/money";

export function getSignIcon(amount: Decimal): IconName {
  const sign = getAmountSign(amount);
  if (sign === 0) return "checkmark";
  return sign > 0 ? "arrow-up" : "arrow-down";
}
