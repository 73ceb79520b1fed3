import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled feedback. Its default role is "button". */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && tw`opacity-60`, disabled && tw`opacity-40`]}
      {...pressableProps}
    />
  );
}
