import { type ReactElement, useState } from "react";

import { WithdrawalRateSheet } from "./WithdrawalRateSheet";
import { ListGroup, ListRow, SectionHeader, Text } from "../../../components/common";
import type { ForecastBasis } from "../../../domain/fiForecast";
import { REAL_RETURN_PCT } from "../../../domain/settings";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonth } from "../../../utils/formatDate";
import { ALLOCATION_LABELS } from "../../../utils/labels";
import { AllocationSheet } from "../../shared/AllocationSheet";

export function CalculationSection({ basis }: { basis: ForecastBasis }): ReactElement {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const [openSheet, setOpenSheet] = useState<"withdrawalRate" | "allocation" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const withdrawalRate = formatPercent(basis.withdrawalRatePct, 2);
  return (
    <>
      <SectionHeader title="How it is worked out" />
      <ListGroup>
        <ListRow
          title="Yearly spending"
          subtitle="Average month × 12"
          value={formatAmount(basis.annualSpend)}
        />
        <ListRow
          title="Withdrawal rate"
          subtitle="Taken out each year"
          value={withdrawalRate}
          onPress={() => setOpenSheet("withdrawalRate")}
        />
        <ListRow
          title="FI number"
          subtitle={`Yearly spending ÷ ${withdrawalRate}`}
          value={formatAmount(basis.fiNumber)}
        />
        <ListRow
          title="Monthly saving"
          subtitle="Average month"
          value={formatAmount(basis.monthlySaving)}
        />
        <ListRow
          title="Real return"
          subtitle="After inflation"
          value={`${REAL_RETURN_PCT[basis.allocation]}% · ${ALLOCATION_LABELS[basis.allocation]}`}
          onPress={() => setOpenSheet("allocation")}
        />
        <Text variant="caption" color="muted" style={tw`py-3`}>
          From {formatMonth(basis.startMonth)}, your net worth grows by the real return and your
          saving is added each month, until it reaches the FI number.
        </Text>
      </ListGroup>
      {openSheet === "withdrawalRate" && <WithdrawalRateSheet onClose={closeSheet} />}
      {openSheet === "allocation" && <AllocationSheet onClose={closeSheet} />}
    </>
  );
}
