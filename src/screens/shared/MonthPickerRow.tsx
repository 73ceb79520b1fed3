import { type ReactElement, useState } from "react";

import { ListRow, MonthPicker, Sheet, Text } from "../../components/common";
import type { YearMonth } from "../../domain/yearMonth";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { formatShortMonth } from "../../utils/formatDate";

interface MonthPickerRowProps {
  title: string;
  /** Shown in the sheet. */
  message?: string;
  value: YearMonth;
  minimum: YearMonth;
  maximum: YearMonth;
  /** The sheet stays open and shows the error if it rejects. */
  onChange(value: YearMonth): Promise<void> | void;
}

export function MonthPickerRow({
  title,
  message,
  onChange,
  ...pickerProps
}: MonthPickerRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errorMessage, runAction, clearError } = useAsyncAction();

  function closeSheet(): void {
    setIsSheetOpen(false);
    clearError();
  }

  async function selectMonth(month: YearMonth): Promise<void> {
    await onChange(month);
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        iconColor="blue"
        title={title}
        value={formatShortMonth(pickerProps.value)}
        valueColor="muted"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} errorMessage={errorMessage} onClose={closeSheet}>
          {message !== undefined && (
            <Text variant="caption" color="muted">
              {message}
            </Text>
          )}
          <MonthPicker {...pickerProps} onChange={(month) => runAction(() => selectMonth(month))} />
        </Sheet>
      )}
    </>
  );
}
