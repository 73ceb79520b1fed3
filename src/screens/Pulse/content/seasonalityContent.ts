import {
  createCalendarAxis,
  createRateAxis,
  createRateSeries,
  type InsightContent,
  type InsightInput,
} from "./insightContent";
import { findExtremeIndexes } from "../../../domain/insights/extremes";
import {
  calculateSeasonalRatesPct,
  calculateYearOverYear,
} from "../../../domain/insights/seasonality";
import { getRateColor } from "../../../theme/signColors";
import { formatMonthName, formatMonthRange } from "../../../utils/formatDate";

export function buildSeasonality(input: InsightInput): InsightContent {
  const { months, formatPercent } = input;
  const ratesPct = calculateSeasonalRatesPct(months);
  const { highestIndex, lowestIndex } = findExtremeIndexes(ratesPct);
  const isFlat = highestIndex === lowestIndex;
  const describeMonth = (index: number): string =>
    `${formatMonthName(index + 1)} (${formatPercent(ratesPct[index])})`;
  return {
    title: "Seasonality",
    headline: isFlat ? "Even all year" : `${formatMonthName(highestIndex + 1)} is strongest`,
    sentence: isFlat
      ? "Your rate is the same in every month of the year."
      : `Your rate peaks in ${describeMonth(highestIndex)} and dips in ${describeMonth(lowestIndex)}.`,
    chart: {
      ...createCalendarAxis(),
      ...createRateAxis(input),
      series: [
        createRateSeries(
          { label: "Rate over all years", kind: "bar", color: "violet" },
          ratesPct,
          input,
        ),
      ],
    },
  };
}

export function buildYearOverYear(input: InsightInput): InsightContent {
  const { months, formatPercent } = input;
  const { recentMonths, earlierMonths, recentRatePct, earlierRatePct } =
    calculateYearOverYear(months);
  return {
    title: "Year over year",
    headline: formatPercent(recentRatePct),
    headlineColor: getRateColor(recentRatePct),
    sentence: `Your rate in ${formatMonthRange(recentMonths)}, against ${formatPercent(earlierRatePct)} a year earlier.`,
    chart: {
      ...createCalendarAxis(recentMonths.map(({ month }) => month)),
      ...createRateAxis(input),
      isGrouped: true,
      series: [
        createRateSeries(
          { label: "A year earlier", kind: "bar", color: "muted" },
          earlierMonths.map(({ ratePct }) => ratePct),
          input,
        ),
        createRateSeries(
          { label: "Latest", kind: "bar", color: "accent" },
          recentMonths.map(({ ratePct }) => ratePct),
          input,
        ),
      ],
    },
  };
}
