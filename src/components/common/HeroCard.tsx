import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { HeroBackground, type HeroVariant } from "./HeroBackground";
import { useTheme } from "../../theme/ThemeProvider";

interface HeroCardProps extends ViewProps {
  variant?: HeroVariant;
}

export function HeroCard({
  variant = "standard",
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={[tw`overflow-hidden rounded-hero p-4`, style]} {...viewProps}>
      <HeroBackground variant={variant} />
      <View
        style={tw.style(
          "absolute inset-0 rounded-hero border",
          variant === "negative" ? "border-heroNegative/22" : "border-heroAccent/22",
        )}
      />
      {children}
    </View>
  );
}
