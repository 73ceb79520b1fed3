import {
  createRateAxis,
  createRateSeries,
  createTimeAxis,
  type InsightContent,
  type InsightInput,
} from "./insightContent";
import type { ChartSeries } from "../../../components/charts/chartData";
import { findExtremeIndexes } from "../../../domain/insights/extremes";
import type { ColorName } from "../../../theme/palettes";
import { formatMonth } from "../../../utils/formatDate";

export function buildBestAndWorst(input: InsightInput): InsightContent {
  const { months, formatPercent } = input;
  const ratesPct = months.map(({ ratePct }) => ratePct);
  const { highestIndex, lowestIndex } = findExtremeIndexes(ratesPct);
  const best = months[highestIndex];
  const worst = months[lowestIndex];
  const title = "Best and worst month";
  const axes = { ...createTimeAxis(months), ...createRateAxis(input) };

  function createBars(
    label: string,
    color: ColorName,
    includesIndex: (index: number) => boolean,
  ): ChartSeries {
    const values = ratesPct.map((ratePct, index) => (includesIndex(index) ? ratePct : null));
    return createRateSeries({ label, color, kind: "bar" }, values, input);
  }

  if (best === worst) {
    return {
      title,
      headline: formatPercent(best.ratePct),
      sentence: "Every month so far has had the same rate.",
      chart: { ...axes, series: [createBars("Rate", "accent", () => true)] },
      linkedMonths: [{ caption: "Latest month", month: best }],
    };
  }

  const series = [
    createBars(
      "Other months",
      "inputBorder",
      (index) => index !== highestIndex && index !== lowestIndex,
    ),
    createBars("Best", "accent", (index) => index === highestIndex),
    createBars("Worst", "negative", (index) => index === lowestIndex),
  ];
  return {
    title,
    headline: `${formatPercent(best.ratePct)} and ${formatPercent(worst.ratePct)}`,
    sentence: `Your rate was highest in ${formatMonth(best)} and lowest in ${formatMonth(worst)}.`,
    chart: { ...axes, series },
    linkedMonths: [
      { caption: "Best month", month: best },
      { caption: "Worst month", month: worst },
    ],
  };
}
