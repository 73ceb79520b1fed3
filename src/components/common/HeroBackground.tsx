import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { HERO_GRADIENTS } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const RING_RADII = [72, 108, 144];
/** Distance from the right and bottom edges to the centre of the rings. */
const RING_CENTER_OFFSET = 52;

export type HeroVariant = keyof typeof HERO_GRADIENTS;

/** Fills its parent, which must clip its overflow. */
export const HeroBackground = memo(function HeroBackground({
  variant,
}: {
  variant: HeroVariant;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <LinearGradient
        colors={HERO_GRADIENTS[variant]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={tw`absolute inset-0`}
      />
      {RING_RADII.map((radius) => {
        const offset = RING_CENTER_OFFSET - radius;
        const frame = { width: radius * 2, height: radius * 2, right: offset, bottom: offset };
        return (
          <View key={radius} style={[tw`absolute rounded-full border border-white/7`, frame]} />
        );
      })}
    </>
  );
});
