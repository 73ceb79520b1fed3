import type { ReactElement } from "react";
import { View } from "react-native";

import { LockEffect } from "./LockEffect";
import { Card, Icon, Pill, ProgressBar, Text, Touchable } from "../../../components/common";
import {
  calculateFiProgressPct,
  type ForecastBasis,
  isEarlyEstimate,
} from "../../../domain/fiForecast";
import { countMonthsBetween } from "../../../domain/yearMonth";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { describeForecast } from "../../../utils/describeForecast";
import { formatCount } from "../../../utils/formatCount";
import { formatDuration } from "../../../utils/formatDate";

function CountdownPill({ monthCount }: { monthCount: number }): ReactElement {
  if (monthCount < 0) return <Pill color="amber" label="Date passed" />;
  return <Pill color="blue" label={monthCount === 0 ? "This month" : formatDuration(monthCount)} />;
}

function FiProgress({ basis }: { basis: ForecastBasis }): ReactElement {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const progressPct = calculateFiProgressPct(basis);
  return (
    <View style={tw`mt-2 gap-2`}>
      <ProgressBar valuePct={progressPct} />
      <View style={tw`flex-row gap-3`}>
        <Text variant="caption" color="muted" style={tw`flex-1`}>
          {formatAmount(basis.netWorth)} of {formatAmount(basis.fiNumber)}
        </Text>
        <Text variant="caption" color="muted">
          {progressPct}%
        </Text>
      </View>
      {isEarlyEstimate(basis) && (
        <Text variant="caption" color="amber">
          Early estimate, from {formatCount(basis.windowMonthCount, "locked month")}
        </Text>
      )}
    </View>
  );
}

export function FiCard(): ReactElement {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const forecast = useStoreState((state) => state.forecast);
  const currentMonth = useStoreState((state) => state.currentMonth);
  const { headline, explanation } = describeForecast(forecast);
  const isSentence = forecast.status === "noSpending" || forecast.status === "notReachable";
  return (
    <Touchable accessibilityHint="Opens your FI Plan" onPress={() => navigation.navigate("FiPlan")}>
      <Card>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
            <View style={tw`max-w-full`}>
              <Text variant="label" color="muted">
                Financial independence
              </Text>
              <Text testID="fi-date" variant={isSentence ? "title" : "figure"}>
                {headline}
              </Text>
              {explanation !== null && (
                <Text variant="caption" color="muted">
                  {explanation}
                </Text>
              )}
            </View>
            {forecast.status === "projected" && (
              <CountdownPill monthCount={countMonthsBetween(currentMonth, forecast.fiMonth)} />
            )}
          </View>
          <Icon name="chevron-forward" color="muted" size={16} />
        </View>
        {"basis" in forecast && <FiProgress basis={forecast.basis} />}
        <LockEffect />
      </Card>
    </Touchable>
  );
}
