import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Text } from "./Text";
import { useTheme } from "../../theme/ThemeProvider";

export function LoadingState({ message }: { message: string }): ReactElement {
  const { palette, tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 py-8`}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text
        accessibilityLiveRegion="polite"
        variant="caption"
        color="muted"
        style={tw`text-center`}
      >
        {message}
      </Text>
    </View>
  );
}
