import { type ReactElement, useDeferredValue } from "react";

import { Heatmap } from "./components/Heatmap";
import { HistoryThreshold } from "./components/HistoryThreshold";
import { InsightList } from "./components/InsightList";
import {
  Header,
  LoadingState,
  Screen,
  SectionHeader,
  SegmentedControl,
} from "../../components/common";
import { MIN_PULSE_MONTH_COUNT } from "../../domain/insights/heatmap";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getSettings } from "../../store/selectors";
import { saveSettings } from "../../store/settingsActions";
import { useStore, useStoreState } from "../../store/StoreContext";
import { formatCount } from "../../utils/formatCount";
import { INSIGHT_MODE_LABELS } from "../../utils/labels";

export function PulseScreen(): ReactElement {
  const store = useStore();
  const monthCount = useStoreState((state) => state.lockedMonths.length);
  const { insightMode } = useStoreState(getSettings);
  // The charts render after the heatmap or the toggle has been painted.
  const renderedMode = useDeferredValue(insightMode, null);
  const { errorMessage, runAction } = useAsyncAction();
  const header = <Header title="Pulse" subtitle={`${formatCount(monthCount, "month")} locked`} />;

  if (monthCount < MIN_PULSE_MONTH_COUNT) {
    return (
      <Screen header={header}>
        <HistoryThreshold lockedMonthCount={monthCount} />
      </Screen>
    );
  }

  return (
    <Screen header={header} errorMessage={errorMessage}>
      <Heatmap />
      <SectionHeader title="Insights" />
      <SegmentedControl
        label="Insight mode"
        options={INSIGHT_MODE_LABELS}
        value={insightMode}
        onChange={(mode) => runAction(() => saveSettings(store, { insightMode: mode }))}
      />
      {renderedMode ? (
        <InsightList mode={renderedMode} />
      ) : (
        <LoadingState message="Drawing your charts…" />
      )}
    </Screen>
  );
}
