import type Decimal from "decimal.js";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "../../../components/common";
import type { SpendEntry } from "../../../domain/month";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { getEntryTitle } from "../../../utils/labels";

interface EntryShareRowProps {
  entry: SpendEntry;
  totalSpent: Decimal;
}

/** An entry with a bar for its share of the month's spending. */
export const EntryShareRow = memo(function EntryShareRow({
  entry,
  totalSpent,
}: EntryShareRowProps): ReactElement {
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const sharePct = (entry.amount.toNumber() / totalSpent.toNumber()) * 100;
  return (
    <View accessible style={tw`pb-3`}>
      <ListRow title={getEntryTitle(entry)} value={formatAmount(entry.amount)} />
      <View style={tw`-mt-1.5 h-1 rounded-full bg-raised`}>
        <View style={[tw`h-1 min-w-1 rounded-full bg-blue`, { width: `${sharePct}%` }]} />
      </View>
    </View>
  );
});
