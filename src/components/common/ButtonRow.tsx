import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {Children.map(
        children,
        (child) => child && <View style={tw`min-w-[45%] max-w-full grow`}>{child}</View>,
      )}
    </View>
  );
}
