import { createMonthTicks } from "../../components/charts/axisTicks";
import type { ChartData, ChartSeries } from "../../components/charts/chartData";
import { createConstantSeries, createSeries } from "../../components/charts/createSeries";
import { calculateHistoricalBand } from "../../domain/historicalBand";
import { hasHistoricalRange } from "../../domain/historicalRange";
import { type Scenario, TRAJECTORY_YEAR_COUNT } from "../../domain/scenario";
import { addMonths, MONTHS_PER_YEAR, type YearMonth } from "../../domain/yearMonth";
import type { AmountFormatter } from "../../utils/amountFormatter";
import { formatMonth } from "../../utils/formatDate";

export const CHART_MONTH_COUNT = TRAJECTORY_YEAR_COUNT * MONTHS_PER_YEAR;

/** One point a year, as the band has. On a phone that is a point every nine pixels. */
const MONTH_INDEXES = Array.from(
  { length: TRAJECTORY_YEAR_COUNT + 1 },
  (_, yearIndex) => yearIndex * MONTHS_PER_YEAR,
);

function createBandSeries(
  scenario: Scenario,
  { formatCompactAmount }: AmountFormatter,
): ChartSeries {
  const { p10Balances, p90Balances } = calculateHistoricalBand(scenario);
  return {
    label: "Past markets",
    kind: "band",
    color: "blue",
    values: p90Balances,
    lowerValues: p10Balances,
    formatValue: (index) =>
      `${formatCompactAmount(p10Balances[index])} to ${formatCompactAmount(p90Balances[index])}`,
  };
}

export function buildTrajectoryChart(
  scenario: Scenario,
  baseline: Scenario,
  startMonth: YearMonth,
  formatter: AmountFormatter,
): ChartData {
  const { formatAmount, formatCompactAmount } = formatter;
  const series = [
    createSeries(
      { label: "This plan", kind: "area", color: "accent" },
      scenario.projection.yearlyBalances.slice(0, MONTH_INDEXES.length),
      formatAmount,
    ),
    createSeries(
      { label: "Today's pace", kind: "dashed", color: "muted" },
      baseline.projection.yearlyBalances.slice(0, MONTH_INDEXES.length),
      formatAmount,
    ),
    createConstantSeries(
      { label: "FI number", kind: "line", color: "amber" },
      scenario.fiNumber,
      MONTH_INDEXES.length,
      formatAmount,
    ),
  ];
  if (hasHistoricalRange(scenario)) series.push(createBandSeries(scenario, formatter));
  return {
    series,
    positions: MONTH_INDEXES,
    includesZero: true,
    formatAxisValue: formatCompactAmount,
    formatPointTitle: (index) => formatMonth(addMonths(startMonth, MONTH_INDEXES[index])),
    createXTicks: (plotWidth) => createMonthTicks(startMonth, CHART_MONTH_COUNT + 1, plotWidth),
  };
}
