import { createMonthTicks } from "../../components/charts/axisTicks";
import type { ChartData } from "../../components/charts/chartData";
import { createSeries } from "../../components/charts/createSeries";
import { getSnapshotMonth, type NetWorthSnapshot } from "../../domain/netWorth";
import { countMonthsBetween } from "../../domain/yearMonth";
import type { AmountFormatter } from "../../utils/amountFormatter";
import { formatDay, formatShortMonth } from "../../utils/formatDate";

const MEAN_MONTH_MS = (365.25 / 12) * 24 * 60 * 60 * 1000;

/** Plots `snapshots` by date, which differs from id order if the clock was ever moved back. */
export function buildNetWorthChart(
  snapshots: readonly NetWorthSnapshot[],
  today: Date,
  { formatAmount, formatCompactAmount }: AmountFormatter,
): ChartData {
  const points = [...snapshots].sort(
    (first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
  );
  const firstMonth = getSnapshotMonth(points[0]);
  const monthCount =
    countMonthsBetween(firstMonth, getSnapshotMonth(points[points.length - 1])) + 1;
  const startTime = new Date(firstMonth.year, firstMonth.month - 1).getTime();
  const positions = points.map(
    ({ recordedAt }) => (Date.parse(recordedAt) - startTime) / MEAN_MONTH_MS,
  );

  return {
    series: [
      createSeries(
        { label: "Net worth", kind: "area", color: "accent" },
        points.map(({ amount }) => amount),
        formatAmount,
      ),
    ],
    positions,
    formatAxisValue: formatCompactAmount,
    formatPointTitle: (index) => formatDay(points[index].recordedAt, today),
    createXTicks(plotWidth) {
      const ticks = createMonthTicks(firstMonth, monthCount, plotWidth).filter(
        ({ position }) => position >= positions[0] && position <= positions[positions.length - 1],
      );
      return ticks.length > 0
        ? ticks
        : [{ position: positions[0], label: formatShortMonth(firstMonth) }];
    },
  };
}
