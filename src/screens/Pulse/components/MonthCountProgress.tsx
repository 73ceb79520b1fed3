import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressBar, Text } from "../../../components/common";
import { useTheme } from "../../../theme/ThemeProvider";

interface MonthCountProgressProps {
  monthCount: number;
  requiredCount: number;
}

export function MonthCountProgress({
  monthCount,
  requiredCount,
}: MonthCountProgressProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <ProgressBar valuePct={(monthCount / requiredCount) * 100} />
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {monthCount} of {requiredCount} months locked
      </Text>
    </View>
  );
}
