import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Text } from "./Text";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { TRANSITION } from "../../theme/motion";
import { useTheme } from "../../theme/ThemeProvider";

const ENTRY_OFFSET = 320;
const DRAG_ACTIVATION_OFFSET = 10;
const DISMISS_OFFSET = 80;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Focus a field here: on Android, `autoFocus` in a modal does not raise the keyboard. */
  onShow?(): void;
  errorMessage?: string | null;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** The children of "list" and "search" include a `VirtualList`; "search" keeps a fixed height. */
  variant?: "form" | "list" | "search";
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  onShow,
  errorMessage,
  footer,
  variant = "form",
  children,
}: SheetProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useAnimatedNumber(0, ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_OFFSET)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TRANSITION));
      if (translationY > DISMISS_OFFSET) onClose();
    });

  return (
    <ModalLayer label={title} onClose={onClose} onShow={onShow}>
      <Animated.View
        style={[
          tw`mt-auto max-h-[97%] w-full max-w-content self-center rounded-t-sheet border-t border-border bg-surface`,
          variant === "search" && tw`h-[90%]`,
          { paddingBottom: insets.bottom },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={tw`pl-4 pr-2 pt-2`}>
            <View style={tw`h-1 w-10 self-center rounded-full bg-inputBorder`} />
            <View style={tw`flex-row items-center`}>
              <Text role="heading" variant="title" style={tw`flex-1`}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {variant !== "form" ? (
          <View style={tw`shrink grow gap-3 px-4 pb-3`}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-4 pb-3`}
          >
            {children}
          </ScrollView>
        )}
        {(errorMessage != null || Boolean(footer)) && (
          <View style={tw`gap-2 px-4 pb-3`}>
            {errorMessage != null && <Banner variant="error" message={errorMessage} />}
            {footer}
          </View>
        )}
      </Animated.View>
    </ModalLayer>
  );
}
