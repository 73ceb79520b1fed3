import type { TextStyle } from "react-native";

/** A custom font needs one family for each weight. */
const FONT_FAMILIES = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontFamily: extraBold, fontSize: 58, lineHeight: 68, letterSpacing: -2 },
  headline: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.9 },
  figure: { fontFamily: extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  value: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  link: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Cap on the system font scale for the variants that are already large. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  headline: 1.25,
  figure: 1.25,
};

export const TABULAR_NUMERALS: TextStyle = { fontVariant: ["tabular-nums"] };

/**
 * Subtract it from the line height of text with `adjustsFontSizeToFit`. On iOS, a frame that float
 * rounding leaves just below its line height never fits, and the font collapses to 4 points.
 */
export const LINE_HEIGHT_TOLERANCE = 0.1;
