import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "./Figure";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Moves below the title when both do not fit. A "muted" value is set in the lighter weight. */
  value?: string;
  valueColor?: ColorName;
  /** A pill or a control after the value. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  value,
  valueColor,
  accessory,
  onPress,
  isDisabled,
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const content = (
    <View style={tw`min-h-12.5 flex-row items-center gap-3 py-2.5`}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <View style={tw`max-w-full`}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Figure variant={valueColor === "muted" ? "body" : "value"} color={valueColor}>
            {value}
          </Figure>
        )}
      </View>
      {accessory}
      {onPress && <Icon name="chevron-forward" color="muted" size={16} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
