import type { ReactElement } from "react";

import { ListRow } from "../../../components/common";
import type { SpendEntry } from "../../../domain/month";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { getEntryTitle } from "../../../utils/labels";

interface DraftEntryRowProps {
  entry: SpendEntry;
  onPress(entry: SpendEntry): void;
}

export function DraftEntryRow({ entry, onPress }: DraftEntryRowProps): ReactElement {
  const { formatAmount } = useAmountFormatter();
  return (
    <ListRow
      title={getEntryTitle(entry)}
      value={formatAmount(entry.amount)}
      onPress={() => onPress(entry)}
    />
  );
}
