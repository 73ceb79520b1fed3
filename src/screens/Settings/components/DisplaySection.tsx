import { type ReactElement, useState } from "react";

import { ListGroup, ListRow, SectionHeader } from "../../../components/common";
import type { Appearance } from "../../../domain/preferences";
import type { InsightMode } from "../../../domain/settings";
import { getSettings } from "../../../store/selectors";
import { savePreferences, saveSettings } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { INSIGHT_MODE_LABELS } from "../../../utils/labels";
import { OptionSheet } from "../../shared/OptionSheet";

const APPEARANCE_LABELS: Record<Appearance, string> = {
  dark: "Dark",
  light: "Light",
  system: "System",
};

const INSIGHT_MODE_DESCRIPTIONS: Record<InsightMode, string> = {
  beginner: "Three charts: rate, income and spending",
  expert: "Eight charts, with moving averages",
};

export function DisplaySection(): ReactElement {
  const store = useStore();
  const { insightMode } = useStoreState(getSettings);
  const appearance = useStoreState((state) => state.preferences.appearance);
  const [openSheet, setOpenSheet] = useState<"insightMode" | "appearance" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title="Display" />
      <ListGroup>
        <ListRow
          icon="bulb-outline"
          iconColor="violet"
          title="Insight mode"
          value={INSIGHT_MODE_LABELS[insightMode]}
          valueColor="muted"
          onPress={() => setOpenSheet("insightMode")}
        />
        <ListRow
          icon="contrast-outline"
          iconColor="blue"
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          valueColor="muted"
          onPress={() => setOpenSheet("appearance")}
        />
      </ListGroup>
      {openSheet === "insightMode" && (
        <OptionSheet
          title="Insight mode"
          labels={INSIGHT_MODE_LABELS}
          describeOption={(mode) => INSIGHT_MODE_DESCRIPTIONS[mode]}
          value={insightMode}
          onSave={(value) => saveSettings(store, { insightMode: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "appearance" && (
        <OptionSheet
          title="Appearance"
          labels={APPEARANCE_LABELS}
          value={appearance}
          onSave={(value) => savePreferences(store, { appearance: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
