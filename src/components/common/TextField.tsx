import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FieldMessage } from "./FieldMessage";
import { getFieldBorderColor } from "./getFieldBorderColor";
import { Icon, type IconName } from "./Icon";
import { TextInput, type TextInputProps } from "./TextInput";
import { useTheme } from "../../theme/ThemeProvider";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur" | "style"> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  icon?: IconName;
  errorMessage?: string;
}

export function TextField({
  label,
  icon,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = getFieldBorderColor(isFocused, errorMessage !== undefined);
  return (
    <View style={tw`gap-1`}>
      <View
        style={tw`flex-row items-center gap-2 rounded-control border bg-surface px-4 border-${borderColor}`}
      >
        {icon && <Icon name={icon} color="muted" size={18} />}
        <TextInput
          aria-label={label}
          placeholder={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={tw`min-h-12 min-w-0 flex-1 p-0`}
          {...inputProps}
        />
      </View>
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}
