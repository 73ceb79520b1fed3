import { useWindowDimensions } from "react-native";

import { CARD_INSET_WIDTH, MAX_CONTENT_WIDTH } from "../theme/layout";

/** Returns the width inside a `Card`. It is derived, not measured, so a chart draws in one pass. */
export function useCardContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - CARD_INSET_WIDTH;
}
