import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { MessageBlock, type MessageBlockProps } from "./MessageBlock";
import { useTheme } from "../../theme/ThemeProvider";

export interface EmptyStateProps extends MessageBlockProps {
  action?: ButtonProps;
  /** Shown between the message and the action. */
  children?: ReactNode;
}

/** Centres itself in the space that its parent leaves. */
export function EmptyState({ action, children, ...messageProps }: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-90 grow justify-center gap-5 self-center px-3 py-6`}>
      <MessageBlock {...messageProps} />
      {children}
      {action && <Button {...action} />}
    </View>
  );
}
