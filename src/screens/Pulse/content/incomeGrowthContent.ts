import { type InsightContent, type InsightInput } from "./insightContent";
import { createCategoryTicks } from "../../../components/charts/axisTicks";
import { createSeries } from "../../../components/charts/createSeries";
import { calculateIncomeGrowth } from "../../../domain/insights/incomeGrowth";
import { getAmountSign } from "../../../domain/money";
import { getSignColor } from "../../../theme/signColors";
import {
  formatMonthRange,
  formatShortMonth,
  formatShortMonthName,
} from "../../../utils/formatDate";

const MAX_DISPLAYED_GROWTH_PCT = 999;
const COMPARISONS = { [-1]: "lower than", 0: "about the same as", 1: "higher than" };

export function buildIncomeGrowth({
  months,
  formatAmount,
  formatCompactAmount,
  formatPercent,
}: InsightInput): InsightContent {
  const { earlierMonths, recentMonths, growthPct } = calculateIncomeGrowth(months);
  const roundedPct = growthPct.toDecimalPlaces(1);
  const sign = getAmountSign(roundedPct);
  const pairLabels = recentMonths.map(({ month }, index) =>
    [...new Set([earlierMonths[index].month, month])].map(formatShortMonthName).join(" · "),
  );
  return {
    title: "Income growth",
    headline: roundedPct.greaterThan(MAX_DISPLAYED_GROWTH_PCT)
      ? `over ${MAX_DISPLAYED_GROWTH_PCT}%`
      : `${sign > 0 ? "+" : ""}${formatPercent(roundedPct)}`,
    headlineColor: getSignColor(roundedPct),
    sentence: `Income in ${formatMonthRange(recentMonths)} was ${COMPARISONS[sign]} in ${formatMonthRange(earlierMonths)}.`,
    chart: {
      createXTicks: (plotWidth) => createCategoryTicks(pairLabels, plotWidth),
      formatPointTitle: (index) =>
        `${formatShortMonth(earlierMonths[index])} and ${formatShortMonth(recentMonths[index])}`,
      formatAxisValue: formatCompactAmount,
      isGrouped: true,
      series: [
        createSeries(
          { label: "Earlier", kind: "bar", color: "muted" },
          earlierMonths.map(({ income }) => income),
          formatAmount,
        ),
        createSeries(
          { label: "Recent", kind: "bar", color: "blue" },
          recentMonths.map(({ income }) => income),
          formatAmount,
        ),
      ],
    },
  };
}
