import type { ReactElement } from "react";
import { View } from "react-native";

import { HeroCard, ProgressBar, StatStrip, Text } from "../../../components/common";
import {
  calculateFiProgressPct,
  type ComputedForecast,
  isEarlyEstimate,
} from "../../../domain/fiForecast";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { describeForecast } from "../../../utils/describeForecast";

export function PlanHero({ forecast }: { forecast: ComputedForecast }): ReactElement {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { basis } = forecast;
  const { headline, explanation } = describeForecast(forecast);
  const progressPct = calculateFiProgressPct(basis);
  return (
    <HeroCard style={tw`gap-3`}>
      <View style={tw`gap-0.5`}>
        <Text variant="label" color="heroMuted">
          Financial independence
        </Text>
        <Text variant={forecast.status === "notReachable" ? "figure" : "headline"} color="heroText">
          {headline}
        </Text>
        <Text variant="caption" color="heroMuted">
          {explanation ?? `You are ${progressPct}% of the way there.`}
          {isEarlyEstimate(basis) && " This is an early estimate."}
        </Text>
      </View>
      <ProgressBar variant="hero" valuePct={progressPct} />
      <StatStrip
        variant="hero"
        stats={[
          { label: "Net worth", value: formatAmount(basis.netWorth) },
          { label: "FI number", value: formatAmount(basis.fiNumber) },
        ]}
      />
    </HeroCard>
  );
}
