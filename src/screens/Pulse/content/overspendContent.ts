import { createCalendarAxis, type InsightContent, type InsightInput } from "./insightContent";
import { createSeries } from "../../../components/charts/createSeries";
import { calculateOverspend, type WorstCalendarMonth } from "../../../domain/insights/overspend";
import { getAmountSign } from "../../../domain/money";
import type { AmountFormatter } from "../../../utils/amountFormatter";
import { formatMonthName } from "../../../utils/formatDate";

function describeWorstMonth(
  worst: WorstCalendarMonth | null,
  { formatAmount }: AmountFormatter,
): string {
  if (!worst) return "No month of the year is behind target on average.";
  const shortfall = formatAmount(worst.meanFlexDelta.abs());
  const frequency = worst.isRecurring
    ? `and it is recurring: you fell short in ${worst.behindYearCount} different years`
    : "but you have fallen short in it only once";
  return `${formatMonthName(worst.month)} averages ${shortfall} behind target, ${frequency}.`;
}

export function buildWorstOverspend(input: InsightInput): InsightContent {
  const { meanFlexDeltas, worst } = calculateOverspend(input.months);
  const aheadMeans = meanFlexDeltas.map((mean) => (mean && getAmountSign(mean) >= 0 ? mean : null));
  const behindMeans = meanFlexDeltas.map((mean, index) => (aheadMeans[index] ? null : mean));
  return {
    title: "Worst overspend month",
    headline: worst ? formatMonthName(worst.month) : "None",
    sentence: describeWorstMonth(worst, input),
    chart: {
      ...createCalendarAxis(),
      formatAxisValue: input.formatCompactAmount,
      series: [
        createSeries(
          { label: "Ahead on average", kind: "bar", color: "accent" },
          aheadMeans,
          input.formatSignedAmount,
        ),
        createSeries(
          { label: "Behind on average", kind: "bar", color: "negative" },
          behindMeans,
          input.formatSignedAmount,
        ),
      ],
    },
  };
}
