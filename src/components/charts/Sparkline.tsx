import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { SeriesShape } from "./SeriesShape";
import type { ColorName } from "../../theme/palettes";

const END_DOT_MARGIN = 5;

interface SparklineProps {
  values: readonly number[];
  width: number;
  height: number;
  color?: ColorName;
}

/** A decorative trend line without axes. */
export function Sparkline({
  values,
  width,
  height,
  color = "accent",
}: SparklineProps): ReactElement {
  const scales = {
    positions: values.map((_, index) => index),
    xScale: scaleLinear([0, values.length - 1], [1, width - END_DOT_MARGIN]),
    yScale: scaleLinear(
      [Math.min(...values), Math.max(...values)],
      [height - END_DOT_MARGIN, END_DOT_MARGIN],
    ),
  };
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <SeriesShape series={{ kind: "area", color, values }} scales={scales} />
      </Svg>
    </View>
  );
}
