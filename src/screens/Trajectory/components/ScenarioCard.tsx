import type { ReactElement } from "react";
import { View } from "react-native";

import { CrossingMarker } from "./CrossingMarker";
import { YearDeltaPill } from "./YearDeltaPill";
import { Chart } from "../../../components/charts/Chart";
import { Card, Figure, Text } from "../../../components/common";
import { calculateYearDelta, type Scenario } from "../../../domain/scenario";
import type { YearMonth } from "../../../domain/yearMonth";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { CARD_INSET_WIDTH } from "../../../theme/layout";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatCrossingMonth } from "../../../utils/describeForecast";
import { formatMonth } from "../../../utils/formatDate";
import { buildTrajectoryChart, CHART_MONTH_COUNT } from "../buildTrajectoryChart";

const CHART_HEIGHT = 190;
const PILL_WIDTH = 84;

interface ScenarioCardProps {
  scenario: Scenario;
  baseline: Scenario;
  startMonth: YearMonth;
}

export function ScenarioCard({ scenario, baseline, startMonth }: ScenarioCardProps): ReactElement {
  const { tw } = useTheme();
  const formatter = useAmountFormatter();
  const { formatAmount } = formatter;
  const formatFiDate = ({ monthCount }: Scenario): string =>
    formatCrossingMonth(startMonth, monthCount, formatMonth);
  const summary =
    `Chart of net worth, from ${formatAmount(scenario.netWorth)} to ` +
    `${formatAmount(scenario.projection.getBalance(CHART_MONTH_COUNT))} in 30 years, ` +
    `against an FI number of ${formatAmount(scenario.fiNumber)}.`;

  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="label" color="muted">
            FI date in this plan
          </Text>
          <Figure
            testID="scenario-fi-date"
            variant="figure"
            insetWidth={CARD_INSET_WIDTH + PILL_WIDTH}
          >
            {formatFiDate(scenario)}
          </Figure>
        </View>
        <YearDeltaPill yearDelta={calculateYearDelta(scenario.monthCount, baseline.monthCount)} />
      </View>
      <Text variant="caption" color="muted" style={tw`-mt-2`}>
        Today’s pace: {formatFiDate(baseline)}
      </Text>
      <Chart
        data={buildTrajectoryChart(scenario, baseline, startMonth, formatter)}
        summary={summary}
        height={CHART_HEIGHT}
        renderAnnotations={(layout) => (
          <CrossingMarker scenario={scenario} startMonth={startMonth} layout={layout} />
        )}
      />
    </Card>
  );
}
