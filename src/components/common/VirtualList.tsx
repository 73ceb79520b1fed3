import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps, View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

export interface VirtualListProps<Item> extends Pick<
  FlatListProps<Item>,
  | "ListHeaderComponent"
  | "ListFooterComponent"
  | "ListEmptyComponent"
  | "contentContainerStyle"
  | "onLayout"
> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  getKey(item: NoInfer<Item>): string | number;
  renderRow(item: Item): ReactElement;
}

/** A virtualised `ListGroup`: each row draws its own slice of the shared card. */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { tw } = useTheme();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(getKey(item))}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
      renderItem={({ item, index }) => (
        <View
          style={tw.style(
            "border-l border-r border-border bg-surface px-4",
            index === 0 && "rounded-t-card border-t",
            index === items.length - 1 && "rounded-b-card border-b",
          )}
        >
          {index > 0 && <View style={tw`h-px bg-border`} />}
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}
