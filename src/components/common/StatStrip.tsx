import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "./Figure";
import { Text } from "./Text";
import { useFittedFontSize } from "./useFittedFontSize";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";
import { TYPE_SCALE } from "../../theme/typography";

const LABEL_TO_VALUE_WIDTH_RATIO = 0.66;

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
  const allValues = stats
    .map(({ label, value }) => value.padEnd(label.length * LABEL_TO_VALUE_WIDTH_RATIO))
    .join(" ");
  const isStacked =
    useFittedFontSize(allValues, "value", CARD_INSET_WIDTH) < TYPE_SCALE.value.fontSize;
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
