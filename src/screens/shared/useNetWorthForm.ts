import type Decimal from "decimal.js";
import { useController, useForm } from "react-hook-form";

import { validateNetWorth } from "../../domain/validation";
import { type AmountController, useAmountController } from "../../hooks/useAmountController";

export interface NetWorthForm {
  readonly field: AmountController;
  /** The typed amount with the chosen sign, or null while the text is invalid. */
  readonly netWorth: Decimal | null;
  readonly isNegative: boolean;
  setIsNegative(isNegative: boolean): void;
  /** Calls `onValid`, or shows the field's error. */
  submitForm(onValid: (netWorth: Decimal) => unknown): Promise<void>;
}

/** The sign is a separate control, because the iOS decimal keypad has no minus key. */
export function useNetWorthForm(isInitiallyNegative: boolean = false): NetWorthForm {
  const { control, trigger } = useForm({
    mode: "onChange",
    defaultValues: { amount: "", isNegative: isInitiallyNegative },
  });
  const signField = useController({ control, name: "isNegative" }).field;
  const field = useAmountController({
    control,
    name: "amount",
    emptyMessage: "Enter your net worth. A rough figure, or 0, is fine.",
    validateAmount: validateNetWorth,
  });
  const isNegative = signField.value || (field.amount?.isNegative() ?? false);
  const netWorth =
    isNegative && field.amount?.greaterThan(0) ? field.amount.negated() : field.amount;

  function setIsNegative(nextIsNegative: boolean): void {
    signField.onChange(nextIsNegative);
    if (field.amount?.isNegative()) field.setText(field.amount.abs().toFixed());
  }

  async function submitForm(onValid: (netWorth: Decimal) => unknown): Promise<void> {
    await (netWorth ? onValid(netWorth) : trigger());
  }

  return { field, netWorth, isNegative, setIsNegative, submitForm };
}
