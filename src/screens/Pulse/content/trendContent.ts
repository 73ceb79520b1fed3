import {
  createRateAxis,
  createRateSeries,
  createTimeAxis,
  type InsightContent,
  type InsightInput,
  MIN_CHART_RATE_PCT,
} from "./insightContent";
import { createMovingAverageSeries } from "./movingAverageSeries";
import type { ChartData, ChartSeries } from "../../../components/charts/chartData";
import {
  createConstantSeries,
  createSeries,
  type SeriesStyle,
} from "../../../components/charts/createSeries";
import {
  calculateTargetSpending,
  calculateFlexFundChange,
  calculateMeanOf,
  countMonthsOnTarget,
} from "../../../domain/insights/trends";
import { getAmountSign } from "../../../domain/money";
import type { LockedMonth } from "../../../domain/month";
import { calculateOverallRatePct, getFlexFund } from "../../../domain/monthFigures";
import { getRateColor, getSignColor } from "../../../theme/signColors";
import { formatMonthName } from "../../../utils/formatDate";

export interface TrendInput extends InsightInput {
  /** The months in the selected range. */
  readonly months: readonly LockedMonth[];
  /** Every locked month. */
  readonly history: readonly LockedMonth[];
  readonly hasMovingAverage: boolean;
}

function buildAmountChart(
  {
    months,
    history,
    hasMovingAverage,
    formatAmount,
    formatSignedAmount,
    formatCompactAmount,
  }: TrendInput,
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
  if (hasMovingAverage) {
    series.push(
      createMovingAverageSeries({
        history,
        monthCount: months.length,
        getValue: (month) => month[field].toNumber(),
        formatAverage: (window) => formatValue(calculateMeanOf(window, field)),
      }),
    );
  }
  if (referenceSeries) series.push(referenceSeries);
  return { ...createTimeAxis(months), series, formatAxisValue: formatCompactAmount };
}

/** The income-weighted mean of rates equals total saving over total income. */
function createRateAverageSeries({ months, history, formatPercent }: TrendInput): ChartSeries {
  return createMovingAverageSeries({
    history,
    monthCount: months.length,
    minimum: MIN_CHART_RATE_PCT,
    getValue: ({ ratePct }) => ratePct.toNumber(),
    getWeight: ({ income }) => income.toNumber(),
    formatAverage: (window) => formatPercent(calculateOverallRatePct(window)),
  });
}

export function buildRateTrend(input: TrendInput): InsightContent {
  const { months, formatPercent } = input;
  const overallRatePct = calculateOverallRatePct(months);
  const series = [
    createRateSeries(
      { label: "Rate", kind: "area", color: "accent" },
      months.map(({ ratePct }) => ratePct),
      input,
    ),
    ...(input.hasMovingAverage ? [createRateAverageSeries(input)] : []),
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
  const meanSeries = createConstantSeries(
    { label: "Average", kind: "dotted", color: "amber" },
    meanIncome,
    months.length,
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
    months.map(calculateTargetSpending),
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
