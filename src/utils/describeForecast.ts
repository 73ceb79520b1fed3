import { formatMonth } from "./formatDate";
import type { FiForecast } from "../domain/fiForecast";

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
