import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextLink, type TextLinkProps } from "./TextLink";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

const VARIANTS = {
  error: { icon: "alert-circle", color: "negative" },
  warning: { icon: "warning", color: "amber" },
  info: { icon: "information-circle", color: "blue" },
  success: { icon: "checkmark-circle", color: "accent" },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface BannerProps {
  variant: keyof typeof VARIANTS;
  message: string;
  action?: TextLinkProps;
}

/** An inline message. Screen readers announce an error or a success when it appears. */
export function Banner({ variant, message, action }: BannerProps): ReactElement {
  const { tw } = useTheme();
  const { icon, color } = VARIANTS[variant];
  const isAnnounced = variant === "error" || variant === "success";
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View
      style={tw`flex-row items-center gap-2.5 rounded-control border px-3 border-${color}/20 bg-${color}/12`}
    >
      <Icon name={icon} color={color} size={18} />
      <Text role={isAnnounced ? "alert" : undefined} variant="caption" style={tw`flex-1 py-2.5`}>
        {message}
      </Text>
      {action && <TextLink color={color} {...action} />}
    </View>
  );
}
