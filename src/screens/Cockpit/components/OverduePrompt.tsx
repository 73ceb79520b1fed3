import type { ReactElement } from "react";

import { Banner } from "../../../components/common";
import { countOverdueMonths } from "../../../domain/monthOrder";
import { useStackNavigation } from "../../../navigation/routes";
import { getOpenMonth } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";

export function OverduePrompt(): ReactElement | null {
  const navigation = useStackNavigation();
  const overdueCount = useStoreState((state) =>
    countOverdueMonths(getOpenMonth(state), state.currentMonth),
  );
  if (overdueCount < 2) return null;
  return (
    <Banner
      variant="warning"
      message={`${overdueCount} months are waiting to be closed.`}
      action={{ label: "Catch up", onPress: () => navigation.navigate("MonthlyClose") }}
    />
  );
}
