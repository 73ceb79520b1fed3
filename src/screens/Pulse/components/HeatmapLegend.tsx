import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../components/common";
import { AHEAD_COLOR, BEHIND_COLOR, getHeatOpacity } from "../../../theme/heatmapColors";
import { useTheme } from "../../../theme/ThemeProvider";

/** Negative means behind target. */
const SIGNED_INTENSITIES = [-1, -0.5, -0.1, 0.1, 0.5, 1];

export function HeatmapLegend(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-2 flex-row flex-wrap items-center justify-center gap-x-2`}>
      <Text variant="caption" color="muted">
        Behind target
      </Text>
      <View style={tw`flex-row gap-0.5 overflow-hidden rounded-full`}>
        {SIGNED_INTENSITIES.map((intensity) => (
          <View
            key={intensity}
            style={[
              tw`h-2 w-4`,
              {
                backgroundColor: intensity < 0 ? BEHIND_COLOR : AHEAD_COLOR,
                opacity: getHeatOpacity(Math.abs(intensity)),
              },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        Ahead
      </Text>
    </View>
  );
}
