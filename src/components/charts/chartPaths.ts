import { area, line } from "d3-shape";

import type { ChartSeries } from "./chartData";
import type { PlotScales } from "./chartLayout";

type Values = ChartSeries["values"];

const COORDINATE_DECIMAL_COUNT = 1;
const BAR_GROUP_SHARE = 0.72;
const MAX_BAR_WIDTH = 36;
const MAX_BAR_RADIUS = 3;
const MIN_BAR_HEIGHT = 1.5;

export function buildLinePath(values: Values, { positions, xScale, yScale }: PlotScales): string {
  const buildPath = line<number | null>()
    .digits(COORDINATE_DECIMAL_COUNT)
    .defined((value) => value !== null)
    .x((_, index) => xScale(positions[index]))
    .y((value) => yScale(value ?? 0));
  return buildPath(values) ?? "";
}

/** Fills between `values` and `lowerValues` or, without those, zero or the bottom of the plot. */
export function buildAreaPath(
  values: Values,
  { positions, xScale, yScale }: PlotScales,
  lowerValues?: readonly number[],
): string {
  const [minimum, maximum] = yScale.domain();
  const baseValue = minimum < 0 && maximum >= 0 ? 0 : minimum;
  const buildPath = area<number | null>()
    .digits(COORDINATE_DECIMAL_COUNT)
    .defined((value) => value !== null)
    .x((_, index) => xScale(positions[index]))
    .y0((_, index) => yScale(lowerValues?.[index] ?? baseValue))
    .y1((value) => yScale(value ?? 0));
  return buildPath(values) ?? "";
}

/** Returns all bars of a series as one path, so that 600 months cost one native view. */
export function buildBarPath(
  values: Values,
  { xScale, yScale }: PlotScales,
  groupIndex: number,
  groupSize: number,
): string {
  const barWidth = Math.min(MAX_BAR_WIDTH, ((xScale(1) - xScale(0)) * BAR_GROUP_SHARE) / groupSize);
  const zeroY = yScale(0);

  function buildBar(value: number | null, index: number): string {
    if (value === null || value === 0) return "";
    const left = xScale(index) + (groupIndex - groupSize / 2) * barWidth;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(yScale(value) - zeroY));
    const radius = Math.min(MAX_BAR_RADIUS, barWidth / 2, height);
    const direction = value < 0 ? 1 : -1;
    const cornerHeight = direction * radius;
    // Along the left side, around the two rounded corners of the free end, and back to zero.
    return (
      `M${left},${zeroY}v${direction * (height - radius)}q0,${cornerHeight} ${radius},${cornerHeight}` +
      `h${barWidth - 2 * radius}q${radius},0 ${radius},${-cornerHeight}V${zeroY}Z`
    );
  }

  return values.map(buildBar).join("");
}
