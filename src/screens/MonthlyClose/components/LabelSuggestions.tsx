import { memo, type ReactElement, useCallback } from "react";
import { ScrollView } from "react-native";

import { Chip } from "../../../components/common";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { loadRecentLabels } from "../../../store/entryActions";
import { useStore } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";

const MAX_CHIP_COUNT = 8;

interface LabelSuggestionsProps {
  text: string;
  onSelect(label: string): void;
}

/** Chips for the recent labels that contain `text`. */
export const LabelSuggestions = memo(function LabelSuggestions({
  text,
  onSelect,
}: LabelSuggestionsProps): ReactElement | null {
  const { tw } = useTheme();
  const store = useStore();
  const recentLabels = useAsyncValue(useCallback(() => loadRecentLabels(store), [store]));
  const query = text.trim().toLowerCase();
  const suggestions = (recentLabels.status === "loaded" ? recentLabels.value : [])
    .filter((label) => label.toLowerCase().includes(query))
    .slice(0, MAX_CHIP_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 -my-1`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {suggestions.map((label) => (
        <Chip
          key={label}
          label={label}
          variant={label === text ? "tinted" : "neutral"}
          onPress={() => onSelect(label)}
        />
      ))}
    </ScrollView>
  );
});
