import type { ReactElement } from "react";
import { View } from "react-native";

import { ChartDot } from "../../../components/charts/ChartDot";
import { ChartLabel, LABEL_HEIGHT } from "../../../components/charts/ChartLabel";
import type { ChartLayout } from "../../../components/charts/chartLayout";
import type { Scenario } from "../../../domain/scenario";
import type { YearMonth } from "../../../domain/yearMonth";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useTheme } from "../../../theme/ThemeProvider";
import { clamp } from "../../../utils/clamp";
import { formatCrossingMonth } from "../../../utils/describeForecast";
import { CHART_MONTH_COUNT } from "../buildTrajectoryChart";

const CALLOUT_WIDTH = 72;
const CALLOUT_HEIGHT = 24;
const CALLOUT_OFFSET = 44;
const LABEL_OFFSET = 10;

interface CrossingMarkerProps {
  scenario: Scenario;
  startMonth: YearMonth;
  layout: ChartLayout;
}

/** The caption of the FI-number line, and a dated dot where the plan crosses it. */
export function CrossingMarker({
  scenario,
  startMonth,
  layout,
}: CrossingMarkerProps): ReactElement {
  const { tw } = useTheme();
  const { formatCompactAmount } = useAmountFormatter();
  const { xScale, yScale, plotLeft, plotRight, plotBottom } = layout;
  const { monthCount, projection } = scenario;
  const fiNumber = scenario.fiNumber.toNumber();
  const lineY = yScale(fiNumber);
  const caption = (
    <ChartLabel
      anchor="right"
      color="amber"
      label={`FI number ${formatCompactAmount(fiNumber)}`}
      x={plotRight}
      centerY={lineY + (plotBottom - lineY > LABEL_HEIGHT ? LABEL_OFFSET : -LABEL_OFFSET)}
    />
  );
  if (monthCount === null || monthCount > CHART_MONTH_COUNT) return caption;

  const x = xScale(monthCount);
  const y = yScale(projection.getBalance(monthCount).toNumber());
  const calloutX = clamp(x, plotLeft + CALLOUT_WIDTH / 2, plotRight - CALLOUT_WIDTH / 2);
  const calloutY = Math.max(y - CALLOUT_OFFSET, 0);
  return (
    <>
      {caption}
      <View
        style={[tw`absolute w-px bg-muted`, { left: x, top: calloutY, height: y - calloutY }]}
      />
      <View
        style={[
          tw`absolute rounded-lg bg-raised`,
          {
            left: calloutX - CALLOUT_WIDTH / 2,
            top: calloutY - CALLOUT_HEIGHT / 2,
            width: CALLOUT_WIDTH,
            height: CALLOUT_HEIGHT,
          },
        ]}
      />
      <ChartLabel
        color="text"
        label={formatCrossingMonth(startMonth, monthCount)}
        x={calloutX}
        centerY={calloutY}
      />
      <ChartDot x={x} y={y} color="accent" />
    </>
  );
}
