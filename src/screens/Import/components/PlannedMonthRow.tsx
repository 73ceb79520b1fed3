import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Figure, Text } from "../../../components/common";
import { calculateRatePct } from "../../../domain/monthFigures";
import type { ImportAction, PlannedMonth } from "../../../domain/monthImport";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import type { ColorName } from "../../../theme/palettes";
import { getRateColor } from "../../../theme/signColors";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonth } from "../../../utils/formatDate";
import { LOCK_WARNING_LABELS } from "../../../utils/labels";

const ACTION_NOTES: Record<Exclude<ImportAction, "lock">, string> = {
  draft: "Arrives as your draft",
  skipDraft: "Skipped: your own draft is kept",
  skipLocked: "Skipped: already locked",
  skipEarlier: "Skipped: earlier than your first locked month",
  skipFuture: "Skipped: has not started yet",
  skipTooOld: "Skipped: over 50 years ago",
};

function describeStatus({ action, errorMessage, warnings }: PlannedMonth): {
  text: string;
  color: ColorName;
} {
  if (errorMessage !== null) return { text: errorMessage, color: "negative" };
  if (action !== "lock") return { text: ACTION_NOTES[action], color: "blue" };
  return {
    text: warnings.map((warning) => LOCK_WARNING_LABELS[warning]).join(" "),
    color: "amber",
  };
}

export const PlannedMonthRow = memo(function PlannedMonthRow({
  month,
}: {
  month: PlannedMonth;
}): ReactElement {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const ratePct = month.income.isZero() ? null : calculateRatePct(month);
  const status = describeStatus(month);
  return (
    <View accessible style={tw`gap-0.5 py-3`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="strong">{formatMonth(month)}</Text>
        {ratePct && <Figure color={getRateColor(ratePct)}>{formatPercent(ratePct)}</Figure>}
      </View>
      <Text variant="caption" color="muted">
        {formatAmount(month.income)} in · {formatAmount(month.spent)} out ·{" "}
        {formatPercent(month.targetPct)} target
      </Text>
      {status.text !== "" && (
        <Text variant="caption" color={status.color}>
          {status.text}
        </Text>
      )}
    </View>
  );
});
