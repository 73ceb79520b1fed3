import type { ReactElement } from "react";

import { Banner, Button } from "../../components/common";
import { useStackNavigation } from "../../navigation/routes";

interface DataLossWarningProps {
  message: string;
  isDisabled: boolean;
  /** Closes the dialog that holds this warning. */
  onLeave(): void;
}

/** Says what a replacement erases, and offers a backup first. */
export function DataLossWarning({
  message,
  isDisabled,
  onLeave,
}: DataLossWarningProps): ReactElement {
  const navigation = useStackNavigation();

  function openBackup(): void {
    onLeave();
    navigation.navigate("Backup");
  }

  return (
    <>
      <Banner variant="warning" message={message} />
      <Button
        variant="tinted"
        icon="archive-outline"
        label="Save a backup first"
        isDisabled={isDisabled}
        onPress={openBackup}
      />
    </>
  );
}
