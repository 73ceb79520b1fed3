import type Decimal from "decimal.js";
import { useForm } from "react-hook-form";

import { TARGET_RANGE_MESSAGE, validateTargetPct } from "../../domain/validation";
import { useNumberFormatter } from "../../formatting/FormatterProvider";
import { type AmountController, useAmountController } from "../../hooks/useAmountController";

/** A form with one field, the savings-rate target. */
export function useTargetForm(initialTargetPct: Decimal | number): AmountController {
  const { formatNumber } = useNumberFormatter();
  const { control } = useForm({
    mode: "onChange",
    defaultValues: { targetPct: formatNumber(initialTargetPct, 2) },
  });
  return useAmountController({
    control,
    name: "targetPct",
    emptyMessage: TARGET_RANGE_MESSAGE,
    validateAmount: validateTargetPct,
  });
}
