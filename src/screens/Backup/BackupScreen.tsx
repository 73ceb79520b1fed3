import { type ReactElement, useState } from "react";

import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  Screen,
} from "../../components/common";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { RouteProps } from "../../navigation/routes";
import { recordBackup, shareBackup } from "../../store/backupActions";
import { useStore, useStoreState } from "../../store/StoreContext";
import { formatLastBackup } from "../shared/formatLastBackup";

export function BackupScreen({ navigation }: RouteProps<"Backup">): ReactElement {
  const store = useStore();
  const monthCount = useStoreState((state) => state.lockedMonths.length);
  const lastBackup = useStoreState(formatLastBackup);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useAsyncAction(
    "Could not create the backup. Check that your phone has free storage and try again.",
  );
  const recording = useAsyncAction();
  const header = <Header title="Backup" subtitle="One file with all your figures" />;

  if (isConfirming) {
    return (
      <Screen
        header={header}
        errorMessage={recording.errorMessage}
        footer={
          <ButtonRow>
            <Button variant="neutral" label="Not yet" onPress={() => setIsConfirming(false)} />
            <Button
              label="Yes, it's saved"
              onPress={() => recording.runAction(() => recordBackup(store).then(navigation.goBack))}
            />
          </ButtonRow>
        }
      >
        <EmptyState
          icon="help-circle-outline"
          iconColor="blue"
          title="Did you save the file?"
          message="Keeprate can't see where it went. Confirm, and today is noted as your last backup."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      errorMessage={sharing.errorMessage}
      footer={
        <Button
          icon="share-outline"
          label="Save backup file"
          isBusy={sharing.isPending}
          onPress={() =>
            sharing.runAction(() => shareBackup(store).then(() => setIsConfirming(true)))
          }
        />
      }
    >
      <EmptyState
        icon="archive-outline"
        title="Keep a copy somewhere safe"
        message="Your figures exist only on this phone, and its cloud backup leaves them out. A backup file brings them back on any phone."
      />
      <ListGroup>
        <ListRow title="Locked months" value={String(monthCount)} />
        <ListRow title="Last backup" value={lastBackup} />
      </ListGroup>
      <Banner
        variant="info"
        message="The file is not encrypted. Anyone who has it can read your figures."
      />
    </Screen>
  );
}
