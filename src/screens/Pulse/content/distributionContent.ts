import type { InsightContent, InsightInput } from "./insightContent";
import {
  calculateRateDistribution,
  RATE_BIN_WIDTH_PCT,
  type RateBin,
} from "../../../domain/insights/rateDistribution";

/** An axis of at least this extent has whole-number ticks. */
const MIN_COUNT_SPAN = 3;

function formatBin({ lowerBoundPct }: RateBin): string {
  return lowerBoundPct === null
    ? "Below 0%"
    : `${lowerBoundPct}–${lowerBoundPct + RATE_BIN_WIDTH_PCT}%`;
}

export function buildRateDistribution({ months }: InsightInput): InsightContent {
  const bins = calculateRateDistribution(months);
  const monthCounts = bins.map(({ monthCount }) => monthCount);
  const largestCount = Math.max(...monthCounts);
  const modeIndex = monthCounts.lastIndexOf(largestCount);
  const isTied = monthCounts.indexOf(largestCount) !== modeIndex;
  return {
    title: "Rate distribution",
    headline: formatBin(bins[modeIndex]),
    sentence: `${isTied ? "Tied as" : "This is"} your most common range, with ${largestCount} of ${months.length} months.`,
    chart: {
      minimumSpan: MIN_COUNT_SPAN,
      formatAxisValue: String,
      formatPointTitle: (index) => formatBin(bins[index]),
      createXTicks: () =>
        bins.map(({ lowerBoundPct }, position) => ({
          position,
          label: String(lowerBoundPct ?? "<0"),
        })),
      series: [
        {
          label: "Months at each rate",
          kind: "bar",
          color: "violet",
          values: monthCounts,
          formatValue: (index) => String(monthCounts[index]),
        },
      ],
    },
  };
}
