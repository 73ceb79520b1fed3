import type Decimal from "decimal.js";

import type { ChartSeries } from "./chartData";

export type SeriesStyle = Pick<ChartSeries, "label" | "kind" | "color">;

/** Plots `values` as numbers clamped to `minimum`; the tooltip formats the exact decimals. */
export function createSeries(
  style: SeriesStyle,
  values: readonly (Decimal | null)[],
  formatDecimal: (value: Decimal) => string,
  minimum: number = -Infinity,
): ChartSeries {
  return {
    ...style,
    values: values.map((value) => value && Math.max(minimum, value.toNumber())),
    formatValue(index) {
      const value = values[index];
      return value ? formatDecimal(value) : "";
    },
  };
}

/** A horizontal line at `value`. */
export function createConstantSeries(
  style: SeriesStyle,
  value: Decimal,
  pointCount: number,
  formatDecimal: (value: Decimal) => string,
): ChartSeries {
  return {
    ...style,
    values: Array<number>(pointCount).fill(value.toNumber()),
    formatValue: () => formatDecimal(value),
  };
}
