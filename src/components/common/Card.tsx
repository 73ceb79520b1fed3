import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`rounded-card border border-border bg-surface p-4`, style]} {...viewProps} />
  );
}
