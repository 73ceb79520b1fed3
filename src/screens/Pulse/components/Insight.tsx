import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Chart } from "../../../components/charts/Chart";
import { Figure, Text } from "../../../components/common";
import { useTheme } from "../../../theme/ThemeProvider";
import { LockedMonthRow } from "../../shared/LockedMonthRow";
import type { InsightContent } from "../content/insightContent";

interface InsightProps {
  content: InsightContent;
  /** Shown beside the headline. */
  accessory?: ReactNode;
}

export function Insight({ content, accessory }: InsightProps): ReactElement {
  const { tw } = useTheme();
  const { title, headline, headlineColor, sentence, chart, linkedMonths } = content;
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-start justify-between gap-x-2`}>
        <View style={tw`max-w-full`}>
          <Text role="heading" variant="label" color="muted">
            {title}
          </Text>
          <Figure variant="figure" color={headlineColor}>
            {headline}
          </Figure>
        </View>
        {accessory}
      </View>
      <Text variant="caption" color="muted" style={tw`mb-3`}>
        {sentence}
      </Text>
      <Chart data={chart} summary={`Chart of ${title.toLowerCase()}: ${sentence}`} />
      {linkedMonths && (
        <View style={tw`-mb-2 mt-3 border-t border-border`}>
          {linkedMonths.map(({ caption, month }) => (
            <LockedMonthRow key={caption} lockedMonth={month} subtitle={caption} />
          ))}
        </View>
      )}
    </View>
  );
}
