import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Shown between the message and the action. */
  children?: ReactNode;
}

/** Centres itself in the space that its parent leaves. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-90 grow justify-center gap-5 self-center px-3 py-6`}>
      <View style={tw`items-center gap-2`}>
        <IconTile icon={icon} color={iconColor} size="large" />
        <Text role="heading" variant="title" style={tw`mt-2 text-center`}>
          {title}
        </Text>
        <Text color="secondary" style={tw`text-center`}>
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}
