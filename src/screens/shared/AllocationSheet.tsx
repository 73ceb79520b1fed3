import type { ReactElement } from "react";

import { OptionSheet } from "./OptionSheet";
import { REAL_RETURN_PCT, STOCK_SHARE_PCT } from "../../domain/settings";
import { getSettings } from "../../store/selectors";
import { saveSettings } from "../../store/settingsActions";
import { useStore, useStoreState } from "../../store/StoreContext";
import { ALLOCATION_LABELS } from "../../utils/labels";

export function AllocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const settings = useStoreState(getSettings);
  return (
    <OptionSheet
      title="Allocation"
      message="How your savings are invested. It sets the yearly growth, after inflation, that your date assumes."
      labels={ALLOCATION_LABELS}
      describeOption={(allocation) =>
        `${REAL_RETURN_PCT[allocation]}% a year · about ${STOCK_SHARE_PCT[allocation]}% in stocks`
      }
      value={settings.allocation}
      onSave={(allocation) => saveSettings(store, { allocation })}
      onClose={onClose}
    />
  );
}
