import type Decimal from "decimal.js";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import type { ValidationMessage } from "../domain/validation";
import { useNumberFormatter } from "../formatting/FormatterProvider";
import { parseAmount } from "../utils/parseAmount";

interface AmountControllerOptions<Values extends FieldValues> {
  control: Control<Values>;
  /** A field whose value is the typed text. */
  name: Path<Values>;
  emptyMessage: string;
  validateAmount(amount: Decimal): ValidationMessage;
}

export interface AmountController {
  readonly text: string;
  /** The value of `text`, or null while it is empty or invalid. */
  readonly amount: Decimal | null;
  /** Why `amount` is null, whether or not the user has typed yet. */
  readonly validationMessage: ValidationMessage;
  /** `validationMessage` once the user has typed or submitted. */
  readonly errorMessage: string | undefined;
  setText(text: string): void;
  /** Returns what `amount` would be for `text`. */
  readAmount(text: string): Decimal | null;
}

/** Registers a typed amount or percentage with a react-hook-form form. */
export function useAmountController<Values extends FieldValues>({
  control,
  name,
  emptyMessage,
  validateAmount,
}: AmountControllerOptions<Values>): AmountController {
  const { decimalSeparator } = useNumberFormatter();

  function parseText(text: string): Pick<AmountController, "amount" | "validationMessage"> {
    if (text.trim() === "") return { amount: null, validationMessage: emptyMessage };
    const amount = parseAmount(text, decimalSeparator);
    const validationMessage = amount
      ? validateAmount(amount)
      : `Enter a number with up to two decimals, like 12${decimalSeparator}50.`;
    return { amount: validationMessage === null ? amount : null, validationMessage };
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text: string) => parseText(text).validationMessage ?? true },
  });
  return {
    text: field.value,
    ...parseText(field.value),
    errorMessage: fieldState.error?.message,
    setText: field.onChange,
    readAmount: (text) => parseText(text).amount,
  };
}
