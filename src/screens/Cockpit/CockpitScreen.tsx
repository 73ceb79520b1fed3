import { type ReactElement, useDeferredValue } from "react";

import { BackupPrompt } from "./components/BackupPrompt";
import { RateCardRow } from "./components/RateCardRow";
import { useReminderNavigation } from "./hooks/useReminderNavigation";
import { ListGroup, ListRow, Screen } from "../../components/common";
import { useStoreState } from "../../store/StoreContext";
import { formatShortMonth } from "../../utils/formatDate";
import { LockedMonthHero } from "../shared/LockedMonthHero";
import { CockpitHeader } from "./components/CockpitHeader";
import { FiCard } from "./components/FiCard";
import { FirstMonthHero } from "./components/FirstMonthHero";
import { FlexFundCard } from "./components/FlexFundCard";
import { NavigationTiles } from "./components/NavigationTiles";
import { NetWorthPrompt } from "../shared/NetWorthPrompt";
import { OverduePrompt } from "./components/OverduePrompt";
import { RecentMonths } from "./components/RecentMonths";
import { useStackNavigation } from "../../navigation/routes";

/** Renders after the first paint, because it starts near the bottom edge of the screen. */
function CockpitDetails(): ReactElement | null {
  const navigation = useStackNavigation();
  const lastMonth = useStoreState((state) => state.lockedMonths.at(-1));
  const hasPainted = useDeferredValue(true, false);
  if (!hasPainted) return null;
  return (
    <>
      <OverduePrompt />
      <NetWorthPrompt />
      <BackupPrompt />
      {lastMonth ? (
        <>
          <RecentMonths />
          <RateCardRow year={lastMonth.year} month={lastMonth.month} />
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            iconColor="blue"
            title="Already keep a spreadsheet?"
            subtitle="Import your past months from a CSV"
            onPress={() => navigation.navigate("ImportMonths")}
          />
        </ListGroup>
      )}
    </>
  );
}

export function CockpitScreen(): ReactElement {
  useReminderNavigation();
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
      <CockpitDetails />
    </Screen>
  );
}
