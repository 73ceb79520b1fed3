import type { ColorName } from "../../theme/palettes";

export function getFieldBorderColor(isFocused: boolean, isInvalid: boolean): ColorName {
  if (isInvalid) return "negative";
  return isFocused ? "accent" : "inputBorder";
}
