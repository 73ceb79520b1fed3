import { MIN_SEASONALITY_MONTH_COUNT } from "../../src/domain/insights/seasonality";
import { INSIGHT_BUILDERS } from "../../src/screens/Pulse/content/insightBuilders";
import {
  buildSeasonality,
  buildYearOverYear,
} from "../../src/screens/Pulse/content/seasonalityContent";
import { createAmountFormatter } from "../../src/utils/amountFormatter";
import { createNumberFormatter } from "../../src/utils/numberFormatter";

const FORMATTERS = { ...createAmountFormatter("USD", "en-US"), ...createNumberFormatter(".") };

/** Returns the content of every card that a Pro user sees in expert mode. */
export function buildAllInsights(months, rangeMonthCount = Infinity) {
  const input = { ...FORMATTERS, months };
  const trendInput = {
    ...FORMATTERS,
    months: months.slice(-rangeMonthCount),
    history: months,
    hasMovingAverage: true,
  };
  const { trends, summaries } = INSIGHT_BUILDERS.expert;
  const seasonal =
    months.length >= MIN_SEASONALITY_MONTH_COUNT ? [buildSeasonality, buildYearOverYear] : [];
  return [
    ...trends.map((build) => build(trendInput)),
    ...[...summaries, ...seasonal].map((build) => build(input)),
  ];
}
