import { memo, type ReactElement } from "react";

import type { EntryOption } from "./useEntrySelection";
import { ChoiceRow } from "../../components/common";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import { getEntryTitle } from "../../utils/labels";

interface EntryOptionRowProps {
  option: EntryOption;
  dateText?: string;
  isChecked: boolean;
  onToggle(option: EntryOption): void;
}

export const EntryOptionRow = memo(function EntryOptionRow({
  option,
  dateText,
  isChecked,
  onToggle,
}: EntryOptionRowProps): ReactElement {
  const { formatAmount } = useAmountFormatter();
  return (
    <ChoiceRow
      role="checkbox"
      title={getEntryTitle(option)}
      subtitle={[dateText, option.note].filter(Boolean).join(" · ") || undefined}
      value={formatAmount(option.amount)}
      isChecked={isChecked}
      isDisabled={!option.isValid}
      onPress={() => onToggle(option)}
    />
  );
});
