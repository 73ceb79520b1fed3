import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { MAX_FONT_SCALES, type TextVariant, TYPE_SCALE } from "../../theme/typography";

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. The field around it shows focus with its own border. */
export function TextInput({
  variant = "body",
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colorScheme, palette } = useTheme();
  // A line height would push the text off centre on iOS.
  const { fontFamily, fontSize } = TYPE_SCALE[variant];
  return (
    <NativeTextInput
      returnKeyType="done"
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        { fontFamily, fontSize, color: palette.text, outlineStyle: "solid", outlineWidth: 0 },
        style,
      ]}
      {...inputProps}
    />
  );
}
