import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useContentStyle } from "./ScreenFrame";
import { VirtualList, type VirtualListProps } from "./VirtualList";
import { useTheme } from "../../theme/ThemeProvider";

export interface ScreenListProps<Item> extends Pick<
  VirtualListProps<Item>,
  "items" | "getKey" | "renderRow" | "ref" | "onLayout"
> {
  hasFooter: boolean;
  /** Scrolls above the list. */
  children?: ReactNode;
  /** Scrolls below the list. */
  trailingContent?: ReactNode;
}

/** A virtualised list as the scrolling content of a `ScreenFrame`. */
export function ScreenList<Item>({
  hasFooter,
  children,
  trailingContent,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const contentStyle = useContentStyle(hasFooter);
  const trailingStyle = tw.style("gap-3", listProps.items.length > 0 && "pt-3");
  return (
    <VirtualList
      {...listProps}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={children ? <View style={tw`gap-3 pb-3`}>{children}</View> : null}
      ListFooterComponent={
        trailingContent ? <View style={trailingStyle}>{trailingContent}</View> : null
      }
    />
  );
}
