import { memo, type ReactElement } from "react";

import { ListRow } from "../../components/common";
import type { LockedMonth } from "../../domain/month";
import { isNegativeRate } from "../../domain/monthFigures";
import { useAmountFormatter, useNumberFormatter } from "../../formatting/FormatterProvider";
import { useStackNavigation } from "../../navigation/routes";
import { formatMonth } from "../../utils/formatDate";

export const LockedMonthRow = memo(function LockedMonthRow({
  lockedMonth,
}: {
  lockedMonth: LockedMonth;
}): ReactElement {
  const navigation = useStackNavigation();
  const { formatSignedAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const { year, month, ratePct, flexDelta } = lockedMonth;
  return (
    <ListRow
      icon="lock-closed-outline"
      title={formatMonth(lockedMonth)}
      subtitle={`${formatSignedAmount(flexDelta)} vs target`}
      value={formatPercent(ratePct)}
      valueColor={isNegativeRate(ratePct) ? "negative" : "text"}
      onPress={() => navigation.navigate("MonthDetail", { year, month })}
    />
  );
});
