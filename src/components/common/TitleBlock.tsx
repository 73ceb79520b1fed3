import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { useFittedFontSize } from "./useFittedFontSize";
import { useTheme } from "../../theme/ThemeProvider";

interface TitleBlockProps {
  /** A pill or an icon tile above the title. */
  badge: ReactNode;
  titleLines: readonly string[];
  message?: string;
}

/** The centred heading of a screen with a glow. */
export function TitleBlock({ badge, titleLines, message }: TitleBlockProps): ReactElement {
  const { tw } = useTheme();
  const longestLine = titleLines.reduce((longest, line) =>
    line.length > longest.length ? line : longest,
  );
  // Letters are narrower than the digits that the fit assumes, which leaves room for the gutters.
  const fontSize = useFittedFontSize(longestLine, "headline", 0);
  return (
    <View style={tw`items-center gap-3.5 pb-2`}>
      {badge}
      <Text role="heading" variant="headline" style={[tw`text-center`, { fontSize }]}>
        {titleLines.join("\n")}
      </Text>
      {message !== undefined && (
        <Text color="secondary" style={tw`max-w-80 text-center`}>
          {message}
        </Text>
      )}
    </View>
  );
}
