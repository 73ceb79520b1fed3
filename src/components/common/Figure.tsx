import { memo, type ReactElement } from "react";

import { Text, type TextProps } from "./Text";
import { useFittedFontSize } from "./useFittedFontSize";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";
import { LINE_HEIGHT_TOLERANCE, TABULAR_NUMERALS, TYPE_SCALE } from "../../theme/typography";

interface FigureProps extends TextProps {
  children: string;
  /** Width of the window that the figure cannot use. */
  insetWidth?: number;
}

/** An amount, rate or date in tabular numerals. It stays on one line and shrinks to fit. */
export const Figure = memo(function Figure({
  variant = "value",
  insetWidth = CARD_INSET_WIDTH,
  style,
  children,
  ...textProps
}: FigureProps): ReactElement {
  const { tw } = useTheme();
  const fontSize = useFittedFontSize(children, variant, insetWidth);
  const lineHeight = TYPE_SCALE[variant].lineHeight - LINE_HEIGHT_TOLERANCE;
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      // Covers a container that is narrower than `insetWidth` implies.
      adjustsFontSizeToFit
      style={[tw`max-w-full`, TABULAR_NUMERALS, { fontSize, lineHeight }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
});
