import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { TextFilePicker } from "./useTextFilePicker";
import { ListRow } from "../../components/common";
import { useTheme } from "../../theme/ThemeProvider";

interface PickedFileRowProps {
  fileName: string;
  picker: TextFilePicker;
}

export function PickedFileRow({ fileName, picker }: PickedFileRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ListRow
      icon="document-text-outline"
      iconColor="blue"
      title={fileName}
      subtitle={picker.isReading ? "Reading the file…" : "Tap to choose another file"}
      accessory={picker.isReading && <ActivityIndicator aria-hidden color={palette.accent} />}
      onPress={picker.pickFile}
    />
  );
}
