import { type ReactElement, useState } from "react";

import { CurrencySheet } from "./CurrencySheet";
import { DefaultTargetSheet } from "./DefaultTargetSheet";
import { ListGroup, ListRow, SectionHeader } from "../../../components/common";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { getLatestSnapshot, getSettings } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { ALLOCATION_LABELS } from "../../../utils/labels";
import { AllocationSheet } from "../../shared/AllocationSheet";
import { NetWorthSheet } from "../../shared/NetWorthSheet";

type SheetName = "netWorth" | "target" | "allocation" | "currency";

export function PlanSection(): ReactElement {
  const settings = useStoreState(getSettings);
  const snapshot = useStoreState(getLatestSnapshot);
  const { formatAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title="Plan" />
      <ListGroup>
        <ListRow
          icon="wallet-outline"
          title="Net worth"
          value={formatAmount(snapshot.amount)}
          valueColor="muted"
          onPress={() => setOpenSheet("netWorth")}
        />
        <ListRow
          icon="flag-outline"
          iconColor="amber"
          title="Default target"
          value={formatPercent(settings.defaultTargetPct)}
          valueColor="muted"
          onPress={() => setOpenSheet("target")}
        />
        <ListRow
          icon="pie-chart-outline"
          iconColor="violet"
          title="Allocation"
          value={ALLOCATION_LABELS[settings.allocation]}
          valueColor="muted"
          onPress={() => setOpenSheet("allocation")}
        />
        <ListRow
          icon="cash-outline"
          iconColor="blue"
          title="Currency"
          value={settings.currency}
          valueColor="muted"
          onPress={() => setOpenSheet("currency")}
        />
      </ListGroup>
      {openSheet === "netWorth" && <NetWorthSheet onClose={closeSheet} />}
      {openSheet === "target" && <DefaultTargetSheet onClose={closeSheet} />}
      {openSheet === "allocation" && <AllocationSheet onClose={closeSheet} />}
      {openSheet === "currency" && <CurrencySheet onClose={closeSheet} />}
    </>
  );
}
