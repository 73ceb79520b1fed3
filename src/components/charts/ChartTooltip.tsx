import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { Text } from "../common";
import type { ChartData } from "./chartData";
import { ChartDot } from "./ChartDot";
import type { ChartLayout } from "./chartLayout";

const MAX_FONT_SCALE = 1.3;

interface ChartTooltipProps {
  data: ChartData;
  layout: ChartLayout;
  index: number;
}

export function ChartTooltip({ data, layout, index }: ChartTooltipProps): ReactElement {
  const { tw } = useTheme();
  const x = layout.xScale(layout.positions[index]);
  const seriesWithValue = data.series.filter(({ values }) => values[index] !== null);
  const mainLine = seriesWithValue.find(({ kind }) => kind === "area");
  return (
    <>
      <View style={[tw`absolute top-0 w-px bg-muted`, { left: x, height: layout.plotBottom }]} />
      {mainLine && (
        <ChartDot x={x} y={layout.yScale(mainLine.values[index] ?? 0)} color={mainLine.color} />
      )}
      <View
        style={tw.style(
          "absolute top-0 max-w-full rounded-xl border border-inputBorder bg-raised px-2.5 py-1.5",
          x > layout.width / 2 ? "left-0" : "right-0",
        )}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {data.formatPointTitle(index)}
        </Text>
        {seriesWithValue.map(({ label, color, formatValue }) => (
          <View key={label} style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`h-1.5 w-1.5 rounded-full bg-${color}`} />
            <Text
              style={tw`shrink`}
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}: {formatValue(index)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
