import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { Glow } from "./Glow";
import { useTheme } from "../../theme/ThemeProvider";

const GUTTER = 16;
const FOOTER_PADDING = 12;

export interface ScreenFrameProps {
  /** Without a header, the content starts below the status bar. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Shown in a banner that stays in view while the content scrolls. */
  errorMessage?: string | null;
  /** "glow" is the composition of onboarding and the Paywall. */
  variant?: "standard" | "glow";
}

/** Returns the padding of the scrolling content inside a `ScreenFrame`. */
export function useContentStyle(hasFooter: boolean): StyleProp<ViewStyle> {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (hasFooter ? 0 : insets.bottom);
  return [tw`w-full max-w-content grow self-center px-4 pt-3.5`, { paddingBottom }];
}

/** The fixed parts of a screen. `Screen` and `ListScreen` add the scrolling content. */
export function ScreenFrame({
  header,
  footer,
  errorMessage,
  variant = "standard",
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads for.
      keyboardVerticalOffset={-insets.bottom}
      style={tw`flex-1 bg-background`}
    >
      {variant === "glow" && <Glow />}
      {header ?? <View style={{ height: insets.top }} />}
      {errorMessage != null && (
        <View style={tw`px-4 pb-1 pt-3`}>
          <Banner variant="error" message={errorMessage} />
        </View>
      )}
      {children}
      {Boolean(footer) && (
        <View
          style={[
            tw.style(variant === "standard" && "border-t border-border bg-surface"),
            { paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + insets.bottom },
          ]}
        >
          <View style={tw`w-full max-w-content gap-2 self-center px-4`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
