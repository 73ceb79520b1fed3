import { type RefObject, useMemo, useRef } from "react";
import type { FlatList, LayoutChangeEvent } from "react-native";

/** The list's top padding, which a layout event in its header omits, plus a margin below. */
const BOTTOM_OFFSET = 22;

interface FieldAutoScroll {
  readonly listRef: RefObject<FlatList | null>;
  measureList(event: LayoutChangeEvent): void;
  measureFields(event: LayoutChangeEvent): void;
  setIsFocused(isFocused: boolean): void;
}

/** Keeps the focused fields and their messages in view when the keyboard shrinks the list. */
export function useFieldAutoScroll(): FieldAutoScroll {
  const listRef = useRef<FlatList>(null);
  const metricsRef = useRef({ isFocused: false, listHeight: Infinity, fieldsBottom: 0 });

  return useMemo(() => {
    function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
      const { isFocused, listHeight, fieldsBottom } = Object.assign(metricsRef.current, changes);
      const offset = fieldsBottom + BOTTOM_OFFSET - listHeight;
      if (isFocused && offset > 0) listRef.current?.scrollToOffset({ offset });
    }

    return {
      listRef,
      measureList: ({ nativeEvent: { layout } }) => updateMetrics({ listHeight: layout.height }),
      measureFields: ({ nativeEvent: { layout } }) =>
        updateMetrics({ fieldsBottom: layout.y + layout.height }),
      setIsFocused: (isFocused) => updateMetrics({ isFocused }),
    };
  }, []);
}
