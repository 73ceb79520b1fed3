import { type ReactElement, useState } from "react";

import { AddEntrySheet } from "./AddEntrySheet";
import { useDraftFormContext } from "./DraftFormProvider";
import { LockDialog } from "./LockDialog";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import { Banner, Button, ButtonRow } from "../../../components/common";
import { isMonthAfter } from "../../../domain/yearMonth";
import { getDraft } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { EMPTY_ENTRY_TEXT } from "../hooks/useEntryForm";

/** The Add and Lock buttons. Text that is typed but not saved blocks a lock and guards Back. */
export function DraftFooter(): ReactElement {
  const form = useDraftFormContext();
  const isFutureMonth = useStoreState((state) => isMonthAfter(getDraft(state), state.currentMonth));
  const [openModal, setOpenModal] = useState<"add" | "lock" | null>(null);
  const [unsavedEntryText, setUnsavedEntryText] = useState(EMPTY_ENTRY_TEXT);
  const hasUnsavedEntry = unsavedEntryText.amount.trim() !== "";

  async function requestLock(): Promise<void> {
    if (hasUnsavedEntry) setOpenModal("add");
    else if (await form.saveFields()) setOpenModal("lock");
  }

  return (
    <>
      {form.saveErrorMessage !== null && (
        <Banner
          variant="error"
          message={form.saveErrorMessage}
          action={{ label: "Retry", onPress: form.saveFields }}
        />
      )}
      {hasUnsavedEntry && (
        <Banner
          variant="warning"
          message="You started an entry but have not added it."
          action={{ label: "Discard", onPress: () => setUnsavedEntryText(EMPTY_ENTRY_TEXT) }}
        />
      )}
      <ButtonRow>
        <Button
          variant="tinted"
          icon="add"
          label="Add spending"
          onPress={() => setOpenModal("add")}
        />
        <Button
          icon="lock-closed"
          label="Lock month"
          isDisabled={!form.income.amount || !form.target.amount || isFutureMonth}
          onPress={requestLock}
        />
      </ButtonRow>
      {openModal === "add" && (
        <AddEntrySheet
          initialText={unsavedEntryText}
          onClose={(text) => {
            setUnsavedEntryText(text);
            setOpenModal(null);
          }}
        />
      )}
      {openModal === "lock" && <LockDialog onCancel={() => setOpenModal(null)} />}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedText || hasUnsavedEntry} />
    </>
  );
}
