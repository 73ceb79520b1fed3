import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "../../theme/ThemeProvider";

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: "neutral" | "tinted";
}

/** A small button that looks like a pill and has a full-height touch target. */
export function Chip({ label, onPress, icon, variant = "neutral" }: ChipProps): ReactElement {
  const { tw } = useTheme();
  const color = variant === "tinted" ? "accent" : "secondary";
  const background = variant === "tinted" ? "bg-accent/12" : "bg-raised";
  return (
    <Touchable onPress={() => onPress()} style={tw`min-h-11 max-w-full justify-center`}>
      <View style={tw`flex-row items-center gap-1.5 rounded-card px-3.5 py-2 ${background}`}>
        {icon && <Icon name={icon} color={color} size={15} />}
        <Text variant="link" color={color} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
