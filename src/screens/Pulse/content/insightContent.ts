import type Decimal from "decimal.js";

import { createCategoryTicks, createMonthTicks } from "../../../components/charts/axisTicks";
import type { ChartData, ChartSeries } from "../../../components/charts/chartData";
import { createSeries, type SeriesStyle } from "../../../components/charts/createSeries";
import type { LockedMonth } from "../../../domain/month";
import { CALENDAR_MONTHS, type YearMonth } from "../../../domain/yearMonth";
import type { ColorName } from "../../../theme/palettes";
import type { AmountFormatter } from "../../../utils/amountFormatter";
import { formatMonth, formatMonthName, formatShortMonthName } from "../../../utils/formatDate";
import type { NumberFormatter } from "../../../utils/numberFormatter";

export const MIN_CHART_RATE_PCT = -100;
const MIN_RATE_SPAN_PCT = 10;

export interface InsightInput extends AmountFormatter, NumberFormatter {
  /** Every locked month; at least three. */
  readonly months: readonly LockedMonth[];
}

/** What one insight card shows. */
export interface InsightContent {
  readonly title: string;
  readonly headline: string;
  readonly headlineColor?: ColorName;
  readonly sentence: string;
  readonly chart: ChartData;
  /** Months to list beneath the chart, each opening Month Detail. */
  readonly linkedMonths?: readonly { caption: string; month: LockedMonth }[];
}

type XAxis = Pick<ChartData, "formatPointTitle" | "createXTicks">;
type YAxis = Pick<ChartData, "formatAxisValue" | "minimumSpan">;

export function createTimeAxis(months: readonly YearMonth[]): XAxis {
  return {
    formatPointTitle: (index) => formatMonth(months[index]),
    createXTicks: (plotWidth) => createMonthTicks(months[0], months.length, plotWidth),
  };
}

/** `calendarMonths` are month numbers from 1 to 12. */
export function createCalendarAxis(calendarMonths: readonly number[] = CALENDAR_MONTHS): XAxis {
  return {
    formatPointTitle: (index) => formatMonthName(calendarMonths[index]),
    createXTicks: (plotWidth) =>
      createCategoryTicks(calendarMonths.map(formatShortMonthName), plotWidth),
  };
}

export function createRateAxis({ formatPercent }: NumberFormatter): YAxis {
  return { formatAxisValue: formatPercent, minimumSpan: MIN_RATE_SPAN_PCT };
}

export function createRateSeries(
  style: SeriesStyle,
  ratesPct: readonly (Decimal | null)[],
  { formatPercent }: NumberFormatter,
): ChartSeries {
  return createSeries(style, ratesPct, formatPercent, MIN_CHART_RATE_PCT);
}
