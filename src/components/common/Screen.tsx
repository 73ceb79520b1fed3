import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { ScreenFrame, type ScreenFrameProps, useContentStyle } from "./ScreenFrame";
import { useTheme } from "../../theme/ThemeProvider";

interface ScreenProps extends ScreenFrameProps {
  children: ReactNode;
}

/** A screen whose children scroll, with the standard gap between them. */
export function Screen({ children, ...frameProps }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, tw`gap-3`]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
