import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, ListGroup, ListRow, SectionHeader } from "../../../components/common";
import type { ForecastBasis } from "../../../domain/fiForecast";
import {
  calculateCoastMonthCount,
  calculateMilestones,
  type Milestone,
} from "../../../domain/fiPlan";
import { addMonths } from "../../../domain/yearMonth";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatCrossingMonth } from "../../../utils/describeForecast";
import { formatMonth } from "../../../utils/formatDate";

const MILESTONE_TITLES: Record<Milestone["fiNumberPct"], string> = {
  0: "Debt-free",
  25: "Quarter FI",
  50: "Half FI",
  70: "Lean FI",
  100: "FI",
  120: "Fat FI",
};

function describeCoastDate(basis: ForecastBasis): string {
  const monthCount = calculateCoastMonthCount(basis);
  if (monthCount === 0) return "You are already there without saving any more.";
  const condition = "If you never added to your savings or drew on them again, growth alone would";
  return monthCount === null
    ? `${condition} not get there within 50 years.`
    : `${condition} get there in ${formatMonth(addMonths(basis.startMonth, monthCount))}.`;
}

export const MilestoneSection = memo(function MilestoneSection({
  basis,
}: {
  basis: ForecastBasis;
}): ReactElement {
  const { tw } = useTheme();
  const { formatCompactAmount } = useAmountFormatter();
  const milestones = calculateMilestones(basis);
  const nextMilestone = milestones.find(({ monthCount }) => monthCount !== 0);

  function renderMilestone(milestone: Milestone): ReactElement {
    const { fiNumberPct, amount, monthCount } = milestone;
    const isReached = monthCount === 0;
    const isNext = milestone === nextMilestone;
    const pendingIcon: IconName = isNext ? "radio-button-on" : "radio-button-off";
    return (
      <View key={fiNumberPct} accessible style={tw`flex-row items-center gap-3`}>
        <Icon
          name={isReached ? "checkmark-circle" : pendingIcon}
          color={isReached || isNext ? "accent" : "muted"}
        />
        <View style={tw`flex-1`}>
          <ListRow
            title={MILESTONE_TITLES[fiNumberPct]}
            subtitle={
              fiNumberPct === 0
                ? undefined
                : `${formatCompactAmount(amount.toNumber())} · ${fiNumberPct}%`
            }
            value={formatCrossingMonth(basis.startMonth, monthCount)}
            valueColor={monthCount ? "text" : "muted"}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <SectionHeader title="Milestones" />
      <ListGroup>{milestones.map(renderMilestone)}</ListGroup>
      <ListGroup>
        <ListRow
          icon="boat-outline"
          iconColor="blue"
          title="Coast date"
          subtitle={describeCoastDate(basis)}
        />
      </ListGroup>
    </>
  );
});
