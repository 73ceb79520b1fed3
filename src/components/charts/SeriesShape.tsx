import { type ReactElement, useId } from "react";
import { Circle, Defs, LinearGradient, Path, type PathProps, Stop } from "react-native-svg";

import type { ChartSeries } from "./chartData";
import type { PlotScales } from "./chartLayout";
import { buildAreaPath, buildBarPath, buildLinePath } from "./chartPaths";
import { useTheme } from "../../theme/ThemeProvider";

export const STROKE_STYLES = {
  area: { strokeWidth: 2.4, strokeLinecap: "round" },
  line: { strokeWidth: 1.4 },
  dashed: { strokeWidth: 1.8, strokeDasharray: [5, 4] },
  dotted: { strokeWidth: 1.6, strokeDasharray: [2, 3] },
} satisfies Record<string, PathProps>;

export const FILL_OPACITIES = { bar: 0.85, band: 0.2 };

interface SeriesShapeProps {
  series: Omit<ChartSeries, "label" | "formatValue">;
  scales: PlotScales;
  /** Position of a bar series among those that stand side by side. */
  groupIndex?: number;
  groupSize?: number;
}

export function SeriesShape({
  series,
  scales,
  groupIndex = 0,
  groupSize = 1,
}: SeriesShapeProps): ReactElement {
  const { palette } = useTheme();
  const gradientId = useId();
  const { kind, values } = series;
  const color = palette[series.color];

  if (kind === "bar" || kind === "band") {
    const path =
      kind === "bar"
        ? buildBarPath(values, scales, groupIndex, groupSize)
        : buildAreaPath(values, scales, series.lowerValues);
    return <Path d={path} fill={color} fillOpacity={FILL_OPACITIES[kind]} />;
  }

  const stroke = (
    <Path
      testID={`chart-${kind}`}
      d={buildLinePath(values, scales)}
      fill="none"
      stroke={color}
      strokeLinejoin="round"
      {...STROKE_STYLES[kind]}
    />
  );
  if (kind !== "area") return stroke;

  const lastIndex = values.length - 1;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(values, scales)} fill={`url(#${gradientId})`} />
      {stroke}
      <Circle
        cx={scales.xScale(scales.positions[lastIndex])}
        cy={scales.yScale(values[lastIndex] ?? 0)}
        r={4.5}
        fill={color}
        stroke={palette.surface}
        strokeWidth={2}
      />
    </>
  );
}
