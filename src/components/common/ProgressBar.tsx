import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../theme/ThemeProvider";
import { clamp } from "../../utils/clamp";

const VARIANTS = {
  standard: { track: "bg-raised", fill: "bg-accent" },
  hero: { track: "bg-white/16", fill: "bg-heroAccent" },
};

interface ProgressBarProps {
  /** Clamped to 0–100. */
  valuePct: number;
  /** Position of a tick, such as the target. */
  markerPct?: number;
  variant?: keyof typeof VARIANTS;
}

/** Decorative: the text beside it states the value. */
export const ProgressBar = memo(function ProgressBar({
  valuePct,
  markerPct,
  variant = "standard",
}: ProgressBarProps): ReactElement {
  const { tw } = useTheme();
  const { track, fill } = VARIANTS[variant];
  const filledPct = useAnimatedNumber(clamp(valuePct, 0, 100));
  // A transform animates without a layout pass on each frame, which a width would need.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${filledPct.get() - 100}%` }],
  }));
  return (
    <View aria-hidden style={tw`justify-center`}>
      <View style={tw`h-2 overflow-hidden rounded-full ${track}`}>
        <Animated.View style={[tw`h-2 rounded-full ${fill}`, fillStyle]} />
      </View>
      {markerPct !== undefined && (
        <View
          style={[tw`absolute h-4 w-0.5 rounded-full bg-heroText`, { left: `${markerPct}%` }]}
        />
      )}
    </View>
  );
});
