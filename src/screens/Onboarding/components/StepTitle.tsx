import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { type IconName, IconTile, TitleBlock } from "../../../components/common";
import type { ColorName } from "../../../theme/palettes";

/** On a shorter window the icon would push the field under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 760;

interface StepTitleProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  message: string;
}

export function StepTitle({ icon, iconColor, title, message }: StepTitleProps): ReactElement {
  const showsIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <TitleBlock
      badge={showsIcon && <IconTile icon={icon} color={iconColor} size="large" />}
      titleLines={[title]}
      message={message}
    />
  );
}
