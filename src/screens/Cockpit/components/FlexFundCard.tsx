import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Figure, Text } from "../../../components/common";
import { getFlexFund } from "../../../domain/monthFigures";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useStoreState } from "../../../store/StoreContext";
import { getSignColor } from "../../../theme/getSignColor";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonthName } from "../../../utils/formatDate";

export function FlexFundCard(): ReactElement {
  const { tw } = useTheme();
  const { formatSignedAmount } = useAmountFormatter();
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const flexFund = getFlexFund(lockedMonths);
  const lastMonth = lockedMonths.at(-1);
  return (
    <Card style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
      <View style={tw`max-w-full`}>
        <Text variant="label" color="muted">
          Flex Fund
        </Text>
        <Figure testID="flex-fund" variant="figure" color={getSignColor(flexFund)}>
          {formatSignedAmount(flexFund)}
        </Figure>
        <Text variant="caption" color="muted">
          {lastMonth
            ? `${formatSignedAmount(lastMonth.flexDelta)} in ${formatMonthName(lastMonth.month)}`
            : "Grows each month you save more than your target."}
        </Text>
      </View>
    </Card>
  );
}
