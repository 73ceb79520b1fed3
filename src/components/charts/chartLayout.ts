import { type ScaleLinear, scaleLinear } from "d3-scale";

import type { ChartData } from "./chartData";

export const AXIS_FONT_SIZE = 11;
const AXIS_CHARACTER_WIDTH = 7.4;
export const AXIS_GAP = 6;
export const X_AXIS_HEIGHT = 22;
/** Room for the end dot and for half of the top label. */
const PLOT_MARGIN = 8;
const Y_TICK_COUNT = 3;
/** Axis labels have three significant digits, so a narrower axis would repeat a label. */
const MIN_RELATIVE_SPAN = 0.1;

export type LinearScale = ScaleLinear<number, number>;

export interface PlotScales {
  readonly positions: readonly number[];
  readonly xScale: LinearScale;
  readonly yScale: LinearScale;
}

export interface ChartLayout extends PlotScales {
  readonly width: number;
  readonly plotLeft: number;
  readonly plotRight: number;
  readonly plotBottom: number;
  readonly yTicks: readonly { value: number; label: string }[];
}

export function estimateLabelWidth(label: string): number {
  return Math.ceil(label.length * AXIS_CHARACTER_WIDTH) + 4;
}

function calculateValueDomain(data: ChartData, includesZero: boolean): [number, number] {
  const values = data.series
    .flatMap((series) => series.values.concat(series.lowerValues ?? []))
    .filter((value) => value !== null);
  if (includesZero) values.push(0);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);

  const minimumSpan = Math.max(
    data.minimumSpan ?? 1,
    Math.max(-minimum, maximum) * MIN_RELATIVE_SPAN,
  );
  const padding = Math.max(0, minimumSpan - (maximum - minimum));
  // The padding never takes a non-negative series below zero.
  const lowerPadding = minimum >= 0 ? Math.min(minimum, padding / 2) : padding / 2;
  return [minimum - lowerPadding, maximum + padding - lowerPadding];
}

export function calculateChartLayout(data: ChartData, width: number, height: number): ChartLayout {
  const hasBars = data.series.some(({ kind }) => kind === "bar");
  const plotBottom = height - X_AXIS_HEIGHT;
  const valueDomain = calculateValueDomain(data, hasBars || data.includesZero === true);
  const yScale = scaleLinear(valueDomain, [plotBottom, PLOT_MARGIN]).nice(Y_TICK_COUNT);
  const yTicks = yScale
    .ticks(Y_TICK_COUNT)
    .map((value) => ({ value, label: data.formatAxisValue(value) }));

  const plotLeft = Math.max(...yTicks.map(({ label }) => estimateLabelWidth(label))) + AXIS_GAP;
  const plotRight = hasBars ? width : width - PLOT_MARGIN;
  const positions = data.positions ?? data.series[0].values.map((_, index) => index);
  const barMargin = hasBars ? 0.5 : 0;
  const xDomain = [positions[0] - barMargin, positions[positions.length - 1] + barMargin];
  const xScale = scaleLinear(xDomain, [plotLeft, plotRight]);

  return { width, plotLeft, plotRight, plotBottom, positions, xScale, yScale, yTicks };
}

export function findNearestIndex({ positions, xScale }: PlotScales, x: number): number {
  const distances = positions.map((position) => Math.abs(xScale(position) - x));
  return distances.lastIndexOf(Math.min(...distances));
}
