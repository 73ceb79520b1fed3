import { useWindowDimensions } from "react-native";

/** Mean advance of a digit or separator in the bold weights, in em. */
const MEAN_GLYPH_WIDTH_EM = 0.58;
const MIN_FONT_SIZE = 11;

/** Returns the largest size up to `fontSize` at which `text` fits the window less `insetWidth`. */
export function useFittedFontSize(text: string, fontSize: number, insetWidth: number): number {
  const { width } = useWindowDimensions();
  const fittedSize = Math.floor((width - insetWidth) / (text.length * MEAN_GLYPH_WIDTH_EM));
  return Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittedSize));
}
