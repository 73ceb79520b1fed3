import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { HERO_GRADIENTS } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const RING_RADII = [72, 108, 144];
/** Distance from the right and bottom edges to the centre of the rings. */
const RING_CENTER_OFFSET = 52;

interface HeroCardProps extends ViewProps {
  variant?: keyof typeof HERO_GRADIENTS;
}

export function HeroCard({
  variant = "standard",
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`overflow-hidden rounded-hero p-4`, style]} {...viewProps}>
      <LinearGradient
        colors={HERO_GRADIENTS[variant]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={tw`absolute inset-0`}
      />
      {RING_RADII.map((radius) => (
        <View
          key={radius}
          style={tw.style("absolute rounded-full border border-white/7", {
            width: radius * 2,
            height: radius * 2,
            right: RING_CENTER_OFFSET - radius,
            bottom: RING_CENTER_OFFSET - radius,
          })}
        />
      ))}
      <View style={tw`absolute inset-0 rounded-hero border border-heroAccent/22`} />
      {children}
    </View>
  );
}
