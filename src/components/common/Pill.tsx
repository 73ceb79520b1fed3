import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

interface PillProps {
  label: string;
  /** "heroText" suits a hero card. */
  color?: ColorName;
  icon?: IconName;
  size?: "small" | "large";
  testID?: string;
}

export const Pill = memo(function Pill({
  label,
  color = "accent",
  icon,
  size = "small",
  testID,
}: PillProps): ReactElement {
  const { tw } = useTheme();
  const isLarge = size === "large";
  return (
    <View
      style={tw.style(
        `max-w-full flex-row items-center gap-1 rounded-card bg-${color}/12`,
        isLarge ? "px-3.5 py-1.5" : "px-2.5 py-1",
      )}
    >
      {icon && <Icon name={icon} color={color} size={isLarge ? 16 : 13} />}
      <Text
        testID={testID}
        variant={isLarge ? "value" : "captionStrong"}
        color={color}
        style={tw`shrink`}
      >
        {label}
      </Text>
    </View>
  );
});
