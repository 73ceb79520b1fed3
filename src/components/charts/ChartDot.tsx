import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const RADIUS = 7;

interface ChartDotProps {
  x: number;
  y: number;
  color: ColorName;
}

export function ChartDot({ x, y, color }: ChartDotProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`absolute rounded-full border-2 border-surface bg-${color}`,
        { left: x - RADIUS, top: y - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
      ]}
    />
  );
}
