import { type ReactElement, useState } from "react";

import { Card, Dialog, ListRow, Text, TextField, Touchable } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { deleteAllData } from "../../../store/deleteAllData";
import { useStore } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";

const CONFIRMATION_WORD = "DELETE";
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

function DeleteAllDataDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const store = useStore();
  const { tw } = useTheme();
  const [typedText, setTypedText] = useState("");
  const { isPending, errorMessage, runAction } = useAsyncAction();
  return (
    <Dialog
      icon="trash-outline"
      iconColor="negative"
      title="Delete all data?"
      message="Every month, entry and setting on this phone is erased for good. If you bought Pro, you can restore it."
      confirmButton={{
        variant: "destructive",
        label: "Delete",
        isDisabled: typedText.trim().toUpperCase() !== CONFIRMATION_WORD,
        isBusy: isPending,
        onPress: () => runAction(() => deleteAllData(store)),
      }}
      errorMessage={errorMessage}
      onCancel={onCancel}
    >
      <Text aria-hidden variant="captionStrong" color="secondary" style={tw`-mb-1.5`}>
        {CONFIRMATION_LABEL}
      </Text>
      <TextField
        label={CONFIRMATION_LABEL}
        placeholder=""
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Dialog>
  );
}

export function DeleteAllDataRow(): ReactElement {
  const { tw } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)}>
        <Card style={tw`border-negative/20 bg-negative/6 py-0`}>
          <ListRow
            icon="trash-outline"
            iconColor="negative"
            title="Delete all data"
            titleColor="negative"
          />
        </Card>
      </Touchable>
      {isDialogOpen && <DeleteAllDataDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}
