import { type ReactElement, useCallback, useState } from "react";

import { AddEntrySheet } from "./AddEntrySheet";
import { CopyEntriesSheet } from "./CopyEntriesSheet";
import { DraftEntryRow } from "./DraftEntryRow";
import { DraftFields } from "./DraftFields";
import { EditEntrySheet } from "./EditEntrySheet";
import { FirstMonthRow } from "./FirstMonthRow";
import { LiveRateHero } from "./LiveRateHero";
import { LockDialog } from "./LockDialog";
import { SpendingHints } from "./SpendingHints";
import { UndoBanner } from "./UndoBanner";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import {
  Banner,
  Button,
  ButtonRow,
  Header,
  ListScreen,
  Pill,
  SectionHeader,
} from "../../../components/common";
import type { DraftMonth, SpendEntry } from "../../../domain/month";
import { validateMonthHasStarted } from "../../../domain/validation";
import { useStoreState } from "../../../store/StoreContext";
import { formatMonth, formatMonthName } from "../../../utils/formatDate";
import { getSpendingTitle } from "../../../utils/labels";
import { useDraftForm } from "../hooks/useDraftForm";
import { EMPTY_ENTRY_TEXT } from "../hooks/useEntryForm";
import { useFieldAutoScroll } from "../hooks/useFieldAutoScroll";

type OpenModal = { name: "add" | "copy" | "lock" } | { name: "edit"; entry: SpendEntry };

export function DraftEditor({ draft }: { draft: DraftMonth }): ReactElement {
  const lastMonth = useStoreState((state) => state.lockedMonths.at(-1));
  const futureMonthMessage = useStoreState((state) =>
    validateMonthHasStarted(draft, state.currentMonth),
  );
  const form = useDraftForm(draft);
  const { listRef, measureList, measureFields, setIsFocused } = useFieldAutoScroll();
  const [modal, setModal] = useState<OpenModal | null>(null);
  const [deletedEntry, setDeletedEntry] = useState<SpendEntry | null>(null);
  const [unsavedEntryText, setUnsavedEntryText] = useState(EMPTY_ENTRY_TEXT);
  const hasUnsavedEntry = unsavedEntryText.amount.trim() !== "";

  const openEditSheet = useCallback((entry: SpendEntry) => setModal({ name: "edit", entry }), []);
  const dismissUndo = useCallback(() => setDeletedEntry(null), []);
  const closeModal = (): void => setModal(null);

  async function openLockDialog(): Promise<void> {
    if (hasUnsavedEntry) setModal({ name: "add" });
    else if (await form.saveFields()) setModal({ name: "lock" });
  }

  const copyLink = lastMonth?.spent.greaterThan(0)
    ? {
        label: `Copy from ${formatMonthName(lastMonth.month)}`,
        onPress: () => setModal({ name: "copy" }),
      }
    : undefined;
  const footer = (
    <>
      {form.saveErrorMessage !== null && (
        <Banner
          variant="error"
          message={form.saveErrorMessage}
          action={{ label: "Retry", onPress: form.saveFields }}
        />
      )}
      {deletedEntry && (
        <UndoBanner key={deletedEntry.id} entry={deletedEntry} onDismiss={dismissUndo} />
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
          onPress={() => setModal({ name: "add" })}
        />
        <Button
          icon="lock-closed"
          label="Lock month"
          isDisabled={!form.totals || futureMonthMessage !== null}
          onPress={openLockDialog}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ListScreen
        ref={listRef}
        onLayout={measureList}
        header={
          <Header
            title="Monthly Close"
            subtitle={formatMonth(draft)}
            accessory={<Pill color="amber" label="Draft" />}
          />
        }
        footer={footer}
        items={draft.entries}
        getKey={({ id }) => id}
        renderRow={(entry) => <DraftEntryRow entry={entry} onPress={openEditSheet} />}
        trailingContent={
          <SpendingHints
            year={draft.year}
            month={draft.month}
            hasEntries={draft.entries.length > 0}
          />
        }
      >
        {futureMonthMessage !== null && <Banner variant="warning" message={futureMonthMessage} />}
        <LiveRateHero
          income={form.income.amount}
          targetPct={form.target.amount}
          spent={draft.spent}
        />
        <DraftFields
          onFocusChange={setIsFocused}
          onLayout={measureFields}
          form={form}
          lastMonth={lastMonth}
          hasEntries={draft.entries.length > 0}
        />
        {!lastMonth && <FirstMonthRow firstMonth={draft} />}
        <SectionHeader title={getSpendingTitle(draft.entries.length)} link={copyLink} />
      </ListScreen>
      {modal?.name === "add" && (
        <AddEntrySheet
          initialText={unsavedEntryText}
          income={form.income.amount}
          spent={draft.spent}
          onClose={(text) => {
            setUnsavedEntryText(text);
            closeModal();
          }}
        />
      )}
      {modal?.name === "edit" && (
        <EditEntrySheet
          entry={modal.entry}
          income={form.income.amount}
          spent={draft.spent}
          onDeleted={setDeletedEntry}
          onClose={closeModal}
        />
      )}
      {modal?.name === "copy" && lastMonth && (
        <CopyEntriesSheet sourceMonth={lastMonth} onClose={closeModal} />
      )}
      {modal?.name === "lock" && <LockDialog draft={draft} onCancel={closeModal} />}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedText || hasUnsavedEntry} />
    </>
  );
}
