import type { ReactElement, ReactNode } from "react";

import type { TextFilePicker } from "./useTextFilePicker";
import { Button, EmptyState, type EmptyStateProps, Screen } from "../../components/common";

interface FileIntroScreenProps extends Pick<
  EmptyStateProps,
  "icon" | "title" | "message" | "children"
> {
  header: ReactNode;
  picker: TextFilePicker;
}

/** The state of an import or a restore before a file is chosen. */
export function FileIntroScreen({
  header,
  picker,
  ...emptyStateProps
}: FileIntroScreenProps): ReactElement {
  return (
    <Screen
      header={header}
      errorMessage={picker.errorMessage}
      footer={
        <Button
          icon="folder-open-outline"
          label={picker.isReading ? "Reading the file…" : "Choose a file"}
          isBusy={picker.isReading}
          onPress={picker.pickFile}
        />
      }
    >
      <EmptyState iconColor="blue" {...emptyStateProps} />
    </Screen>
  );
}
