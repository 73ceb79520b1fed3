import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ScreenFrame, type ScreenFrameProps, useContentStyle } from "./ScreenFrame";
import { VirtualList, type VirtualListProps } from "./VirtualList";
import { useTheme } from "../../theme/ThemeProvider";

interface ListScreenProps<Item>
  extends
    ScreenFrameProps,
    Pick<VirtualListProps<Item>, "items" | "getKey" | "renderRow" | "ref" | "onLayout"> {
  /** Scrolls above the list. */
  children?: ReactNode;
  /** Scrolls below the list. */
  trailingContent?: ReactNode;
}

/** A screen whose main content is one virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  ref,
  onLayout,
  children,
  trailingContent,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { tw } = useTheme();
  const contentStyle = useContentStyle(frameProps.footer);
  return (
    <ScreenFrame {...frameProps}>
      <VirtualList
        ref={ref}
        onLayout={onLayout}
        items={items}
        getKey={getKey}
        renderRow={renderRow}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={children ? <View style={tw`gap-3 pb-3`}>{children}</View> : null}
        ListFooterComponent={
          trailingContent ? (
            <View style={tw.style("gap-3", items.length > 0 && "pt-3")}>{trailingContent}</View>
          ) : null
        }
      />
    </ScreenFrame>
  );
}
