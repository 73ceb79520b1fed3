import type { ReactElement } from "react";

import { Screen } from "../../components/common";
import { useStoreState } from "../../store/StoreContext";
import { formatShortMonth } from "../../utils/formatDate";
import { LockedMonthHero } from "../shared/LockedMonthHero";
import { CockpitHeader } from "./components/CockpitHeader";
import { FiCard } from "./components/FiCard";
import { FirstMonthHero } from "./components/FirstMonthHero";
import { FlexFundCard } from "./components/FlexFundCard";
import { NavigationTiles } from "./components/NavigationTiles";
import { NetWorthPrompt } from "./components/NetWorthPrompt";
import { OverduePrompt } from "./components/OverduePrompt";
import { RecentMonths } from "./components/RecentMonths";

export function CockpitScreen(): ReactElement {
  const lastMonth = useStoreState((state) => state.lockedMonths.at(-1));
  return (
    <Screen>
      <CockpitHeader />
      {lastMonth ? (
        <LockedMonthHero
          label={`Savings rate · ${formatShortMonth(lastMonth)}`}
          month={lastMonth}
          rateTestID="savings-rate"
        />
      ) : (
        <FirstMonthHero />
      )}
      <FlexFundCard />
      <FiCard />
      <NavigationTiles />
      <OverduePrompt />
      <NetWorthPrompt />
      {lastMonth && <RecentMonths />}
    </Screen>
  );
}
