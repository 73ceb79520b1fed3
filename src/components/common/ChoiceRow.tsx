import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

const ICONS = {
  radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
} satisfies Record<string, Record<string, IconName>>;

interface ChoiceRowProps extends Omit<ListRowProps, "accessory" | "onPress"> {
  role: keyof typeof ICONS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  isDisabled,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icon = isChecked ? ICONS[role].checked : ICONS[role].unchecked;
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={isDisabled} onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        accessory={<Icon name={icon} color={isChecked ? "accent" : "muted"} size={24} />}
      />
    </Touchable>
  );
}
