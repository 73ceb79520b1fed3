import { type ReactElement, useState } from "react";

import { NetWorthSheet } from "./NetWorthSheet";
import { Banner } from "../../components/common";
import { hasFiDatePassed, isSnapshotStale } from "../../domain/fiForecast";
import { getSnapshotMonth } from "../../domain/netWorth";
import { getLatestSnapshot } from "../../store/selectors";
import type { StoreState } from "../../store/state";
import { useStoreState } from "../../store/StoreContext";
import { formatMonth } from "../../utils/formatDate";

function getPromptMessage(state: StoreState): string | null {
  if (hasFiDatePassed(state.forecast, state.currentMonth)) {
    return "Your projected date has passed. Update your net worth to see where you stand.";
  }
  const snapshot = getLatestSnapshot(state);
  return isSnapshotStale(snapshot, state.today)
    ? `Your net worth is from ${formatMonth(getSnapshotMonth(snapshot))}. Update it to keep your date accurate.`
    : null;
}

export function NetWorthPrompt(): ReactElement {
  const message = useStoreState(getPromptMessage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {message !== null && (
        <Banner
          variant="info"
          message={message}
          action={{ label: "Update", onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && <NetWorthSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
