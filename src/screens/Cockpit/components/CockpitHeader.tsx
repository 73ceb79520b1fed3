import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner, IconButton, Text } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { savePreferences } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatWeekdayAndDay } from "../../../utils/formatDate";

export function CockpitHeader(): ReactElement {
  const { tw } = useTheme();
  const store = useStore();
  const today = useStoreState((state) => state.today);
  const areAmountsHidden = useStoreState((state) => state.preferences.areAmountsHidden);
  const { errorMessage, runAction } = useAsyncAction();
  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="caption" color="muted">
            {formatWeekdayAndDay(today)}
          </Text>
          <Text role="heading" variant="figure">
            Cockpit
          </Text>
        </View>
        <IconButton
          variant="filled"
          icon={areAmountsHidden ? "eye-off-outline" : "eye-outline"}
          label={areAmountsHidden ? "Show amounts" : "Hide amounts"}
          onPress={() =>
            runAction(() => savePreferences(store, { areAmountsHidden: !areAmountsHidden }))
          }
        />
      </View>
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
    </>
  );
}
