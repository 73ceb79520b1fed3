import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { HeatmapLegend } from "./HeatmapLegend";
import { HeatmapRow } from "./HeatmapRow";
import { Card, Text, TextLink } from "../../../components/common";
import { buildHeatmapYears } from "../../../domain/insights/heatmap";
import { CALENDAR_MONTHS } from "../../../domain/yearMonth";
import { getOpenMonth } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatMonthName } from "../../../utils/formatDate";

/** Ten years of months, which can span eleven rows and the draft's, fit on the first page. */
const PAGE_YEAR_COUNT = 12;

export const Heatmap = memo(function Heatmap(): ReactElement {
  const { tw } = useTheme();
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const draftMonth = useStoreState(useShallow((state) => state.draft && getOpenMonth(state)));
  const [visibleYearCount, setVisibleYearCount] = useState(PAGE_YEAR_COUNT);
  const years = buildHeatmapYears(
    lockedMonths,
    (draftMonth ?? lockedMonths[lockedMonths.length - 1]).year,
  );
  return (
    <Card style={tw`gap-1.5`}>
      <View aria-hidden style={tw`flex-row`}>
        {CALENDAR_MONTHS.map((month) => (
          <Text
            key={month}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.4}
            style={tw`flex-1 text-center`}
          >
            {formatMonthName(month)[0]}
          </Text>
        ))}
      </View>
      {years.slice(0, visibleYearCount).map((row) => (
        <HeatmapRow
          key={row.year}
          row={row}
          draftMonth={draftMonth?.year === row.year ? draftMonth : null}
        />
      ))}
      {years.length > visibleYearCount && (
        <TextLink
          label="Show earlier years"
          onPress={() => setVisibleYearCount(visibleYearCount + PAGE_YEAR_COUNT)}
        />
      )}
      <HeatmapLegend />
    </Card>
  );
});
