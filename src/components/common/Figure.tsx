import type { ReactElement } from "react";

import { Text, type TextProps } from "./Text";
import { CARD_INSET_WIDTH, useFittedFontSize } from "./useFittedFontSize";
import { useTheme } from "../../theme/ThemeProvider";
import { TABULAR_NUMERALS, TYPE_SCALE } from "../../theme/typography";

interface FigureProps extends TextProps {
  children: string;
}

/** An amount, rate or date in tabular numerals. It stays on one line and shrinks to fit. */
export function Figure({
  variant = "value",
  style,
  children,
  ...textProps
}: FigureProps): ReactElement {
  const { tw } = useTheme();
  const fontSize = useFittedFontSize(children, TYPE_SCALE[variant].fontSize, CARD_INSET_WIDTH);
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      // Covers a large system font scale, which the fitted size does not account for.
      adjustsFontSizeToFit
      style={[tw`max-w-full`, TABULAR_NUMERALS, { fontSize }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
