import { memo, type ReactElement } from "react";

import { ListRow, Touchable } from "../../components/common";
import type { LockedMonth } from "../../domain/month";
import { useAmountFormatter, useNumberFormatter } from "../../formatting/FormatterProvider";
import { useStackNavigation } from "../../navigation/routes";
import { getRateColor } from "../../theme/signColors";
import { formatMonth } from "../../utils/formatDate";

interface LockedMonthRowProps {
  lockedMonth: LockedMonth;
  /** Defaults to the flex delta. */
  subtitle?: string;
}

export const LockedMonthRow = memo(function LockedMonthRow({
  lockedMonth,
  subtitle,
}: LockedMonthRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatSignedAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const { year, month, ratePct, flexDelta } = lockedMonth;
  return (
    <Touchable onPress={() => navigation.navigate("MonthDetail", { year, month })}>
      <ListRow
        icon="lock-closed-outline"
        title={formatMonth(lockedMonth)}
        subtitle={subtitle ?? `${formatSignedAmount(flexDelta)} vs target`}
        value={formatPercent(ratePct)}
        valueColor={getRateColor(ratePct)}
      />
    </Touchable>
  );
});
