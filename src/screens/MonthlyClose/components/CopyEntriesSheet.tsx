import type { ReactElement } from "react";

import { Sheet, VirtualList } from "../../../components/common";
import type { LockedMonth, SpendEntry } from "../../../domain/month";
import { formatMonthName } from "../../../utils/formatDate";
import { EntriesLoadStatus } from "../../shared/EntriesLoadStatus";
import { EntryOptionRow } from "../../shared/EntryOptionRow";
import { EntrySelectionFooter } from "../../shared/EntrySelectionFooter";
import { useEntrySelection } from "../../shared/useEntrySelection";
import { useMonthEntries } from "../../shared/useMonthEntries";

interface EntryChecklistProps {
  entries: readonly SpendEntry[];
  onAdded(): void;
}

function EntryChecklist({ entries, onAdded }: EntryChecklistProps): ReactElement {
  const selection = useEntrySelection(entries);
  return (
    <>
      <VirtualList
        items={selection.options}
        getKey={({ index }) => index}
        renderRow={(option) => (
          <EntryOptionRow
            option={option}
            isChecked={selection.isSelected(option)}
            onToggle={selection.toggleOption}
          />
        )}
      />
      <EntrySelectionFooter selection={selection} onAdded={onAdded} />
    </>
  );
}

interface CopyEntriesSheetProps {
  sourceMonth: LockedMonth;
  onClose(): void;
}

export function CopyEntriesSheet({ sourceMonth, onClose }: CopyEntriesSheetProps): ReactElement {
  const entries = useMonthEntries(sourceMonth.id);
  return (
    <Sheet
      variant="list"
      title={`Copy from ${formatMonthName(sourceMonth.month)}`}
      onClose={onClose}
    >
      <EntriesLoadStatus entries={entries} />
      {entries.status === "loaded" && <EntryChecklist entries={entries.value} onAdded={onClose} />}
    </Sheet>
  );
}
