import {
  createRateAxis,
  createRateSeries,
  createTimeAxis,
  type InsightContent,
  type InsightInput,
} from "./insightContent";
import type { ChartData, ChartSeries } from "../../../components/charts/chartData";
import { createSeries, type SeriesStyle } from "../../../components/charts/createSeries";
import {
  calculateBudget,
  calculateFlexFundChange,
  calculateMeanOf,
  countMonthsOnTarget,
} from "../../../domain/insights/trends";
import { getAmountSign } from "../../../domain/money";
import type { LockedMonth } from "../../../domain/month";
import { calculateOverallRatePct, getFlexFund } from "../../../domain/monthFigures";
import { getRateColor, getSignColor } from "../../../theme/signColors";
import { formatMonthName } from "../../../utils/formatDate";

const AVERAGE_STYLE: SeriesStyle = { label: "3-month average", kind: "dashed", color: "violet" };

export interface TrendInput extends InsightInput {
  /** The months in the selected range. */
  readonly months: readonly LockedMonth[];
  /** The moving-average window of each of `months`, or null in beginner mode. */
  readonly windows: readonly LockedMonth[][] | null;
}

function buildAmountChart(
  { months, windows, formatAmount, formatSignedAmount, formatCompactAmount }: TrendInput,
  field: "income" | "spent" | "flexFund",
  style: SeriesStyle,
  referenceSeries?: ChartSeries,
): ChartData {
  const formatValue = field === "flexFund" ? formatSignedAmount : formatAmount;
  const series = [
    createSeries(
      style,
      months.map((month) => month[field]),
      formatValue,
    ),
  ];
  if (windows) {
    series.push(
      createSeries(
        AVERAGE_STYLE,
        windows.map((window) => calculateMeanOf(window, field)),
        formatValue,
      ),
    );
  }
  if (referenceSeries) series.push(referenceSeries);
  return { ...createTimeAxis(months), series, formatAxisValue: formatCompactAmount };
}

export function buildRateTrend(input: TrendInput): InsightContent {
  const { months, windows, formatPercent } = input;
  const overallRatePct = calculateOverallRatePct(months);
  const series = [
    createRateSeries(
      { label: "Rate", kind: "area", color: "accent" },
      months.map(({ ratePct }) => ratePct),
      input,
    ),
    ...(windows
      ? [createRateSeries(AVERAGE_STYLE, windows.map(calculateOverallRatePct), input)]
      : []),
    createRateSeries(
      { label: "Target", kind: "dotted", color: "amber" },
      months.map(({ targetPct }) => targetPct),
      input,
    ),
  ];
  return {
    title: "Savings-rate trend",
    headline: formatPercent(overallRatePct),
    headlineColor: getRateColor(overallRatePct),
    sentence: `You met your target in ${countMonthsOnTarget(months)} of the last ${months.length} months.`,
    chart: { ...createTimeAxis(months), ...createRateAxis(input), series },
  };
}

export function buildIncomeTrajectory(input: TrendInput): InsightContent {
  const { months, formatAmount } = input;
  const meanIncome = calculateMeanOf(months, "income");
  const lastMonth = months[months.length - 1];
  const difference = lastMonth.income.minus(meanIncome);
  const gap = formatAmount(difference.abs());
  const comparison = { [-1]: `was ${gap} below`, 0: "matched", 1: `was ${gap} above` };
  const meanSeries = createSeries(
    { label: "Mean", kind: "dotted", color: "amber" },
    months.map(() => meanIncome),
    formatAmount,
  );
  return {
    title: "Income trajectory",
    headline: formatAmount(meanIncome),
    sentence: `${formatMonthName(lastMonth.month)} ${comparison[getAmountSign(difference)]} your average for these ${months.length} months.`,
    chart: buildAmountChart(
      input,
      "income",
      { label: "Income", kind: "area", color: "blue" },
      meanSeries,
    ),
  };
}

export function buildSpendingPattern(input: TrendInput): InsightContent {
  const { months, formatAmount } = input;
  const meanFlexDelta = calculateMeanOf(months, "flexDelta");
  const gap = formatAmount(meanFlexDelta.abs());
  const comparison = { [-1]: `is ${gap} over`, 0: "matches", 1: `is ${gap} under` };
  const budgetSeries = createSeries(
    { label: "Budget", kind: "dotted", color: "amber" },
    months.map(calculateBudget),
    formatAmount,
  );
  return {
    title: "Spending pattern",
    headline: formatAmount(calculateMeanOf(months, "spent")),
    sentence: `Your average month ${comparison[getAmountSign(meanFlexDelta)]} the budget your target allows.`,
    chart: buildAmountChart(
      input,
      "spent",
      { label: "Spent", kind: "bar", color: "blue" },
      budgetSeries,
    ),
  };
}

export function buildFlexFundGrowth(input: TrendInput): InsightContent {
  const { months, formatAmount, formatSignedAmount } = input;
  const flexFund = getFlexFund(months);
  const change = calculateFlexFundChange(months);
  const gap = formatAmount(change.abs());
  const movement = { [-1]: `fell by ${gap}`, 0: "ended where it began", 1: `rose by ${gap}` };
  const color = getAmountSign(flexFund) < 0 ? "negative" : "accent";
  return {
    title: "Flex Fund growth",
    headline: formatSignedAmount(flexFund),
    headlineColor: getSignColor(flexFund),
    sentence: `Over the last ${months.length} months, your running total against target ${movement[getAmountSign(change)]}.`,
    chart: {
      ...buildAmountChart(input, "flexFund", { label: "Balance", kind: "area", color }),
      includesZero: true,
    },
  };
}
