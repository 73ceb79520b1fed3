import type { ReactElement } from "react";

import { ListGroup, SectionHeader } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";
import { useStoreState } from "../../../store/StoreContext";
import { LockedMonthRow } from "../../shared/LockedMonthRow";
import { OpenMonthRow } from "../../shared/OpenMonthRow";

const RECENT_MONTH_COUNT = 3;

export function RecentMonths(): ReactElement {
  const navigation = useStackNavigation();
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const recentMonths = lockedMonths.slice(-RECENT_MONTH_COUNT).reverse();
  return (
    <>
      <SectionHeader
        title="Months"
        link={{ label: "See all", onPress: () => navigation.navigate("Months") }}
      />
      <ListGroup>
        <OpenMonthRow />
        {recentMonths.map((month) => (
          <LockedMonthRow key={month.id} lockedMonth={month} />
        ))}
      </ListGroup>
    </>
  );
}
