import type { ReactElement } from "react";

import type { NetWorthForm } from "./useNetWorthForm";
import { AmountField, type NumberFieldProps, SegmentedControl } from "../../components/common";

const SIGN_LABELS = { positive: "+ I own more", negative: "− I owe more" };

interface NetWorthFieldsProps extends Pick<NumberFieldProps, "inputRef"> {
  form: NetWorthForm;
}

export function NetWorthFields({ form, inputRef }: NetWorthFieldsProps): ReactElement {
  return (
    <>
      <AmountField
        label="Net worth"
        text={form.field.text}
        amount={form.netWorth}
        errorMessage={form.field.errorMessage}
        inputRef={inputRef}
        onChangeText={form.field.setText}
      />
      <SegmentedControl
        label="Positive or negative"
        options={SIGN_LABELS}
        value={form.isNegative ? "negative" : "positive"}
        onChange={(sign) => form.setIsNegative(sign === "negative")}
      />
    </>
  );
}
