import type { Stat } from "../../components/common";
import type { LockedMonth } from "../../domain/month";
import type { AmountFormatter } from "../../utils/amountFormatter";

export function buildCashFlowStats(month: LockedMonth, { formatAmount }: AmountFormatter): Stat[] {
  return [
    { label: "Income", value: formatAmount(month.income) },
    { label: "Spent", value: formatAmount(month.spent) },
    { label: "Saved", value: formatAmount(month.saving) },
  ];
}
