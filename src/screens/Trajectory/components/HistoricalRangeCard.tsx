import type { ReactElement } from "react";

import { Card, SectionHeader, StatStrip, Text } from "../../../components/common";
import { calculateHistoricalRange, hasHistoricalRange } from "../../../domain/historicalRange";
import type { Scenario } from "../../../domain/scenario";
import type { YearMonth } from "../../../domain/yearMonth";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatCrossingMonth } from "../../../utils/describeForecast";
import { MarketDataCredit } from "../../shared/MarketDataCredit";

interface HistoricalRangeCardProps {
  scenario: Scenario;
  startMonth: YearMonth;
}

export function HistoricalRangeCard({
  scenario,
  startMonth,
}: HistoricalRangeCardProps): ReactElement | null {
  const { tw } = useTheme();
  if (!hasHistoricalRange(scenario)) return null;

  const range = calculateHistoricalRange(scenario);
  const formatFiDate = (monthCount: number | null): string =>
    monthCount === null ? "Over 50 yrs" : formatCrossingMonth(startMonth, monthCount);
  return (
    <>
      <SectionHeader title="Historical range" />
      <Card style={tw`gap-3`}>
        <StatStrip
          stats={[
            { label: "Good markets", value: formatFiDate(range.p10MonthCount), color: "positive" },
            { label: "Typical", value: formatFiDate(range.p50MonthCount) },
            { label: "Poor markets", value: formatFiDate(range.p90MonthCount), color: "amber" },
          ]}
        />
        <Text variant="caption" color="secondary">
          This plan, replayed from {range.pathCount} different starting years. These dates and the
          chart’s blue band leave out the best and the worst tenth.
        </Text>
        <MarketDataCredit allocation={scenario.allocation} />
      </Card>
    </>
  );
}
