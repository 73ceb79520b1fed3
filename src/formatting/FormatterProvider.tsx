import { createContext, type ReactElement, type ReactNode, useMemo } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";
import {
  type AmountFormatter,
  createAmountFormatter,
  maskAmountFormatter,
} from "../utils/amountFormatter";
import { createNumberFormatter, type NumberFormatter } from "../utils/numberFormatter";

interface Formatters {
  readonly amount: AmountFormatter;
  readonly unmaskedAmount: AmountFormatter;
  readonly number: NumberFormatter;
}

interface FormatterProviderProps {
  currency: string;
  languageTag: string;
  decimalSeparator: string;
  areAmountsHidden: boolean;
  children: ReactNode;
}

const FormattersContext = createContext<Formatters | null>(null);
FormattersContext.displayName = "FormattersContext";

export function FormatterProvider({
  currency,
  languageTag,
  decimalSeparator,
  areAmountsHidden,
  children,
}: FormatterProviderProps): ReactElement {
  const formatters = useMemo((): Formatters => {
    const unmaskedAmount = createAmountFormatter(currency, languageTag);
    return {
      amount: areAmountsHidden ? maskAmountFormatter(unmaskedAmount) : unmaskedAmount,
      unmaskedAmount,
      number: createNumberFormatter(decimalSeparator),
    };
  }, [currency, languageTag, decimalSeparator, areAmountsHidden]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Formats every displayed amount, and masks it while amounts are hidden. */
export function useAmountFormatter(): AmountFormatter {
  return useRequiredContext(FormattersContext).amount;
}

/** Never masks. Only for a field that is being edited and the figures in a confirmation. */
export function useUnmaskedAmountFormatter(): AmountFormatter {
  return useRequiredContext(FormattersContext).unmaskedAmount;
}

export function useNumberFormatter(): NumberFormatter {
  return useRequiredContext(FormattersContext).number;
}
