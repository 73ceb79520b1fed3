import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

export interface MessageBlockProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

/** The centred icon tile, title and sentence of a dialog or an empty state. */
export function MessageBlock({ icon, iconColor, title, message }: MessageBlockProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-2`}>
      <IconTile icon={icon} color={iconColor} size="large" />
      <Text role="heading" variant="title" style={tw`mt-2 text-center`}>
        {title}
      </Text>
      <Text color="secondary" style={tw`text-center`}>
        {message}
      </Text>
    </View>
  );
}
