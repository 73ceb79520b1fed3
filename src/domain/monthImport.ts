import type Decimal from "decimal.js";

import { getIncomeLimit } from "./limits";
import { findLockWarnings, type LockWarning } from "./lockWarnings";
import type { DraftMonth, LockedMonth, MonthTotals } from "./month";
import { hasContent } from "./monthFigures";
import { getEarliestFirstMonth } from "./monthOrder";
import type { Settings } from "./settings";
import {
  validateDraftIncome,
  validateEntryCount,
  validateTargetPct,
  type ValidationMessage,
} from "./validation";
import { addMonths, isMonthAfter, isSameMonth, type YearMonth } from "./yearMonth";

export interface SourceMonth extends YearMonth {
  readonly income: Decimal;
  readonly spent: Decimal;
  readonly targetPct: Decimal | null;
}

export interface ImportOptions {
  readonly replacesMonths: boolean;
  /** Whether the current month's row replaces a draft of that month that has content. */
  readonly replacesCurrentDraft: boolean;
  readonly locksCurrentMonth: boolean;
  readonly recordsZeroIncomeAsOne: boolean;
}

export interface ImportContext {
  readonly lockedMonths: readonly LockedMonth[];
  readonly draft: DraftMonth | null;
  readonly currentMonth: YearMonth;
  readonly settings: Pick<Settings, "currency" | "defaultTargetPct">;
}

export type ImportAction =
  "lock" | "draft" | "skipLocked" | "skipEarlier" | "skipFuture" | "skipTooOld" | "skipDraft";

export interface PlannedMonth extends YearMonth, MonthTotals {
  readonly action: ImportAction;
  /** A rule that this month breaks, which blocks the import. */
  readonly errorMessage: ValidationMessage;
  readonly warnings: readonly LockWarning[];
}

export interface ImportPlan {
  /** Every source month, skipped ones included. */
  readonly months: readonly PlannedMonth[];
  /** The months to lock, then the draft if there is one. */
  readonly importedMonths: readonly PlannedMonth[];
  /** The month after the last locked one, when the source starts later than that. */
  readonly missingMonth: YearMonth | null;
  /** Whether the existing draft is the month after the imported ones, and so survives. */
  readonly keepsDraft: boolean;
  readonly isValid: boolean;
}

function chooseAction(
  month: YearMonth,
  keptMonths: readonly YearMonth[],
  { currentMonth, draft }: ImportContext,
  { locksCurrentMonth, replacesCurrentDraft }: ImportOptions,
): ImportAction {
  const lastKeptMonth = keptMonths.at(-1);
  if (lastKeptMonth && !isMonthAfter(month, lastKeptMonth)) {
    return isMonthAfter(keptMonths[0], month) ? "skipEarlier" : "skipLocked";
  }
  if (isMonthAfter(month, currentMonth)) return "skipFuture";
  if (isMonthAfter(getEarliestFirstMonth(currentMonth), month)) return "skipTooOld";
  if (!isSameMonth(month, currentMonth) || locksCurrentMonth) return "lock";
  const hasOwnDraft = draft !== null && isSameMonth(draft, month) && hasContent(draft);
  return hasOwnDraft && !replacesCurrentDraft ? "skipDraft" : "draft";
}

function validateTotals(
  { income, spent, targetPct }: MonthTotals,
  action: ImportAction,
  currency: string,
): ValidationMessage {
  if (action === "lock" && income.isZero()) return "A month can't be locked with an income of 0.";
  const entryCount = Math.ceil(spent.toNumber() / getIncomeLimit(currency));
  return (
    validateDraftIncome(income, currency) ??
    validateTargetPct(targetPct) ??
    validateEntryCount(entryCount)
  );
}

function isImported({ action }: Pick<PlannedMonth, "action">): boolean {
  return action === "lock" || action === "draft";
}

/** Applies the rules of Monthly Close to `sourceMonths`, which are consecutive and in order. */
export function planMonthImport(
  sourceMonths: readonly SourceMonth[],
  context: ImportContext,
  options: ImportOptions,
): ImportPlan {
  const { lockedMonths, draft, currentMonth, settings } = context;
  const keptMonths = options.replacesMonths ? [] : lockedMonths;
  const history: MonthTotals[] = [...keptMonths];

  function planMonth({ year, month, income, spent, targetPct }: SourceMonth): PlannedMonth {
    const action = chooseAction({ year, month }, keptMonths, context, options);
    const raisesIncome = action === "lock" && income.isZero() && options.recordsZeroIncomeAsOne;
    const totals = {
      year,
      month,
      spent,
      income: raisesIncome ? income.plus(1) : income,
      targetPct: targetPct ?? settings.defaultTargetPct,
    };
    const errorMessage = isImported({ action })
      ? validateTotals(totals, action, settings.currency)
      : null;
    if (action !== "lock" || errorMessage !== null)
      return { ...totals, action, errorMessage, warnings: [] };

    const warnings = findLockWarnings(totals, history, currentMonth);
    history.push(totals);
    return { ...totals, action, errorMessage, warnings };
  }

  const months = sourceMonths.map(planMonth);
  const importedMonths = months.filter(isImported);
  const lastImportedMonth = importedMonths.at(-1);
  if (!lastImportedMonth)
    return { months, importedMonths, missingMonth: null, keepsDraft: true, isValid: false };

  const lastKeptMonth = keptMonths.at(-1);
  const expectedMonth = lastKeptMonth ? addMonths(lastKeptMonth, 1) : importedMonths[0];
  const missingMonth = isSameMonth(importedMonths[0], expectedMonth) ? null : expectedMonth;
  return {
    months,
    importedMonths,
    missingMonth,
    keepsDraft:
      draft !== null &&
      lastImportedMonth.action === "lock" &&
      isSameMonth(draft, addMonths(lastImportedMonth, 1)),
    isValid:
      missingMonth === null && importedMonths.every(({ errorMessage }) => errorMessage === null),
  };
}
