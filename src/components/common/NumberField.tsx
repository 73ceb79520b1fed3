import { type ReactElement, type RefObject, useRef, useState } from "react";
import {
  Keyboard,
  Platform,
  Pressable,
  type TextInput as NativeTextInput,
  View,
} from "react-native";

import { FieldMessage } from "./FieldMessage";
import { getFieldBorderColor } from "./getFieldBorderColor";
import { Text } from "./Text";
import { TextInput } from "./TextInput";
import { useFittedFontSize } from "./useFittedFontSize";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";
import { TABULAR_NUMERALS } from "../../theme/typography";

export interface NumberFieldProps {
  label: string;
  text: string;
  onChangeText(text: string): void;
  prefix?: string;
  suffix?: string;
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  variant?: "headline" | "figure";
  /** Width of the window that the digits cannot use. */
  insetWidth?: number;
  inputRef?: RefObject<NativeTextInput | null>;
  onFocusChange?(isFocused: boolean): void;
}

export function NumberField({
  label,
  text,
  onChangeText,
  prefix,
  suffix,
  placeholder = "0",
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  variant = "headline",
  insetWidth = CARD_INSET_WIDTH,
  inputRef,
  onFocusChange,
}: NumberFieldProps): ReactElement {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef<NativeTextInput>(null);
  const ref = inputRef ?? ownRef;
  const fullText = [prefix, text, suffix].join(" ");
  const fontSize = useFittedFontSize(fullText, variant, insetWidth);
  const borderColor = getFieldBorderColor(isFocused, isInvalid);

  function focusInput(): void {
    // Android Back hides the keyboard but keeps the focus, and `focus` then does nothing.
    if (Platform.OS === "android" && !Keyboard.isVisible()) ref.current?.blur();
    ref.current?.focus();
  }

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  function renderUnit(unit: string | undefined): ReactElement | null {
    if (unit === undefined) return null;
    return (
      <Text aria-hidden variant={variant} color="muted" style={{ fontSize }}>
        {unit}
      </Text>
    );
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={tw`rounded-control border bg-surface px-4 py-3 border-${borderColor}`}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View style={tw`flex-row items-center gap-1`}>
        {renderUnit(prefix)}
        <TextInput
          ref={ref}
          aria-label={label}
          variant={variant}
          keyboardType="decimal-pad"
          value={text}
          placeholder={placeholder}
          onChangeText={onChangeText}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[tw`min-w-0 flex-1 p-0`, TABULAR_NUMERALS, { fontSize }]}
        />
        {renderUnit(suffix)}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </Pressable>
  );
}
