import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { HeatmapCells } from "./HeatmapCells";
import { Text } from "../../../components/common";
import type { HeatmapYear } from "../../../domain/insights/heatmap";
import { MONTHS_PER_YEAR, type YearMonth } from "../../../domain/yearMonth";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useCardContentWidth } from "../../../hooks/useCardContentWidth";
import { useStackNavigation } from "../../../navigation/routes";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonth } from "../../../utils/formatDate";

interface HeatmapRowProps {
  row: HeatmapYear;
  /** The draft, when it is in this row's year. */
  draftMonth: YearMonth | null;
}

export function HeatmapRow({ row, draftMonth }: HeatmapRowProps): ReactElement {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { formatSignedAmount } = useAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const columnWidth = useCardContentWidth() / MONTHS_PER_YEAR;

  // SVG shapes have no accessibility role, so each cell has a labelled view as its touch target.
  function renderTouchTarget(
    month: number,
    label: string,
    onPress: () => void,
    testID?: string,
  ): ReactElement {
    const frame = { left: (month - 1) * columnWidth, width: columnWidth };
    return (
      <Pressable
        key={month}
        testID={testID}
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [tw`absolute -top-1 h-11`, pressed && tw`bg-surface/50`, frame]}
      />
    );
  }

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Text variant="captionStrong">{row.year}</Text>
        {row.ratePct && (
          <Text variant="caption" color="muted">
            {formatPercent(row.ratePct)} saved
          </Text>
        )}
      </View>
      <View>
        <HeatmapCells months={row.months} draftMonth={draftMonth} columnWidth={columnWidth} />
        {row.months.map(({ year, month, ratePct, flexDelta }) =>
          renderTouchTarget(
            month,
            `${formatMonth({ year, month })}, savings rate ${formatPercent(ratePct)}, flex delta ${formatSignedAmount(flexDelta)}`,
            () => navigation.navigate("MonthDetail", { year, month }),
            `heatmap-cell-${year}-${month}`,
          ),
        )}
        {draftMonth &&
          renderTouchTarget(draftMonth.month, `${formatMonth(draftMonth)}, draft`, () =>
            navigation.navigate("MonthlyClose"),
          )}
      </View>
    </View>
  );
}
