import { useRef, useState } from "react";
import { useForm } from "react-hook-form";

import { ZERO } from "../../../domain/money";
import { validateIncome, ZERO_INCOME_MESSAGE } from "../../../domain/validation";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { type AmountController, useAmountController } from "../../../hooks/useAmountController";
import { getErrorMessage } from "../../../hooks/useAsyncAction";
import { type DraftFields, saveDraftFields } from "../../../store/draftActions";
import { getDraft, getSettings } from "../../../store/selectors";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatAmountInput } from "../../../utils/formatAmountInput";
import { parseAmount } from "../../../utils/parseAmount";
import { useTargetForm } from "../../shared/useTargetForm";

export interface DraftForm {
  readonly income: AmountController;
  readonly target: AmountController;
  readonly saveErrorMessage: string | null;
  /** Whether a field shows invalid text, or text whose write failed. */
  readonly hasUnsavedText: boolean;
  changeIncome(text: string): void;
  changeTarget(text: string): void;
  /** Call it when a field gains or loses focus. */
  updateFallback(): void;
  /** Returns whether the write succeeded. */
  saveFields(): Promise<boolean>;
}

/** The draft's income and target. Every keystroke is saved, so nothing depends on blur or unmount. */
export function useDraftForm(): DraftForm {
  const store = useStore();
  const [initialDraft] = useState(() => getDraft(store.getState()));
  const { currency } = useStoreState(getSettings);
  const { decimalSeparator } = useNumberFormatter();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const { control } = useForm({
    mode: "onChange",
    defaultValues: {
      income: initialDraft.income.isZero()
        ? ""
        : formatAmountInput(initialDraft.income, decimalSeparator),
    },
  });
  const income = useAmountController({
    control,
    name: "income",
    emptyMessage: ZERO_INCOME_MESSAGE,
    validateAmount: (amount) => validateIncome(amount, currency),
  });
  const target = useTargetForm(initialDraft.targetPct);
  // Stored for invalid text. Otherwise "20000000" would leave its valid prefix 2000000 in the draft.
  const fallbackRef = useRef<DraftFields>(initialDraft);

  function isZeroText(text: string): boolean {
    return parseAmount(text.trim() || "0", decimalSeparator)?.isZero() ?? false;
  }

  function readFields(incomeText: string, targetText: string): DraftFields {
    return {
      income: isZeroText(incomeText)
        ? ZERO
        : (income.readAmount(incomeText) ?? fallbackRef.current.income),
      targetPct: target.readAmount(targetText) ?? fallbackRef.current.targetPct,
    };
  }

  async function saveTexts(incomeText: string, targetText: string): Promise<boolean> {
    try {
      await saveDraftFields(store, readFields(incomeText, targetText));
      setSaveErrorMessage(null);
      return true;
    } catch (error) {
      setSaveErrorMessage(getErrorMessage(error));
      return false;
    }
  }

  return {
    income,
    target,
    saveErrorMessage,
    hasUnsavedText:
      saveErrorMessage !== null || !target.amount || (!income.amount && !isZeroText(income.text)),
    changeIncome(text) {
      income.setText(text);
      void saveTexts(text, target.text);
    },
    changeTarget(text) {
      target.setText(text);
      void saveTexts(income.text, text);
    },
    updateFallback() {
      fallbackRef.current = readFields(income.text, target.text);
    },
    saveFields: () => saveTexts(income.text, target.text),
  };
}
