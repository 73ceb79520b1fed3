import { formatCount } from "./formatCount";
import { formatMonth, formatShortMonth } from "./formatDate";
import type { FiForecast } from "../domain/fiForecast";
import { addMonths, countMonthsBetween, type YearMonth } from "../domain/yearMonth";

export interface ForecastDescription {
  readonly headline: string;
  /** Why there is no date; null when `headline` is a date. */
  readonly explanation: string | null;
}

export function describeForecast(forecast: FiForecast): ForecastDescription {
  switch (forecast.status) {
    case "noHistory":
      return { headline: "—", explanation: "Close a month to see when work becomes optional." };
    case "noSpending":
      return {
        headline: "Add spending to see your FI date",
        explanation: "The date depends on what your life costs.",
      };
    case "reached":
      return { headline: "Reached", explanation: "Your net worth covers your yearly spending." };
    case "notReachable":
      return {
        headline: "Not reachable at current rate",
        explanation:
          forecast.reason === "noSaving"
            ? "Your spending is at or above your income."
            : "At this pace it is over 50 years away.",
      };
    case "projected":
      return { headline: formatMonth(forecast.fiMonth), explanation: null };
  }
}

/** Returns what a lock did to the FI date, or null when there is nothing to compare. */
export function describeForecastChange(before: FiForecast, after: FiForecast): string | null {
  if (before.status === "notReachable" && after.status === "projected") return "Within reach";
  if (before.status === "projected" && after.status === "notReachable") return "Out of reach";
  if (before.status !== "projected" || after.status !== "projected") return null;
  const monthDelta = countMonthsBetween(before.fiMonth, after.fiMonth);
  if (monthDelta === 0) return "Same date";
  return `${formatCount(Math.abs(monthDelta), "month")} ${monthDelta < 0 ? "sooner" : "later"}`;
}

/** Returns "Mar 2039", "Reached" for 0, or "Not reachable" for null. */
export function formatCrossingMonth(
  startMonth: YearMonth,
  monthCount: number | null,
  formatYearMonth: (yearMonth: YearMonth) => string = formatShortMonth,
): string {
  if (monthCount === null) return "Not reachable";
  return monthCount === 0 ? "Reached" : formatYearMonth(addMonths(startMonth, monthCount));
}
