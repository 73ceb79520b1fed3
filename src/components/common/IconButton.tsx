import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

interface IconButtonProps {
  icon: IconName;
  color?: ColorName;
  /** For screen readers. */
  label: string;
  onPress(): void;
  variant?: "plain" | "filled";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  color,
  label,
  onPress,
  variant = "plain",
  isDisabled,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style(
        "h-11 w-11 items-center justify-center rounded-full",
        variant === "filled" && "bg-raised",
      )}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}
