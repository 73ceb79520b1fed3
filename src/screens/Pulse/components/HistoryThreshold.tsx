import type { ReactElement } from "react";

import { MonthCountProgress } from "./MonthCountProgress";
import { EmptyState } from "../../../components/common";
import { MIN_PULSE_MONTH_COUNT } from "../../../domain/insights/heatmap";
import { useStackNavigation } from "../../../navigation/routes";

export function HistoryThreshold({ lockedMonthCount }: { lockedMonthCount: number }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="pulse-outline"
      iconColor="violet"
      title="Patterns take a few months"
      message={`Lock ${MIN_PULSE_MONTH_COUNT - lockedMonthCount} more month(s) to see your history.`}
      action={{ label: "Go to Monthly Close", onPress: () => navigation.navigate("MonthlyClose") }}
    >
      <MonthCountProgress monthCount={lockedMonthCount} requiredCount={MIN_PULSE_MONTH_COUNT} />
    </EmptyState>
  );
}
