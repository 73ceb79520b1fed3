import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { RateRing, Text } from "../../components/common";
import { useNumberFormatter } from "../../formatting/FormatterProvider";

export const TARGET_RING_SIZE = 100;
const COMPACT_RING_SIZE = 74;
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** The text inside the ring cannot grow past this scale without touching it. */
const MAX_FONT_SCALE = 1.2;

interface TargetRingProps {
  ratePct: Decimal;
  targetPct: Decimal;
}

export function TargetRing({ ratePct, targetPct }: TargetRingProps): ReactElement {
  const { formatPercent } = useNumberFormatter();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <RateRing
      size={isCompact ? COMPACT_RING_SIZE : TARGET_RING_SIZE}
      ratePct={ratePct.toNumber()}
      targetPct={targetPct.toNumber()}
    >
      <Text variant="caption" color="heroMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Target
      </Text>
      <Text variant="value" color="heroText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatPercent(targetPct)}
      </Text>
    </RateRing>
  );
}
