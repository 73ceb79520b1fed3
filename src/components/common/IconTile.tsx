import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const SIZES = {
  small: { shape: "h-9.5 w-9.5 rounded-xl", iconSize: 19 },
  medium: { shape: "h-12.5 w-12.5 rounded-control", iconSize: 23 },
  large: { shape: "h-15 w-15 rounded-card", iconSize: 28 },
};

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

export const IconTile = memo(function IconTile({
  icon,
  color = "accent",
  size = "small",
}: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const { shape, iconSize } = SIZES[size];
  return (
    <View style={tw`items-center justify-center border ${shape} border-${color}/20 bg-${color}/12`}>
      <Icon name={icon} color={color} size={iconSize} />
    </View>
  );
});
