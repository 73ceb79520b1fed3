import type { ReactElement } from "react";

import { Banner, Dialog } from "../../../components/common";
import { hasContent } from "../../../domain/monthFigures";
import type {
  ImportContext,
  ImportOptions,
  ImportPlan,
  SourceMonth,
} from "../../../domain/monthImport";
import { importMonths } from "../../../store/importMonths";
import { useStore } from "../../../store/StoreContext";
import { describeMonths } from "../../../utils/describeMonths";
import { formatCount } from "../../../utils/formatCount";
import { FIRST_LOCK_NOTE } from "../../../utils/labels";
import { DataLossWarning } from "../../shared/DataLossWarning";
import { useFinishingAction } from "../../shared/useFinishingAction";

interface MonthImportDialogProps {
  sourceMonths: readonly SourceMonth[];
  plan: ImportPlan;
  context: ImportContext;
  options: ImportOptions;
  onClose(): void;
}

export function MonthImportDialog({
  sourceMonths,
  plan,
  context,
  options,
  onClose,
}: MonthImportDialogProps): ReactElement {
  const store = useStore();
  const { isPending, errorMessage, runAction } = useFinishingAction();
  const { lockedMonths, draft } = context;
  const monthsToLock = plan.importedMonths.filter(({ action }) => action === "lock");
  const warnedCount = monthsToLock.filter(({ warnings }) => warnings.length > 0).length;
  const startsHistory =
    monthsToLock.length > 0 && (options.replacesMonths || lockedMonths.length === 0);
  const addedMonths = describeMonths(
    monthsToLock,
    plan.importedMonths.at(monthsToLock.length) ?? null,
  );
  const erasedMonths = describeMonths(
    options.replacesMonths ? lockedMonths : [],
    draft && hasContent(draft) && !plan.keepsDraft ? draft : null,
  );
  const erasesData = erasedMonths !== "";

  return (
    <Dialog
      icon="lock-closed"
      title={`Import ${formatCount(plan.importedMonths.length, "month")}?`}
      message={`This adds ${addedMonths}. Locked months cannot be edited.`}
      confirmButton={{
        variant: erasesData ? "destructive" : "primary",
        label: erasesData ? "Replace" : "Import",
        isBusy: isPending,
        onPress: () => runAction(() => importMonths(store, sourceMonths, options).then(onClose)),
      }}
      errorMessage={errorMessage}
      onCancel={onClose}
    >
      {erasesData && (
        <DataLossWarning
          message={`This erases ${erasedMonths} that you have now.`}
          isDisabled={isPending}
          onLeave={onClose}
        />
      )}
      {warnedCount > 0 && (
        <Banner
          variant="warning"
          message={`${formatCount(warnedCount, "month has", "months have")} a warning in the list.`}
        />
      )}
      {startsHistory && <Banner variant="info" message={FIRST_LOCK_NOTE} />}
    </Dialog>
  );
}
