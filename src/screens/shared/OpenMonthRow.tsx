import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { ListRow, Pill, Touchable } from "../../components/common";
import { isMonthAfter, isSameMonth } from "../../domain/yearMonth";
import { useStackNavigation } from "../../navigation/routes";
import { getOpenMonth } from "../../store/selectors";
import { useStoreState } from "../../store/StoreContext";
import { formatMonth, formatMonthName } from "../../utils/formatDate";

/** The month that is next to close: a draft, one not yet started, or one in the future. */
export function OpenMonthRow(): ReactElement {
  const navigation = useStackNavigation();
  const openMonth = useStoreState(useShallow(getOpenMonth));
  const currentMonth = useStoreState((state) => state.currentMonth);
  const hasDraft = useStoreState((state) => state.draft !== null);
  const title = formatMonth(openMonth);

  if (isMonthAfter(openMonth, currentMonth)) {
    return (
      <ListRow
        icon="time-outline"
        iconColor="muted"
        title={title}
        subtitle={`Opens on 1 ${formatMonthName(openMonth.month)}`}
      />
    );
  }

  const status = isSameMonth(openMonth, currentMonth) ? "In progress" : "Ready to close";
  return (
    <Touchable onPress={() => navigation.navigate("MonthlyClose")}>
      <ListRow
        icon="create-outline"
        iconColor="amber"
        title={title}
        subtitle={hasDraft ? `Draft · ${status.toLowerCase()}` : status}
        accessory={<Pill label={hasDraft ? "Continue" : "Start"} />}
      />
    </Touchable>
  );
}
