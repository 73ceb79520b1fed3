import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useTheme } from "../../theme/ThemeProvider";
import { Text } from "../common";
import type { SeriesStyle } from "./createSeries";
import { FILL_OPACITIES, STROKE_STYLES } from "./SeriesShape";

const SWATCH_SIZE = 14;

const LegendItem = memo(function LegendItem({ label, kind, color }: SeriesStyle): ReactElement {
  const { palette, tw } = useTheme();
  return (
    <View style={tw`max-w-full flex-row items-center gap-1.5`}>
      {kind === "bar" || kind === "band" ? (
        <View
          style={[
            tw`h-2.5 w-2.5 rounded-sm bg-${color}`,
            { opacity: Math.max(0.4, FILL_OPACITIES[kind]) },
          ]}
        />
      ) : (
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
          <Line
            x2={SWATCH_SIZE}
            y1="50%"
            y2="50%"
            stroke={palette[color]}
            {...STROKE_STYLES[kind]}
          />
        </Svg>
      )}
      <Text variant="caption" color="muted" style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
});

export function ChartLegend({ series }: { series: readonly SeriesStyle[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-3.5 gap-y-1`}>
      {series.map(({ label, kind, color }) => (
        <LegendItem key={label} label={label} kind={kind} color={color} />
      ))}
    </View>
  );
}
