import { createContext, type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

/** What to draw over all content, or null. */
export const CoverContext = createContext<ReactElement | null>(null);

/**
 * Draws the cover over its children, which stay mounted but hidden from screen readers. The root
 * and each modal need their own, because a modal is drawn above the root view.
 */
export function CoverHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const cover = use(CoverContext);
  return (
    <>
      <View collapsable={false} aria-hidden={cover !== null} style={tw`flex-1`}>
        {children}
      </View>
      {cover && <View style={tw`absolute inset-0 bg-background`}>{cover}</View>}
    </>
  );
}
