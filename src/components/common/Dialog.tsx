import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { MessageBlock, type MessageBlockProps } from "./MessageBlock";
import { ModalLayer } from "./ModalLayer";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useTheme } from "../../theme/ThemeProvider";

const ENTRY_SCALE = 0.94;

interface DialogProps extends MessageBlockProps {
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  errorMessage?: string | null;
  children?: ReactNode;
}

/** A confirmation, open while it is mounted. It cannot be cancelled while `confirmButton` is busy. */
export function Dialog({
  confirmButton,
  cancelLabel = "Cancel",
  onCancel,
  errorMessage,
  children,
  ...messageProps
}: DialogProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const scale = useAnimatedNumber(1, ENTRY_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <ModalLayer label={messageProps.title} onClose={() => !confirmButton.isBusy && onCancel()}>
      <Animated.View
        style={[
          tw`m-auto max-h-[96%] w-[90%] max-w-100 shrink rounded-sheet border border-inputBorder bg-surface`,
          scaleStyle,
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 px-4 pt-5`}>
          <MessageBlock {...messageProps} />
          {children}
        </ScrollView>
        <View style={tw`gap-2 p-4`}>
          {errorMessage != null && <Banner variant="error" message={errorMessage} />}
          <ButtonRow>
            <Button
              variant="neutral"
              label={cancelLabel}
              isDisabled={confirmButton.isBusy}
              onPress={onCancel}
            />
            <Button {...confirmButton} />
          </ButtonRow>
        </View>
      </Animated.View>
      <View style={{ height: insets.bottom }} />
    </ModalLayer>
  );
}
