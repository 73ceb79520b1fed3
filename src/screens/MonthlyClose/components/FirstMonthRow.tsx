import { type ReactElement, useState } from "react";

import { ListGroup, ListRow, MonthPicker, Sheet, Text } from "../../../components/common";
import { getEarliestFirstMonth } from "../../../domain/monthOrder";
import type { YearMonth } from "../../../domain/yearMonth";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { setFirstMonth } from "../../../store/draftActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatShortMonth } from "../../../utils/formatDate";

export function FirstMonthRow({ firstMonth }: { firstMonth: YearMonth }): ReactElement {
  const store = useStore();
  const currentMonth = useStoreState((state) => state.currentMonth);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errorMessage, runAction, clearError } = useAsyncAction();

  function closeSheet(): void {
    setIsSheetOpen(false);
    clearError();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          iconColor="blue"
          title="First month"
          value={formatShortMonth(firstMonth)}
          valueColor="muted"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet title="Your first month" errorMessage={errorMessage} onClose={closeSheet}>
          <Text variant="caption" color="muted">
            Start as far back as you have figures. Earlier months can’t be added once you lock one.
          </Text>
          <MonthPicker
            value={firstMonth}
            minimum={getEarliestFirstMonth(currentMonth)}
            maximum={currentMonth}
            onChange={(month) => runAction(() => setFirstMonth(store, month).then(closeSheet))}
          />
        </Sheet>
      )}
    </>
  );
}
