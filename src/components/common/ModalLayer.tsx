import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, use, useEffect, useLayoutEffect } from "react";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CoverContext, CoverHost } from "./CoverHost";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../theme/ThemeProvider";

/** Android shows the dialog before its window has focus, and ignores a keyboard request until then. */
const ANDROID_WINDOW_FOCUS_DELAY_MS = 150;

interface ModalLayerProps {
  /** For screen readers. */
  label: string;
  /** Called for Android Back, a tap on the scrim and VoiceOver's escape gesture. */
  onClose(): void;
  onShow?(): void;
  children: ReactNode;
}

/**
 * The app's only native modal: a scrim that avoids the keyboard. It is open while it is mounted.
 * iOS presents one modal at a time, so never mount two, or swap one for another in one render.
 */
export function ModalLayer({ label, onClose, onShow, children }: ModalLayerProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, 0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isCovered = use(CoverContext) !== null;
  const navigation = useNavigation();

  // A new `KeyboardAvoidingView` does not know about a keyboard that is already up.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A modal would otherwise stay above a screen that opens over its own, as the reminder's does.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);

  function notifyShown(): void {
    if (Platform.OS === "android") setTimeout(() => onShow?.(), ANDROID_WINDOW_FOCUS_DELAY_MS);
    else onShow?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={isCovered ? BackHandler.exitApp : onClose}
      onShow={notifyShown}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={tw`flex-1`}>
        <CoverHost>
          <Animated.View style={[tw`absolute inset-0 bg-slate-950/70`, scrimStyle]} />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={tw`flex-1`}
          >
            <View onAccessibilityEscape={onClose} style={[tw`flex-1`, { paddingTop: insets.top }]}>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={onClose}
                style={tw`absolute inset-0`}
              />
              {children}
            </View>
          </KeyboardAvoidingView>
        </CoverHost>
      </GestureHandlerRootView>
    </Modal>
  );
}
