import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../theme/ThemeProvider";

/** The accent glow behind the top of a screen. */
export function Glow(): ReactElement {
  const { colorScheme, palette, tw } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={tw`absolute inset-0`}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy={110} r={400} gradientUnits="userSpaceOnUse">
            <Stop
              offset={0}
              stopColor={palette.accent}
              stopOpacity={colorScheme === "dark" ? 0.2 : 0.1}
            />
            <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
