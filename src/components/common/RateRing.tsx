import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, G, Line } from "react-native-svg";

import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../theme/ThemeProvider";
import { clamp } from "../../utils/clamp";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Geometry in a 100 × 100 view box.
const CENTER = 50;
const RADIUS = 42;
const STROKE_WIDTH = 9;
const TICK_HALF_LENGTH = 6.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export interface RateRingProps {
  size: number;
  /** Clamped to 0–100. */
  ratePct: number;
  targetPct?: number;
  /** "standard" suits the screen background in both colour schemes. */
  variant?: "hero" | "standard";
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function RateRing({
  size,
  ratePct,
  targetPct,
  variant = "hero",
  children,
}: RateRingProps): ReactElement {
  const { palette, tw } = useTheme();
  const arcColor = variant === "hero" ? palette.heroAccent : palette.accent;
  const tickColor = variant === "hero" ? palette.heroText : palette.text;
  const fraction = useAnimatedNumber(clamp(ratePct, 0, 100) / 100);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    // A round cap would draw a dot at 0.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: "none",
  };

  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      <View aria-hidden style={tw`absolute inset-0`}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circleProps} stroke={tickColor} strokeOpacity={0.15} />
          <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <AnimatedCircle
              {...circleProps}
              animatedProps={arcProps}
              stroke={arcColor}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </G>
          {targetPct !== undefined && (
            <Line
              x1={CENTER}
              x2={CENTER}
              y1={CENTER - RADIUS - TICK_HALF_LENGTH}
              y2={CENTER - RADIUS + TICK_HALF_LENGTH}
              stroke={tickColor}
              strokeWidth={2.2}
              strokeLinecap="round"
              transform={`rotate(${targetPct * 3.6} ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
