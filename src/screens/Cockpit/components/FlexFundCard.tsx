import type { ReactElement } from "react";
import { View } from "react-native";

import { Sparkline } from "../../../components/charts/Sparkline";
import { Card, Figure, Icon, Text, Touchable } from "../../../components/common";
import { getAmountSign } from "../../../domain/money";
import { getFlexFund } from "../../../domain/monthFigures";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useCardContentWidth } from "../../../hooks/useCardContentWidth";
import { useStackNavigation } from "../../../navigation/routes";
import { useStoreState } from "../../../store/StoreContext";
import { getSignColor } from "../../../theme/signColors";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonthName } from "../../../utils/formatDate";

const SPARKLINE_MONTH_COUNT = 36;
const SPARKLINE_WIDTH_RATIO = 0.36;
const SPARKLINE_HEIGHT = 56;

export function FlexFundCard(): ReactElement {
  const { tw } = useTheme();
  const { formatSignedAmount } = useAmountFormatter();
  const navigation = useStackNavigation();
  const sparklineWidth = useCardContentWidth() * SPARKLINE_WIDTH_RATIO;
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const flexFund = getFlexFund(lockedMonths);
  const balances = lockedMonths
    .slice(-SPARKLINE_MONTH_COUNT)
    .map((month) => month.flexFund.toNumber());
  const lastMonth = lockedMonths.at(-1);
  return (
    <Touchable
      accessibilityHint="Explains the Flex Fund"
      onPress={() => navigation.navigate("Guide")}
    >
      <Card style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <View style={tw`max-w-full`}>
          <View style={tw`flex-row items-center gap-1`}>
            <Text variant="label" color="muted">
              Flex Fund
            </Text>
            <Icon name="information-circle-outline" color="muted" size={14} />
          </View>
          <Figure testID="flex-fund" variant="figure" color={getSignColor(flexFund)}>
            {formatSignedAmount(flexFund)}
          </Figure>
          <Text variant="caption" color="muted">
            {lastMonth
              ? `${formatSignedAmount(lastMonth.flexDelta)} in ${formatMonthName(lastMonth.month)}`
              : "Grows each month you save more than your target."}
          </Text>
        </View>
        {balances.length > 1 && (
          <Sparkline
            values={balances}
            width={sparklineWidth}
            height={SPARKLINE_HEIGHT}
            color={getAmountSign(flexFund) < 0 ? "negative" : "accent"}
          />
        )}
      </Card>
    </Touchable>
  );
}
