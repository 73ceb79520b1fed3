import type { ReactElement } from "react";

import { Button, Sheet, Text } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { getSettings } from "../../../store/selectors";
import { saveSettings } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { TargetFields } from "../../shared/TargetFields";
import { useTargetForm } from "../../shared/useTargetForm";

export function DefaultTargetSheet({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const field = useTargetForm(useStoreState(getSettings).defaultTargetPct);
  const { errorMessage, runAction } = useAsyncAction();

  async function saveTarget(): Promise<void> {
    if (!field.amount) return;
    await saveSettings(store, { defaultTargetPct: field.amount });
    onClose();
  }

  return (
    <Sheet
      title="Savings target"
      errorMessage={errorMessage}
      footer={
        <Button label="Save" isDisabled={!field.amount} onPress={() => runAction(saveTarget)} />
      }
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        Each new month starts with this target. Months you have already started keep their own.
      </Text>
      <TargetFields field={field} />
    </Sheet>
  );
}
