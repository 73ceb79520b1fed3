import { useController, useForm } from "react-hook-form";

import type { EntryInput } from "../../../domain/month";
import { validateEntryAmount, validateLabel } from "../../../domain/validation";
import { type AmountController, useAmountController } from "../../../hooks/useAmountController";
import { getSettings } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { normalizeLabel } from "../../../utils/normalizeLabel";

export interface EntryText {
  amount: string;
  label: string;
}

export const EMPTY_ENTRY_TEXT: EntryText = { amount: "", label: "" };

export interface EntryForm {
  readonly amountField: AmountController;
  readonly labelText: string;
  readonly labelErrorMessage: string | undefined;
  setLabelText(text: string): void;
  /** Calls `onValid`, or shows the fields' errors. */
  submitForm(onValid: (input: EntryInput) => unknown): Promise<void>;
  clearForm(): void;
}

export function useEntryForm(initialText: EntryText): EntryForm {
  const { currency } = useStoreState(getSettings);
  const { control, reset, trigger } = useForm({ mode: "onChange", defaultValues: initialText });
  const amountField = useAmountController({
    control,
    name: "amount",
    emptyMessage: "Enter the amount you spent.",
    validateAmount: (amount) => validateEntryAmount(amount, currency),
  });
  const label = useController({
    control,
    name: "label",
    rules: { validate: (text) => validateLabel(text.trim()) ?? true },
  });

  async function submitForm(onValid: (input: EntryInput) => unknown): Promise<void> {
    const { amount } = amountField;
    const labelText = label.field.value;
    const isValid = amount !== null && validateLabel(labelText.trim()) === null;
    await (isValid ? onValid({ amount, label: normalizeLabel(labelText) }) : trigger());
  }

  return {
    amountField,
    labelText: label.field.value,
    labelErrorMessage: label.fieldState.error?.message,
    setLabelText: label.field.onChange,
    submitForm,
    clearForm: () => reset(EMPTY_ENTRY_TEXT),
  };
}
