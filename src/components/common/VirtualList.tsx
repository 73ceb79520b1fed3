import { memo, type ReactElement, type Ref } from "react";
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

interface CardSliceProps<Item> extends Pick<VirtualListProps<Item>, "renderRow"> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

function CardSlice<Item>({ item, renderRow, isFirst, isLast }: CardSliceProps<Item>): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        "border-l border-r border-border bg-surface px-4",
        isFirst && "rounded-t-card border-t",
        isLast && "rounded-b-card border-b",
      )}
    >
      {!isFirst && <View style={tw`h-px bg-border`} />}
      {renderRow(item)}
    </View>
  );
}

// `memo` drops the type parameter.
const MemoizedCardSlice = memo(CardSlice) as typeof CardSlice;

/** A virtualised `ListGroup`: each row draws its own slice of the shared card. */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(getKey(item))}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
      renderItem={({ item, index }) => (
        <MemoizedCardSlice
          item={item}
          renderRow={renderRow}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
      {...listProps}
    />
  );
}
