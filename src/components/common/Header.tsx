import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CaptionedTitle } from "./CaptionedTitle";
import { IconButton } from "./IconButton";
import { useTheme } from "../../theme/ThemeProvider";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A pill or a small button at the trailing edge. */
  accessory?: ReactNode;
}

export function Header({ title, subtitle, accessory }: HeaderProps): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`border-b border-border bg-surface`, { paddingTop: insets.top }]}>
      <View style={tw`min-h-14 flex-row items-center gap-1 py-1.5 pl-2 pr-4`}>
        <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}>
          <CaptionedTitle role="heading" variant="title" title={title} caption={subtitle} />
          {accessory}
        </View>
      </View>
    </View>
  );
}
