import type { ReactElement } from "react";

import { Dialog } from "../../../components/common";
import type { NetWorthSnapshot } from "../../../domain/netWorth";
import { useUnmaskedAmountFormatter } from "../../../formatting/FormatterProvider";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { removeSnapshot } from "../../../store/netWorthActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatDay } from "../../../utils/formatDate";

interface DeleteSnapshotDialogProps {
  snapshot: NetWorthSnapshot;
  onClose(): void;
}

export function DeleteSnapshotDialog({
  snapshot,
  onClose,
}: DeleteSnapshotDialogProps): ReactElement {
  const store = useStore();
  const today = useStoreState((state) => state.today);
  const { formatAmount } = useUnmaskedAmountFormatter();
  const { errorMessage, runAction } = useAsyncAction();
  return (
    <Dialog
      icon="trash-outline"
      iconColor="negative"
      title="Delete this net worth?"
      message={`${formatAmount(snapshot.amount)} from ${formatDay(snapshot.recordedAt, today)} is removed from your history.`}
      confirmButton={{
        variant: "destructive",
        label: "Delete",
        onPress: () => runAction(() => removeSnapshot(store, snapshot.id).then(onClose)),
      }}
      errorMessage={errorMessage}
      onCancel={onClose}
    />
  );
}
