import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useDraftFormContext } from "./DraftFormProvider";
import { HeroCard, ProgressBar, RateFigure, StatStrip, Text } from "../../../components/common";
import {
  calculateFlexDelta,
  calculateRatePct,
  calculateTargetSaving,
  isNegativeRate,
} from "../../../domain/monthFigures";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { getDraft } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { getHeroSignColor } from "../../../theme/signColors";
import { useTheme } from "../../../theme/ThemeProvider";
import { TargetGapPill } from "../../shared/TargetGapPill";

const RATE_FONT_SIZE = 46;

export const LiveRateHero = memo(function LiveRateHero(): ReactElement {
  const form = useDraftFormContext();
  const spent = useStoreState((state) => getDraft(state).spent);
  const { tw } = useTheme();
  const { formatAmount, formatSignedAmount } = useAmountFormatter();
  const income = form.income.amount;
  const targetPct = form.target.amount;
  const ratePct = income && calculateRatePct({ income, spent });
  const totals = income && targetPct && { income, targetPct, spent };
  const flexDelta = totals && calculateFlexDelta(totals);
  return (
    <HeroCard variant={isNegativeRate(ratePct) ? "negative" : "standard"} style={tw`gap-3`}>
      <View>
        <Text variant="label" color="heroMuted">
          Actual rate
        </Text>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <RateFigure testID="actual-rate" ratePct={ratePct} maxFontSize={RATE_FONT_SIZE} />
          {totals && <TargetGapPill totals={totals} />}
        </View>
      </View>
      <ProgressBar
        variant="hero"
        valuePct={ratePct?.toNumber() ?? 0}
        markerPct={targetPct?.toNumber()}
      />
      <StatStrip
        variant="hero"
        stats={[
          { label: "Total spent", value: formatAmount(spent) },
          {
            label: "Target saving",
            value: totals ? formatAmount(calculateTargetSaving(totals)) : "—",
          },
          {
            label: "Flex delta",
            value: flexDelta ? formatSignedAmount(flexDelta) : "—",
            color: flexDelta ? getHeroSignColor(flexDelta) : undefined,
          },
        ]}
      />
    </HeroCard>
  );
});
