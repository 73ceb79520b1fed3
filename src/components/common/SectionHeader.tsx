import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { TextLink, type TextLinkProps } from "./TextLink";
import { useTheme } from "../../theme/ThemeProvider";

interface SectionHeaderProps {
  title: string;
  link?: TextLinkProps;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  link,
}: SectionHeaderProps): ReactElement {
  const { tw } = useTheme();
  // The negative margins offset the link's 44-point touch target against the screen's gap.
  return (
    <View
      style={tw`-mb-3 -mt-1.5 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3`}
    >
      <View style={tw`min-h-11 max-w-full flex-row items-center gap-2`}>
        <View style={tw`h-3.5 w-[3px] rounded-full bg-accent`} />
        <Text role="heading" variant="label" color="muted" style={tw`shrink`}>
          {title}
        </Text>
      </View>
      {link && <TextLink {...link} />}
    </View>
  );
});
