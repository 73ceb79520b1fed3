import type { ReactElement } from "react";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

export interface TextLinkProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextLink({ label, onPress, color = "accent" }: TextLinkProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={tw`min-h-11 min-w-11 max-w-full items-center justify-center`}
    >
      <Text variant="link" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
