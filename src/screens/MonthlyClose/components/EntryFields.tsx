import type Decimal from "decimal.js";
import { type ReactElement } from "react";

import { LabelSuggestions } from "./LabelSuggestions";
import { AmountField, type NumberFieldProps, TextField } from "../../../components/common";
import { ZERO } from "../../../domain/money";
import { calculateRatePct } from "../../../domain/monthFigures";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { getDraft } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import type { EntryForm } from "../hooks/useEntryForm";

interface EntryFieldsProps extends Pick<NumberFieldProps, "inputRef"> {
  form: EntryForm;
  /** What this entry already adds to the month's spending. */
  savedAmount?: Decimal;
}

export function EntryFields({
  form,
  savedAmount = ZERO,
  inputRef,
}: EntryFieldsProps): ReactElement {
  const { formatPercent } = useNumberFormatter();
  const { income, spent } = useStoreState(getDraft);
  const { amount, text, errorMessage, setText } = form.amountField;
  const ratePct =
    amount &&
    !income.isZero() &&
    calculateRatePct({ income, spent: spent.minus(savedAmount).plus(amount) });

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
      <LabelSuggestions text={form.labelText} onSelect={form.setLabelText} />
    </>
  );
}
