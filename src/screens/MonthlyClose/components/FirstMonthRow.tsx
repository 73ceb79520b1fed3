import type { ReactElement } from "react";

import { ListGroup } from "../../../components/common";
import { getEarliestFirstMonth } from "../../../domain/monthOrder";
import type { YearMonth } from "../../../domain/yearMonth";
import { setFirstMonth } from "../../../store/draftActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { MonthPickerRow } from "../../shared/MonthPickerRow";

export function FirstMonthRow({ firstMonth }: { firstMonth: YearMonth }): ReactElement {
  const store = useStore();
  const currentMonth = useStoreState((state) => state.currentMonth);
  return (
    <ListGroup>
      <MonthPickerRow
        title="First month"
        message="Start as far back as you have figures. Earlier months can't be added once you lock one."
        value={firstMonth}
        minimum={getEarliestFirstMonth(currentMonth)}
        maximum={currentMonth}
        onChange={(month) => setFirstMonth(store, month)}
      />
    </ListGroup>
  );
}
