import type { ReactElement } from "react";
import { View } from "react-native";

import { Insight } from "./Insight";
import { MonthCountProgress } from "./MonthCountProgress";
import { Card, EmptyState, ListGroup, ListRow } from "../../../components/common";
import { MIN_SEASONALITY_MONTH_COUNT } from "../../../domain/insights/seasonality";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatCount } from "../../../utils/formatCount";
import { ProPill } from "../../shared/ProPill";
import { useProGate } from "../../shared/useProGate";
import type { InsightInput } from "../content/insightContent";
import { buildSeasonality, buildYearOverYear } from "../content/seasonalityContent";

const TITLE = "Seasonality and year over year";

export function SeasonalityCard({ input }: { input: InsightInput }): ReactElement {
  const { tw } = useTheme();
  const { isPro, requirePro } = useProGate();
  const missingMonthCount = MIN_SEASONALITY_MONTH_COUNT - input.months.length;

  if (!isPro) {
    return (
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          iconColor="violet"
          title={TITLE}
          subtitle={`From ${MIN_SEASONALITY_MONTH_COUNT} locked months`}
          accessory={<ProPill />}
          onPress={requirePro}
        />
      </ListGroup>
    );
  }

  if (missingMonthCount > 0) {
    return (
      <Card style={tw`py-0`}>
        <EmptyState
          icon="calendar-outline"
          iconColor="violet"
          title={TITLE}
          message={`Lock ${formatCount(missingMonthCount, "more month")} to compare one year with the next.`}
        >
          <MonthCountProgress
            monthCount={input.months.length}
            requiredCount={MIN_SEASONALITY_MONTH_COUNT}
          />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card style={tw`gap-4`}>
      <Insight content={buildSeasonality(input)} />
      <View style={tw`h-px bg-border`} />
      <Insight content={buildYearOverYear(input)} />
    </Card>
  );
}
