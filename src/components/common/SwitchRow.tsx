import type { ReactElement } from "react";
import { Switch } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { useTheme } from "../../theme/ThemeProvider";

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "iconColor" | "isDisabled"
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // `Switch` does not map `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={palette.heroText}
          trackColor={{ false: palette.inputBorder, true: palette.accent }}
          ios_backgroundColor={palette.inputBorder}
          style={{ alignSelf: "center" }}
        />
      }
    />
  );
}
