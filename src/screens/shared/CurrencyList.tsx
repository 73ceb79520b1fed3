import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { ChoiceRow, EmptyState, TextField, VirtualList } from "../../components/common";
import { useTheme } from "../../theme/ThemeProvider";
import { searchCurrencies } from "../../utils/currencies";

interface CurrencyListProps {
  selectedCode: string;
  onSelect(code: string): void;
  /** Shown above the search field until the user types, when the results need the room. */
  children?: ReactNode;
}

/** A search field and the matching currencies. The initial selection is listed first. */
export function CurrencyList({
  selectedCode,
  onSelect,
  children,
}: CurrencyListProps): ReactElement {
  const { tw } = useTheme();
  const [query, setQuery] = useState("");
  const [initialCode] = useState(selectedCode);
  const currencies = useMemo(() => searchCurrencies(query, initialCode), [query, initialCode]);
  return (
    <VirtualList
      ListHeaderComponent={
        <View style={tw`gap-4 pb-3`}>
          {query === "" && children}
          <TextField
            label="Search currencies"
            icon="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      items={currencies}
      getKey={({ code }) => code}
      renderRow={({ code, name }) => (
        <ChoiceRow
          role="radio"
          title={code}
          subtitle={name}
          isChecked={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          iconColor="blue"
          title="No currency found"
          message="Try its name, its country or a code such as EUR."
        />
      }
    />
  );
}
