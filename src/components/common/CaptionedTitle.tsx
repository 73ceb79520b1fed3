import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextProps } from "./Text";
import { useTheme } from "../../theme/ThemeProvider";

interface CaptionedTitleProps extends Pick<TextProps, "variant" | "color" | "role"> {
  title: string;
  caption?: string;
}

export function CaptionedTitle({
  title,
  caption,
  ...titleProps
}: CaptionedTitleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full`}>
      <Text variant="strong" {...titleProps}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
