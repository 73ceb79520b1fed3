import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const VARIANTS = {
  primary: { background: "bg-accent", color: "onAccent" },
  tinted: { background: "bg-accent/12", color: "accent" },
  neutral: { background: "bg-raised", color: "text" },
  plain: { background: "bg-transparent", color: "accent" },
  destructive: { background: "bg-negative", color: "onAccent" },
  hero: { background: "bg-heroAccent", color: "onHeroAccent" },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { palette, tw } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={tw`min-h-13 flex-row items-center justify-center gap-1.5 rounded-control px-2 py-2 ${background}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <Text variant="value" color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
