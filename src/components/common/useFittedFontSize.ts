import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALES, type TextVariant, TYPE_SCALE } from "../../theme/typography";
import { clamp } from "../../utils/clamp";

/** Mean advance of a digit or separator in the bold weights, in em. */
const MEAN_GLYPH_WIDTH_EM = 0.58;
const MIN_FONT_SIZE = 11;

/**
 * Returns the largest font size, up to that of `variant`, at which `text` fits the window less
 * `insetWidth` once the system's font scale is applied.
 */
export function useFittedFontSize(text: string, variant: TextVariant, insetWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const appliedScale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? Infinity);
  const fittedSize = Math.floor((width - insetWidth) / (text.length * MEAN_GLYPH_WIDTH_EM));
  return clamp(
    fittedSize / appliedScale,
    MIN_FONT_SIZE / appliedScale,
    TYPE_SCALE[variant].fontSize,
  );
}
