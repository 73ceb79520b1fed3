import { type ReactElement, useMemo } from "react";

import {
  Button,
  Card,
  EmptyState,
  Header,
  ListScreen,
  Pill,
  SectionHeader,
  StatStrip,
  Text,
} from "../../components/common";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import type { RouteProps } from "../../navigation/routes";
import { getLockedMonth } from "../../store/selectors";
import { useStoreState } from "../../store/StoreContext";
import { getSignColor } from "../../theme/signColors";
import { useTheme } from "../../theme/ThemeProvider";
import { formatDay, formatMonth } from "../../utils/formatDate";
import { getSpendingTitle } from "../../utils/labels";
import { EntriesLoadStatus } from "../shared/EntriesLoadStatus";
import { LockedMonthHero } from "../shared/LockedMonthHero";
import { useMonthEntries } from "../shared/useMonthEntries";
import { EntryShareRow } from "./components/EntryShareRow";
import { MonthPager } from "./components/MonthPager";
import { useProGate } from "../shared/useProGate";

export function MonthDetailScreen({ navigation, route }: RouteProps<"MonthDetail">): ReactElement {
  const { tw } = useTheme();
  const { formatSignedAmount } = useAmountFormatter();
  const { isPro, requirePro } = useProGate();
  const month = useStoreState((state) => getLockedMonth(state, route.params));
  const today = useStoreState((state) => state.today);
  const entries = useMonthEntries(month.id);
  const largestFirst = useMemo(
    () =>
      entries.status === "loaded"
        ? [...entries.value].sort((first, second) => second.amount.comparedTo(first.amount))
        : [],
    [entries],
  );

  return (
    <ListScreen
      header={
        <Header
          title={formatMonth(month)}
          subtitle={`Locked on ${formatDay(month.lockedAt, today)}`}
          accessory={<Pill color="muted" icon="lock-closed" label="Locked" />}
        />
      }
      footer={
        <MonthPager yearMonth={route.params} onChange={navigation.setParams}>
          <Button
            variant="tinted"
            icon="share-outline"
            label={isPro ? "Rate Card" : "Rate Card · Pro"}
            onPress={() => requirePro(() => navigation.navigate("RateCard", route.params))}
          />
        </MonthPager>
      }
      items={largestFirst}
      getKey={({ id }) => id}
      renderRow={(entry) => <EntryShareRow entry={entry} totalSpent={month.spent} />}
      trailingContent={
        month.spent.isZero() ? (
          <Card>
            <EmptyState
              icon="receipt-outline"
              iconColor="blue"
              title="No spending"
              message="This month was locked without any entries."
            />
          </Card>
        ) : (
          <EntriesLoadStatus entries={entries} />
        )
      }
    >
      <LockedMonthHero label="Savings rate" month={month} />
      <Card style={tw`gap-2`}>
        <StatStrip
          stats={[
            {
              label: "Flex delta",
              value: formatSignedAmount(month.flexDelta),
              color: getSignColor(month.flexDelta),
            },
            {
              label: "Flex Fund after this month",
              value: formatSignedAmount(month.flexFund),
              color: getSignColor(month.flexFund),
            },
          ]}
        />
        <Text variant="caption" color="muted">
          Your gap to target, and its running total.
        </Text>
      </Card>
      <SectionHeader title={getSpendingTitle(largestFirst.length)} />
    </ListScreen>
  );
}
