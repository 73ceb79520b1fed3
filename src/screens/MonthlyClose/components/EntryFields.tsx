import type Decimal from "decimal.js";
import { type ReactElement, useCallback } from "react";
import { ScrollView } from "react-native";

import { AmountField, Chip, type NumberFieldProps, TextField } from "../../../components/common";
import { calculateRatePct } from "../../../domain/monthFigures";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { loadRecentLabels } from "../../../store/entryActions";
import { useStore } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import type { EntryForm } from "../hooks/useEntryForm";

const MAX_CHIP_COUNT = 8;

interface EntryFieldsProps extends Pick<NumberFieldProps, "inputRef"> {
  form: EntryForm;
  income: Decimal | null;
  /** The month's spending without this entry. */
  otherSpent: Decimal;
}

export function EntryFields({
  form,
  income,
  otherSpent,
  inputRef,
}: EntryFieldsProps): ReactElement {
  const { tw } = useTheme();
  const { formatPercent } = useNumberFormatter();
  const store = useStore();
  const recentLabels = useAsyncValue(useCallback(() => loadRecentLabels(store), [store]));
  const { amount, text, errorMessage, setText } = form.amountField;
  const ratePct = income && amount && calculateRatePct({ income, spent: otherSpent.plus(amount) });
  const query = form.labelText.trim().toLowerCase();
  const suggestions = (recentLabels.status === "loaded" ? recentLabels.value : [])
    .filter((label) => label.toLowerCase().includes(query))
    .slice(0, MAX_CHIP_COUNT);

  return (
    <>
      <AmountField
        label="Amount"
        text={text}
        amount={amount}
        hint={ratePct ? `your rate becomes ${formatPercent(ratePct)}` : undefined}
        errorMessage={errorMessage}
        inputRef={inputRef}
        onChangeText={setText}
      />
      <TextField
        label="Label (optional)"
        value={form.labelText}
        errorMessage={form.labelErrorMessage}
        onChangeText={form.setLabelText}
      />
      {suggestions.length > 0 && (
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
              variant={label === form.labelText ? "tinted" : "neutral"}
              onPress={() => form.setLabelText(label)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
