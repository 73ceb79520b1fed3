import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, ProgressBar, Text } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";
import { useTheme } from "../../../theme/ThemeProvider";

const STEP_COUNT = 3;

export function StepHeader({ stepNumber }: { stepNumber: number }): ReactElement {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`min-h-14 flex-row items-center gap-3 pl-2 pr-4`, { marginTop: insets.top }]}>
      <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
      <View style={tw`flex-1`}>
        <ProgressBar valuePct={(stepNumber / STEP_COUNT) * 100} />
      </View>
      <Text variant="captionStrong" color="muted">
        Step {stepNumber} of {STEP_COUNT}
      </Text>
    </View>
  );
}
