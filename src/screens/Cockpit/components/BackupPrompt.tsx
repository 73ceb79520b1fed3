import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner, Card, ListRow, TextLink } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useStackNavigation } from "../../../navigation/routes";
import { dismissBackupPrompt } from "../../../store/backupActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";

const LOCK_COUNT_THRESHOLD = 3;

export function BackupPrompt(): ReactElement | null {
  const { tw } = useTheme();
  const store = useStore();
  const navigation = useStackNavigation();
  const { errorMessage, runAction } = useAsyncAction();
  const lockCount = useStoreState(
    ({ lockedMonths, preferences }) => lockedMonths.length - preferences.backupBaselineMonthCount,
  );
  if (lockCount < LOCK_COUNT_THRESHOLD) return null;
  return (
    <Card style={tw`pb-0 pt-1`}>
      <ListRow
        icon="archive-outline"
        iconColor="amber"
        title="Time for a backup"
        subtitle="Your latest months exist only on this phone."
      />
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <View style={tw`-mt-2 flex-row flex-wrap justify-end gap-x-6`}>
        <TextLink
          label="Not now"
          color="muted"
          onPress={() => runAction(() => dismissBackupPrompt(store))}
        />
        <TextLink label="Back up" onPress={() => navigation.navigate("Backup")} />
      </View>
    </Card>
  );
}
