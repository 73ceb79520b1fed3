import type { ReactElement, Ref } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  HeroBackground,
  Pill,
  RateFigure,
  RateRing,
  StatStrip,
  Text,
} from "../../../components/common";
import { getAmountSign } from "../../../domain/money";
import type { LockedMonth } from "../../../domain/month";
import { isNegativeRate } from "../../../domain/monthFigures";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonth } from "../../../utils/formatDate";
import { BrandMark } from "../../shared/BrandMark";
import { buildCashFlowStats } from "../../shared/buildCashFlowStats";
import { getSignIcon } from "../../shared/getSignIcon";

const RING_SIZE = 224;
const RING_INNER_WIDTH = 156;
const FLEX_FUND_STATUS_LABELS = { [-1]: "behind plan", 0: "on plan", 1: "ahead of plan" };

interface RateCardImageProps {
  month: LockedMonth;
  showsAmounts: boolean;
  ref: Ref<View>;
}

/** The view that is captured: opaque and square-cornered, so that the image has no blank corners. */
export function RateCardImage({ month, showsAmounts, ref }: RateCardImageProps): ReactElement {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const formatter = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const { ratePct, flexFund } = month;
  const flexFundText = `Flex Fund ${showsAmounts ? formatter.formatSignedAmount(flexFund) : FLEX_FUND_STATUS_LABELS[getAmountSign(flexFund)]}`;
  const stats = showsAmounts ? buildCashFlowStats(month, formatter) : [];
  const description = [
    `Rate card for ${formatMonth(month)}: ${formatPercent(ratePct)} of my income saved`,
    flexFundText,
    ...stats.map(({ label, value }) => `${label} ${value}`),
  ].join(". ");

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={description}
      style={tw`items-center gap-4 overflow-hidden bg-black px-4 py-7`}
    >
      <HeroBackground variant={isNegativeRate(ratePct) ? "negative" : "standard"} />
      <Text variant="label" color="heroMuted">
        {formatMonth(month)}
      </Text>
      <RateRing size={RING_SIZE} ratePct={ratePct.toNumber()}>
        <RateFigure ratePct={ratePct} maxFontSize={52} insetWidth={width - RING_INNER_WIDTH} />
        <Text variant="caption" color="heroMuted" allowFontScaling={false}>
          of my income saved
        </Text>
      </RateRing>
      <Pill size="large" color="heroText" icon={getSignIcon(flexFund)} label={flexFundText} />
      {showsAmounts && (
        <View style={tw`self-stretch`}>
          <StatStrip variant="hero" stats={stats} />
        </View>
      )}
      <View style={tw`mt-1 flex-row items-center gap-2`}>
        <BrandMark size={22} variant="hero" />
        <Text variant="strong" color="heroText">
          Keeprate
        </Text>
      </View>
    </View>
  );
}
