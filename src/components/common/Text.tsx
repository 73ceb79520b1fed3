import { memo, type ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";
import { MAX_FONT_SCALES, type TextVariant, TYPE_SCALE } from "../../theme/typography";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: TextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPE_SCALE[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
});
