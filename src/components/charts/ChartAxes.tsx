import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import type { AxisTick } from "./chartData";
import { ChartLabel, LABEL_HEIGHT } from "./ChartLabel";
import { AXIS_GAP, type ChartLayout, X_AXIS_HEIGHT } from "./chartLayout";
import { useTheme } from "../../theme/ThemeProvider";

interface ChartAxesProps {
  layout: ChartLayout;
  xTicks: readonly AxisTick[];
}

export function ChartAxes({ layout, xTicks }: ChartAxesProps): ReactElement {
  const { tw } = useTheme();
  const { plotLeft, plotBottom, xScale, yScale, yTicks } = layout;
  return (
    <>
      {yTicks.map(({ value, label }, index) => (
        <Fragment key={index}>
          <View
            style={[
              tw.style("absolute right-0 h-px", value === 0 ? "bg-muted/50" : "bg-border"),
              { left: plotLeft, top: yScale(value) },
            ]}
          />
          <ChartLabel
            anchor="right"
            label={label}
            x={plotLeft - AXIS_GAP}
            centerY={yScale(value)}
          />
        </Fragment>
      ))}
      {xTicks.map(({ position, label }) => (
        <ChartLabel
          key={position}
          label={label}
          x={xScale(position)}
          centerY={plotBottom + X_AXIS_HEIGHT - LABEL_HEIGHT / 2}
        />
      ))}
    </>
  );
}
