import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Figure } from "./Figure";
import { Text } from "./Text";
import { useFittedFontSize } from "./useFittedFontSize";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";
import { TYPE_SCALE } from "../../theme/typography";

export interface Stat {
  readonly label: string;
  readonly value: string;
  readonly color?: ColorName;
}

interface StatStripProps {
  stats: readonly Stat[];
  variant?: "standard" | "hero";
}

/** Labelled figures side by side, or one on each line when they do not fit. */
export function StatStrip({ stats, variant = "standard" }: StatStripProps): ReactElement {
  const { tw } = useTheme();
  const fontSize = TYPE_SCALE.value.fontSize * useWindowDimensions().fontScale;
  const allValues = stats.map(({ value }) => value).join(" ");
  const isStacked = useFittedFontSize(allValues, fontSize, CARD_INSET_WIDTH) < fontSize;
  const isHero = variant === "hero";

  return (
    <View style={isStacked ? tw`gap-1.5` : tw`flex-row flex-wrap justify-between gap-2`}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={
            isStacked
              ? tw`flex-row flex-wrap items-center justify-between gap-x-3`
              : tw.style("max-w-full", index > 0 && index === stats.length - 1 && "items-end")
          }
        >
          <Text variant="caption" color={isHero ? "heroMuted" : "muted"}>
            {label}
          </Text>
          <Figure color={color ?? (isHero ? "heroText" : "text")}>{value}</Figure>
        </View>
      ))}
    </View>
  );
}
