import type Decimal from "decimal.js";

import type { ColorName } from "./palettes";
import { getAmountSign, type Sign } from "../domain/money";
import { isNegativeRate } from "../domain/monthFigures";

const SIGN_COLORS: Record<Sign, ColorName> = { [-1]: "negative", 0: "text", 1: "positive" };
const HERO_SIGN_COLORS: Record<Sign, ColorName> = {
  [-1]: "heroNegative",
  0: "heroText",
  1: "heroAccent",
};

/** Green above zero, red below, and the text colour when `amount` rounds to 0.00. */
export function getSignColor(amount: Decimal): ColorName {
  return SIGN_COLORS[getAmountSign(amount)];
}

export function getHeroSignColor(amount: Decimal): ColorName {
  return HERO_SIGN_COLORS[getAmountSign(amount)];
}

export function getRateColor(ratePct: Decimal): ColorName {
  return isNegativeRate(ratePct) ? "negative" : "text";
}
