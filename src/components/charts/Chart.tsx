import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { ChartAxes } from "./ChartAxes";
import type { ChartData } from "./chartData";
import { calculateChartLayout, type ChartLayout } from "./chartLayout";
import { ChartLegend } from "./ChartLegend";
import { ChartPlot } from "./ChartPlot";
import { ChartScrubber } from "./ChartScrubber";
import { useCardContentWidth } from "../../hooks/useCardContentWidth";
import { useTheme } from "../../theme/ThemeProvider";

interface ChartProps {
  data: ChartData;
  /** One sentence for screen readers. */
  summary: string;
  height?: number;
  renderAnnotations?(layout: ChartLayout): ReactNode;
}

/** Fills the width of a `Card`. */
export function Chart({
  data,
  summary,
  height = 156,
  renderAnnotations,
}: ChartProps): ReactElement {
  const { tw } = useTheme();
  const width = useCardContentWidth();
  const layout = calculateChartLayout(data, width, height);
  return (
    <View style={tw`gap-2`}>
      <View accessible role="img" aria-label={summary} style={{ width, height }}>
        <ChartAxes layout={layout} xTicks={data.createXTicks(layout.plotRight - layout.plotLeft)} />
        {/* A new number of points replays the reveal and clears the selected index. */}
        <Fragment key={layout.positions.length}>
          <ChartPlot data={data} layout={layout} />
          {renderAnnotations?.(layout)}
          <ChartScrubber data={data} layout={layout} />
        </Fragment>
      </View>
      <ChartLegend
        series={data.series.filter(({ values }) => values.some((value) => value !== null))}
      />
    </View>
  );
}
