import type { ReactElement } from "react";

import type { Backup } from "../../../backup/backupFormat";
import { Dialog } from "../../../components/common";
import { restoreBackup } from "../../../store/backupActions";
import type { StoreState } from "../../../store/state";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { describeMonths } from "../../../utils/describeMonths";
import { DataLossWarning } from "../../shared/DataLossWarning";
import { useFinishingAction } from "../../shared/useFinishingAction";

interface RestoreDialogProps {
  backup: Backup;
  onClose(): void;
}

/** Returns null before onboarding, when there is nothing to lose. */
function describeLoss({ settings, lockedMonths, draft }: StoreState): string | null {
  if (!settings) return null;
  const months = describeMonths(lockedMonths, draft);
  return `This erases the settings and net worth history on this phone${months && `, with ${months}`}.`;
}

export function RestoreDialog({ backup, onClose }: RestoreDialogProps): ReactElement {
  const store = useStore();
  const lossMessage = useStoreState(describeLoss);
  const { isPending, errorMessage, runAction } = useFinishingAction();
  const replacesData = lossMessage !== null;
  return (
    <Dialog
      icon="arrow-undo-outline"
      iconColor={replacesData ? "amber" : "accent"}
      title={replacesData ? "Replace your data?" : "Restore this backup?"}
      message={
        replacesData
          ? "The backup takes the place of what is here now. Pro stays as it is."
          : "If you bought Pro, restore it afterwards in Settings."
      }
      confirmButton={{
        variant: replacesData ? "destructive" : "primary",
        label: replacesData ? "Replace" : "Restore",
        isBusy: isPending,
        onPress: () => runAction(() => restoreBackup(store, backup).then(onClose)),
      }}
      errorMessage={errorMessage}
      onCancel={onClose}
    >
      {replacesData && (
        <DataLossWarning message={lossMessage} isDisabled={isPending} onLeave={onClose} />
      )}
    </Dialog>
  );
}
