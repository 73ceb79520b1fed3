import type { ChartSeries } from "../../../components/charts/chartData";
import { getMovingWindow, MOVING_AVERAGE_MONTH_COUNT } from "../../../domain/insights/trends";
import type { LockedMonth } from "../../../domain/month";

interface MovingAverageOptions {
  /** Every locked month, because a window reaches before the selected range. */
  readonly history: readonly LockedMonth[];
  /** Number of months in the selected range, which ends `history`. */
  readonly monthCount: number;
  readonly minimum?: number;
  getValue(month: LockedMonth): number;
  getWeight?(month: LockedMonth): number;
  /** Returns the exact average for the tooltip. */
  formatAverage(window: readonly LockedMonth[]): string;
}

/** Draws the line in plain numbers: decimal division for every point would take over a frame. */
export function createMovingAverageSeries({
  history,
  monthCount,
  minimum = -Infinity,
  getValue,
  getWeight,
  formatAverage,
}: MovingAverageOptions): ChartSeries {
  const months = history.slice(-(monthCount + MOVING_AVERAGE_MONTH_COUNT - 1));
  const points = months.map((month) => ({
    value: getValue(month),
    weight: getWeight?.(month) ?? 1,
  }));
  const averages = points.map((_, index) => {
    const window = getMovingWindow(points, index);
    const weightedSum = window.reduce((sum, { value, weight }) => sum + value * weight, 0);
    return Math.max(minimum, weightedSum / window.reduce((sum, { weight }) => sum + weight, 0));
  });
  const offset = months.length - monthCount;
  return {
    label: "3-month average",
    kind: "dashed",
    color: "violet",
    values: averages.slice(offset),
    formatValue: (index) => formatAverage(getMovingWindow(months, offset + index)),
  };
}
