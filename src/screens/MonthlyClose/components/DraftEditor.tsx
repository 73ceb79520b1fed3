import { type ReactElement, useCallback, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { CopyEntriesSheet } from "./CopyEntriesSheet";
import { DraftFooter } from "./DraftFooter";
import { DraftFormProvider } from "./DraftFormProvider";
import { DraftList } from "./DraftList";
import { EditEntrySheet } from "./EditEntrySheet";
import { UndoBanner } from "./UndoBanner";
import { Header, Pill, ScreenFrame } from "../../../components/common";
import type { SpendEntry } from "../../../domain/month";
import { getOpenMonth } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { formatMonth } from "../../../utils/formatDate";

export function DraftEditor(): ReactElement {
  const draftMonth = useStoreState(useShallow(getOpenMonth));
  const lastMonth = useStoreState((state) => state.lockedMonths.at(-1));
  const [editedEntry, setEditedEntry] = useState<SpendEntry | null>(null);
  const [deletedEntry, setDeletedEntry] = useState<SpendEntry | null>(null);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const dismissUndo = useCallback(() => setDeletedEntry(null), []);

  return (
    <DraftFormProvider>
      <ScreenFrame
        header={
          <Header
            title="Monthly Close"
            subtitle={formatMonth(draftMonth)}
            accessory={<Pill color="amber" label="Draft" />}
          />
        }
        footer={
          <>
            {deletedEntry && (
              <UndoBanner key={deletedEntry.id} entry={deletedEntry} onDismiss={dismissUndo} />
            )}
            <DraftFooter />
          </>
        }
      >
        <DraftList
          draftMonth={draftMonth}
          lastMonth={lastMonth}
          onEditEntry={setEditedEntry}
          onCopyEntries={() => setIsCopySheetOpen(true)}
        />
      </ScreenFrame>
      {editedEntry && (
        <EditEntrySheet
          entry={editedEntry}
          onDeleted={setDeletedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {isCopySheetOpen && lastMonth && (
        <CopyEntriesSheet sourceMonth={lastMonth} onClose={() => setIsCopySheetOpen(false)} />
      )}
    </DraftFormProvider>
  );
}
