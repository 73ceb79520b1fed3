import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { CaptionedTitle } from "./CaptionedTitle";
import { Figure } from "./Figure";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";
import { CARD_INSET_WIDTH } from "../../theme/layout";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

// Each width includes the gap beside it.
const ICON_WIDTH = 50;
const ACCESSORY_WIDTH = 56;
const CHEVRON_WIDTH = 28;
/** A row without controls can be inside a dialog. */
const DIALOG_MARGIN_WIDTH = 42;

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
  const controlsWidth =
    (icon ? ICON_WIDTH : 0) + (accessory ? ACCESSORY_WIDTH : 0) + (onPress ? CHEVRON_WIDTH : 0);
  const insetWidth = CARD_INSET_WIDTH + Math.max(controlsWidth, DIALOG_MARGIN_WIDTH);
  const content = (
    <View style={tw`min-h-12.5 flex-row items-center gap-3 py-2.5`}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <CaptionedTitle color={titleColor} title={title} caption={subtitle} />
        {value !== undefined && (
          <Figure
            insetWidth={insetWidth}
            variant={valueColor === "muted" ? "body" : "value"}
            color={valueColor}
          >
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
