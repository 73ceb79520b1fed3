import { type ReactElement, useState } from "react";

import { Insight } from "./Insight";
import { SegmentedControl } from "../../../components/common";
import type { InsightContent, InsightInput } from "../content/insightContent";
import type { TrendInput } from "../content/trendContent";

const RANGE_LABELS = { oneYear: "1Y", threeYears: "3Y", all: "All" };
const RANGE_MONTH_COUNTS = { oneYear: 12, threeYears: 36, all: Infinity };

interface TrendInsightProps {
  input: InsightInput;
  hasMovingAverage: boolean;
  buildContent(input: TrendInput): InsightContent;
}

/** A time series with its own range control. */
export function TrendInsight({
  input,
  hasMovingAverage,
  buildContent,
}: TrendInsightProps): ReactElement {
  const [range, setRange] = useState<keyof typeof RANGE_LABELS>("oneYear");
  const monthCount = RANGE_MONTH_COUNTS[range];
  const content = buildContent({
    ...input,
    months: input.months.slice(-monthCount),
    history: input.months,
    hasMovingAverage,
  });
  const rangeControl = input.months.length > RANGE_MONTH_COUNTS.oneYear && (
    <SegmentedControl
      size="compact"
      label={`${content.title} range`}
      options={RANGE_LABELS}
      value={range}
      onChange={setRange}
    />
  );
  return <Insight content={content} accessory={rangeControl} />;
}
