import { type ReactElement, useMemo } from "react";

import { Header, ListGroup, ListScreen } from "../../components/common";
import { useStoreState } from "../../store/StoreContext";
import { formatCount } from "../../utils/formatCount";
import { LockedMonthRow } from "../shared/LockedMonthRow";
import { OpenMonthRow } from "../shared/OpenMonthRow";

export function MonthsScreen(): ReactElement {
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const newestFirst = useMemo(() => [...lockedMonths].reverse(), [lockedMonths]);
  return (
    <ListScreen
      header={
        <Header
          title="All months"
          subtitle={`${formatCount(lockedMonths.length, "month")} locked`}
        />
      }
      items={newestFirst}
      getKey={({ id }) => id}
      renderRow={(month) => <LockedMonthRow lockedMonth={month} />}
    >
      <ListGroup>
        <OpenMonthRow />
      </ListGroup>
    </ListScreen>
  );
}
