import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";

import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: screen readers skip it, so the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  color = "text",
  size = 20,
}: IconProps): ReactElement {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
});
