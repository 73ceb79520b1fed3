import type { ReactElement } from "react";

import { ChoiceRow, Sheet, VirtualList } from "../../../components/common";
import type { CsvColumn } from "../../../csv/csvResult";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";

interface ColumnSheetProps {
  title: string;
  columns: readonly CsvColumn[];
  /** Undefined means that no column is used. */
  selectedIndex: number | undefined;
  onSelect(columnIndex: number | undefined): void;
  onClose(): void;
}

export function ColumnSheet({
  title,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactElement {
  // An example is raw cell text, which can be an amount.
  const { isHidden } = useAmountFormatter();
  const options = [
    ...columns.map((column, index) => ({ ...column, index })),
    { name: "Not used", example: "", index: undefined },
  ];
  return (
    <Sheet variant="list" title={title} onClose={onClose}>
      <VirtualList
        items={options}
        getKey={({ index }) => String(index)}
        renderRow={({ name, example, index }) => (
          <ChoiceRow
            role="radio"
            title={name}
            subtitle={example === "" || isHidden ? undefined : example}
            isChecked={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </Sheet>
  );
}
