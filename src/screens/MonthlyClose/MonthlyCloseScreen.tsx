import { type ReactElement, useCallback } from "react";
import { useShallow } from "zustand/react/shallow";

import { DraftEditor } from "./components/DraftEditor";
import { EmptyState, Header, LoadingState, Screen } from "../../components/common";
import { isMonthAfter } from "../../domain/yearMonth";
import { getErrorMessage } from "../../hooks/useAsyncAction";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import type { RouteProps } from "../../navigation/routes";
import { openDraft } from "../../store/draftActions";
import { getOpenMonth } from "../../store/selectors";
import { useStore, useStoreState } from "../../store/StoreContext";
import { formatMonth } from "../../utils/formatDate";

export function MonthlyCloseScreen({ navigation }: RouteProps<"MonthlyClose">): ReactElement {
  const store = useStore();
  const draftId = useStoreState((state) => state.draft?.id);
  const openMonth = useStoreState(useShallow(getOpenMonth));
  const isCaughtUp = useStoreState((state) => isMonthAfter(openMonth, state.currentMonth));
  const draftCreation = useAsyncValue(
    useCallback(async () => {
      if (!isCaughtUp) await openDraft(store);
    }, [store, isCaughtUp]),
  );

  function renderStatus(): ReactElement {
    if (isCaughtUp) {
      return (
        <EmptyState
          icon="checkmark-done"
          title="You're all caught up"
          message={`Your next month opens on 1 ${formatMonth(openMonth)}.`}
          action={{ label: "Back to Cockpit", onPress: navigation.popToTop }}
        />
      );
    }
    switch (draftCreation.status) {
      case "loading":
        return <LoadingState message={`Opening ${formatMonth(openMonth)}…`} />;
      case "failed":
        return (
          <EmptyState
            icon="alert-circle-outline"
            iconColor="negative"
            title={getErrorMessage(draftCreation.error)}
            message={`${formatMonth(openMonth)} could not be started. Check that your phone has free storage.`}
            action={{ label: "Retry", onPress: draftCreation.retry }}
          />
        );
      case "loaded":
        // Visible only while the screen slides away after a lock.
        return (
          <EmptyState
            icon="lock-closed"
            title="Month locked"
            message="Your figures are up to date."
          />
        );
    }
  }

  if (draftId !== undefined) return <DraftEditor key={draftId} />;
  return <Screen header={<Header title="Monthly Close" />}>{renderStatus()}</Screen>;
}
