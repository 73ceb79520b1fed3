import type { ReactElement } from "react";
import { View } from "react-native";

import { buildCashFlowStats } from "./buildCashFlowStats";
import { TargetGapPill } from "./TargetGapPill";
import { TARGET_RING_SIZE, TargetRing } from "./TargetRing";
import { HeroCard, RateFigure, StatStrip, Text } from "../../components/common";
import type { LockedMonth } from "../../domain/month";
import { isNegativeRate } from "../../domain/monthFigures";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";

interface LockedMonthHeroProps {
  label: string;
  month: LockedMonth;
  rateTestID?: string;
}

export function LockedMonthHero({ label, month, rateTestID }: LockedMonthHeroProps): ReactElement {
  const { tw } = useTheme();
  const formatter = useAmountFormatter();
  return (
    <HeroCard variant={isNegativeRate(month.ratePct) ? "negative" : "standard"}>
      <View style={tw`flex-row items-center gap-1`}>
        <View style={tw`flex-1 items-start`}>
          <Text variant="label" color="heroMuted">
            {label}
          </Text>
          <RateFigure
            testID={rateTestID}
            ratePct={month.ratePct}
            insetWidth={CARD_INSET_WIDTH + TARGET_RING_SIZE}
          />
          <TargetGapPill totals={month} />
        </View>
        <TargetRing ratePct={month.ratePct} targetPct={month.targetPct} />
      </View>
      <View style={tw`my-3.5 h-px bg-white/14`} />
      <StatStrip variant="hero" stats={buildCashFlowStats(month, formatter)} />
    </HeroCard>
  );
}
