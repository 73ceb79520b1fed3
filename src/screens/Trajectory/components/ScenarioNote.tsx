import type { ReactElement } from "react";

import { Banner } from "../../../components/common";
import type { Scenario } from "../../../domain/scenario";
import { CHART_MONTH_COUNT } from "../buildTrajectoryChart";

function describeCrossing({ monthCount, monthlySaving }: Scenario): string {
  if (monthCount === null) {
    return monthlySaving.greaterThan(0)
      ? "Financial independence (FI) is over 50 years away in this plan."
      : "This plan saves nothing. Raise the savings rate to get a date.";
  }
  if (monthCount === 0) return "Your net worth already covers this plan's spending.";
  return monthCount > CHART_MONTH_COUNT
    ? "Financial independence (FI) lies beyond the 30 years in the chart."
    : "You reach financial independence (FI) where your plan crosses the FI number.";
}

/** It belongs below the levers, where its changing height cannot move the slider during a drag. */
export function ScenarioNote({ scenario }: { scenario: Scenario }): ReactElement {
  return <Banner variant="info" message={describeCrossing(scenario)} />;
}
