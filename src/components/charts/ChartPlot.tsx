import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import type { ChartData, SeriesKind } from "./chartData";
import { type ChartLayout, X_AXIS_HEIGHT } from "./chartLayout";
import { SeriesShape } from "./SeriesShape";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../theme/ThemeProvider";

const ENTRY_OFFSET = 10;
const PAINT_ORDER: readonly SeriesKind[] = ["band", "bar", "line", "dotted", "dashed", "area"];

interface ChartPlotProps {
  data: ChartData;
  layout: ChartLayout;
}

/** The series of a chart, which rise and fade in on mount. */
export function ChartPlot({ data, layout }: ChartPlotProps): ReactElement {
  const { tw } = useTheme();
  const progress = useAnimatedNumber(1, 0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));
  const groupedBars = data.isGrouped ? data.series.filter(({ kind }) => kind === "bar") : [];
  const orderedSeries = PAINT_ORDER.flatMap((kind) =>
    data.series.filter((series) => series.kind === kind),
  );
  return (
    <Animated.View style={[tw`absolute left-0 top-0`, revealStyle]}>
      <Svg width={layout.width} height={layout.plotBottom + X_AXIS_HEIGHT}>
        {orderedSeries.map((series) => (
          <SeriesShape
            key={series.label}
            series={series}
            scales={layout}
            groupIndex={Math.max(0, groupedBars.indexOf(series))}
            groupSize={Math.max(1, groupedBars.length)}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
