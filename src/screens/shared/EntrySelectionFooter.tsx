import type { ReactElement } from "react";
import { View } from "react-native";

import type { EntrySelection } from "./useEntrySelection";
import { Banner, Button, Figure, TextLink } from "../../components/common";
import { sumEntries } from "../../domain/monthFigures";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { addEntries } from "../../store/entryActions";
import { useStore } from "../../store/StoreContext";
import { useTheme } from "../../theme/ThemeProvider";
import { formatCount } from "../../utils/formatCount";

interface EntrySelectionFooterProps {
  selection: EntrySelection;
  onAdded(): void;
}

/** The running total of the selection, and the button that adds it to the draft. */
export function EntrySelectionFooter({
  selection,
  onAdded,
}: EntrySelectionFooterProps): ReactElement {
  const store = useStore();
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { isPending, errorMessage, runAction } = useAsyncAction();
  const { selectedEntries, toggleAll } = selection;
  const isEmpty = selectedEntries.length === 0;
  return (
    <>
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <View style={tw`-my-2 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Figure accessibilityLiveRegion="polite">{`Total ${formatAmount(sumEntries(selectedEntries))}`}</Figure>
        <TextLink label={isEmpty ? "Select all" : "Select none"} onPress={toggleAll} />
      </View>
      <Button
        label={`Add ${formatCount(selectedEntries.length, "entry", "entries")}`}
        isDisabled={isEmpty}
        isBusy={isPending}
        onPress={() => runAction(() => addEntries(store, selectedEntries).then(onAdded))}
      />
    </>
  );
}
