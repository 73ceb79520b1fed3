import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { EntryFields } from "./EntryFields";
import { Button, ButtonRow, Sheet } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { addEntries } from "../../../store/entryActions";
import { useStore } from "../../../store/StoreContext";
import { EMPTY_ENTRY_TEXT, type EntryText, useEntryForm } from "../hooks/useEntryForm";

interface AddEntrySheetProps {
  initialText: EntryText;
  /** Receives the text that was typed but not added, to show when the sheet next opens. */
  onClose(unsavedText: EntryText): void;
}

export function AddEntrySheet({
  initialText,

  onClose,
}: AddEntrySheetProps): ReactElement {
  const store = useStore();
  const form = useEntryForm(initialText);
  const { errorMessage, runAction } = useAsyncAction();
  const [addedCount, setAddedCount] = useState(0);
  const inputRef = useRef<TextInput>(null);

  function addEntry(onAdded: () => void): Promise<void> {
    return runAction(() => form.submitForm((input) => addEntries(store, [input]).then(onAdded)));
  }

  function startNextEntry(): void {
    form.clearForm();
    setAddedCount(addedCount + 1);
    inputRef.current?.focus();
  }

  return (
    <Sheet
      title={addedCount === 0 ? "Add spending" : `Add spending · ${addedCount} added`}
      errorMessage={errorMessage}
      footer={
        <ButtonRow>
          <Button variant="tinted" label="Add another" onPress={() => addEntry(startNextEntry)} />
          <Button label="Add" onPress={() => addEntry(() => onClose(EMPTY_ENTRY_TEXT))} />
        </ButtonRow>
      }
      onShow={() => inputRef.current?.focus()}
      onClose={() => onClose({ amount: form.amountField.text, label: form.labelText })}
    >
      <EntryFields form={form} inputRef={inputRef} />
    </Sheet>
  );
}
