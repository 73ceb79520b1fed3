import type Decimal from "decimal.js";
import { type ReactElement, useState } from "react";

import { NumberField, type NumberFieldProps } from "./NumberField";
import { useAmountFormatter, useUnmaskedAmountFormatter } from "../../formatting/FormatterProvider";
import { HIDDEN_AMOUNT } from "../../utils/amountFormatter";

interface AmountFieldProps extends Omit<NumberFieldProps, "prefix" | "suffix" | "placeholder"> {
  /** The parsed value of `text`, shown beneath it before `hint`. */
  amount: Decimal | null;
}

/** A money field. While amounts are hidden, it shows its text only when it has focus. */
export function AmountField({
  text,
  amount,
  hint,
  onFocusChange,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const displayFormatter = useAmountFormatter();
  const unmaskedFormatter = useUnmaskedAmountFormatter();
  const { currencySymbol, isHidden, formatAmount } = isFocused
    ? unmaskedFormatter
    : displayFormatter;
  const isMasked = isHidden && text !== "";
  const hintParts = [amount && formatAmount(amount), hint].filter(Boolean);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <NumberField
      {...fieldProps}
      prefix={currencySymbol}
      text={isMasked ? "" : text}
      placeholder={isMasked ? HIDDEN_AMOUNT : undefined}
      hint={hintParts.length > 0 ? hintParts.join(" · ") : undefined}
      onFocusChange={changeFocus}
    />
  );
}
