import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { EntryFields } from "./EntryFields";
import { Button, ButtonRow, Sheet } from "../../../components/common";
import type { SpendEntry } from "../../../domain/month";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { editEntry, removeEntry } from "../../../store/entryActions";
import { useStore } from "../../../store/StoreContext";
import { formatAmountInput } from "../../../utils/formatAmountInput";
import { useEntryForm } from "../hooks/useEntryForm";

interface EditEntrySheetProps {
  entry: SpendEntry;
  onDeleted(entry: SpendEntry): void;
  onClose(): void;
}

export function EditEntrySheet({
  entry,

  onDeleted,
  onClose,
}: EditEntrySheetProps): ReactElement {
  const store = useStore();
  const { decimalSeparator } = useNumberFormatter();
  const form = useEntryForm({
    amount: formatAmountInput(entry.amount, decimalSeparator),
    label: entry.label ?? "",
  });
  const { errorMessage, runAction } = useAsyncAction();
  const inputRef = useRef<TextInput>(null);

  function saveEntry(): Promise<void> {
    return form.submitForm((input) => editEntry(store, entry.id, input).then(onClose));
  }

  async function deleteEntry(): Promise<void> {
    await removeEntry(store, entry.id);
    onDeleted(entry);
    onClose();
  }

  return (
    <Sheet
      title="Edit spending"
      errorMessage={errorMessage}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            icon="trash-outline"
            label="Delete"
            onPress={() => runAction(deleteEntry)}
          />
          <Button label="Save" onPress={() => runAction(saveEntry)} />
        </ButtonRow>
      }
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <EntryFields form={form} savedAmount={entry.amount} inputRef={inputRef} />
    </Sheet>
  );
}
