import type { ReactElement } from "react";

import { Card, Header, ListGroup, ListRow, Screen, Text } from "../../components/common";
import type { RouteProps } from "../../navigation/routes";
import { useStoreState } from "../../store/StoreContext";
import { useTheme } from "../../theme/ThemeProvider";
import { NoForecastState } from "../shared/NoForecastState";
import { CalculationSection } from "./components/CalculationSection";
import { MilestoneSection } from "./components/MilestoneSection";
import { NetWorthSection } from "./components/NetWorthSection";
import { PlanHero } from "./components/PlanHero";
import { RequiredRateBanner } from "./components/RequiredRateBanner";
import { NetWorthPrompt } from "../shared/NetWorthPrompt";

function describeWindow(monthCount: number): string {
  return `From your last ${monthCount === 1 ? "locked month" : `${monthCount} locked months`}`;
}

export function FiPlanScreen({ navigation }: RouteProps<"FiPlan">): ReactElement {
  const { tw } = useTheme();
  const forecast = useStoreState((state) => state.forecast);
  const hasBasis = "basis" in forecast;
  return (
    <Screen
      header={
        <Header
          title="FI Plan"
          subtitle={hasBasis ? describeWindow(forecast.basis.windowMonthCount) : undefined}
        />
      }
    >
      {hasBasis ? (
        <>
          <PlanHero forecast={forecast} />
          <NetWorthPrompt />
          {forecast.status === "notReachable" && <RequiredRateBanner basis={forecast.basis} />}
          <MilestoneSection basis={forecast.basis} />
          <CalculationSection basis={forecast.basis} />
        </>
      ) : (
        <Card style={tw`py-0`}>
          <NoForecastState forecast={forecast} />
        </Card>
      )}
      <NetWorthSection />
      <ListGroup>
        <ListRow
          icon="book-outline"
          iconColor="violet"
          title="A two-minute guide"
          subtitle="Savings rate, Flex Fund and the 4% rule"
          onPress={() => navigation.navigate("Guide")}
        />
      </ListGroup>
      <Text variant="caption" color="muted" style={tw`text-center`}>
        This is an estimate, not financial advice.
      </Text>
    </Screen>
  );
}
