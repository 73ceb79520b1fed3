import { memo, type ReactElement } from "react";

import { Insight } from "./Insight";
import { SeasonalityCard } from "./SeasonalityCard";
import { TrendInsight } from "./TrendInsight";
import { Card, SectionHeader } from "../../../components/common";
import type { InsightMode } from "../../../domain/settings";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useStoreState } from "../../../store/StoreContext";
import { INSIGHT_BUILDERS } from "../content/insightBuilders";

export const InsightList = memo(function InsightList({
  mode,
}: {
  mode: InsightMode;
}): ReactElement {
  const months = useStoreState((state) => state.lockedMonths);
  const input = { ...useAmountFormatter(), ...useNumberFormatter(), months };
  const { trends, summaries } = INSIGHT_BUILDERS[mode];
  return (
    <>
      {trends.map((buildContent, index) => (
        <Card key={index} testID="insight-card">
          <TrendInsight
            input={input}
            hasMovingAverage={mode === "expert"}
            buildContent={buildContent}
          />
        </Card>
      ))}
      {summaries.map((buildContent, index) => (
        <Card key={index} testID="insight-card">
          <Insight content={buildContent(input)} />
        </Card>
      ))}
      <SectionHeader title="Across the years" />
      <SeasonalityCard input={input} />
    </>
  );
});
