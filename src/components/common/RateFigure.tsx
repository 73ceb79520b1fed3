import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "./Text";
import { useFittedFontSize } from "./useFittedFontSize";
import { isNegativeRate } from "../../domain/monthFigures";
import { useNumberFormatter } from "../../formatting/FormatterProvider";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";
import { LINE_HEIGHT_TOLERANCE, TYPE_SCALE } from "../../theme/typography";
import { clamp } from "../../utils/clamp";

const PERCENT_SIGN_SCALE = 0.52;
const LINE_HEIGHT_RATIO = 1.2;
const MAX_SLIDE_OFFSET = 10;

interface RateFigureProps {
  /** Null shows a dash. */
  ratePct: Decimal | null;
  maxFontSize?: number;
  /** Width of the window that the figure cannot use. */
  insetWidth?: number;
  testID?: string;
}

/** The large rate on a hero card. A new value shows at once and slides in from the old one. */
export function RateFigure({
  ratePct,
  maxFontSize = TYPE_SCALE.display.fontSize,
  insetWidth = CARD_INSET_WIDTH,
  testID,
}: RateFigureProps): ReactElement {
  const { tw } = useTheme();
  const { formatPercent } = useNumberFormatter();
  const text = ratePct ? formatPercent(ratePct) : "—";
  const color = isNegativeRate(ratePct) ? "heroNegative" : "heroText";
  const fontSize = Math.min(maxFontSize, useFittedFontSize(text, "display", insetWidth));
  const lineHeight = Math.round(maxFontSize * LINE_HEIGHT_RATIO) - LINE_HEIGHT_TOLERANCE;

  const targetRate = ratePct?.toNumber() ?? 0;
  const animatedRate = useAnimatedNumber(targetRate);
  const slideStyle = useAnimatedStyle(() => {
    const offset = clamp(targetRate - animatedRate.get(), -MAX_SLIDE_OFFSET, MAX_SLIDE_OFFSET);
    return {
      opacity: 1 - Math.abs(offset) / (2 * MAX_SLIDE_OFFSET),
      transform: [{ translateY: offset }],
    };
  });

  return (
    <Animated.View style={[tw`max-w-full`, slideStyle]}>
      <Text
        testID={testID}
        variant="display"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize, lineHeight, letterSpacing: -fontSize / 30 }}
      >
        {text.replace("%", "")}
        {ratePct && (
          <Text
            variant="display"
            color={color}
            style={{
              fontSize: fontSize * PERCENT_SIGN_SCALE,
              lineHeight: undefined,
              letterSpacing: 0,
            }}
          >
            %
          </Text>
        )}
      </Text>
    </Animated.View>
  );
}
