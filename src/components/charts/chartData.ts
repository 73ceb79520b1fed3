import type { ColorName } from "../../theme/palettes";

export type SeriesKind = "area" | "line" | "dashed" | "dotted" | "bar" | "band";

export interface ChartSeries {
  readonly label: string;
  readonly kind: SeriesKind;
  readonly color: ColorName;
  /** One value for each point of the chart; null where the series has none. */
  readonly values: readonly (number | null)[];
  /** The lower edge of a "band", whose upper edge is `values`. */
  readonly lowerValues?: readonly number[];
  /** Returns the exact value at `index`, for the tooltip. */
  formatValue(index: number): string;
}

export interface AxisTick {
  /** In the unit of `ChartData.positions`. */
  readonly position: number;
  readonly label: string;
}

export interface ChartData {
  /** The first is the main series. All have the same number of values. */
  readonly series: readonly ChartSeries[];
  /** Ascending x value of each point. It defaults to the index, which bars require. */
  readonly positions?: readonly number[];
  /** Whether the y axis starts at zero. Bars always do. */
  readonly includesZero?: boolean;
  /** Whether bar series stand side by side. Otherwise each index has a value in only one of them. */
  readonly isGrouped?: boolean;
  /** Smallest extent of the y axis, which keeps its ticks distinct once formatted. */
  readonly minimumSpan?: number;
  formatAxisValue(value: number): string;
  formatPointTitle(index: number): string;
  createXTicks(plotWidth: number): AxisTick[];
}
