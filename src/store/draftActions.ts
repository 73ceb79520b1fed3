import type { Store } from "./openStore";
import { getDraft, getSettings } from "./selectors";
import { insertDraft, lockMonth, updateMonth } from "../database/monthRepository";
import { ZERO } from "../domain/money";
import type { MonthTotals } from "../domain/month";
import { appendLockedMonths } from "../domain/monthFigures";
import { getNextMonthToClose } from "../domain/monthOrder";
import {
  assertValid,
  validateDraftIncome,
  validateFirstMonth,
  validateIncome,
  validateMonthHasStarted,
  validateTargetPct,
} from "../domain/validation";
import { isMonthAfter, type YearMonth } from "../domain/yearMonth";

export type DraftFields = Pick<MonthTotals, "income" | "targetPct">;

/** Creates the draft of the next month to close, unless one exists or it has not started. */
export function openDraft(store: Store): Promise<void> {
  return store.commit(async (connection, state) => {
    const nextMonth = getNextMonthToClose(state.lockedMonths, state.currentMonth);
    if (state.draft || isMonthAfter(nextMonth, state.currentMonth)) return {};

    const fields = { ...nextMonth, income: ZERO, targetPct: getSettings(state).defaultTargetPct };
    const id = await insertDraft(connection, fields);
    return { draft: { ...fields, id, entries: [], spent: ZERO } };
  });
}

/** Moves the draft to `firstMonth`. The schema refuses it once any month is locked. */
export function setFirstMonth(store: Store, firstMonth: YearMonth): Promise<void> {
  return store.commit(async (connection, state) => {
    assertValid(validateFirstMonth(firstMonth, state.currentMonth));
    const draft = { ...getDraft(state), year: firstMonth.year, month: firstMonth.month };
    await updateMonth(connection, draft.id, draft);
    return { draft };
  });
}

export function saveDraftFields(store: Store, fields: DraftFields): Promise<void> {
  return store.commit(async (connection, state) => {
    assertValid(validateDraftIncome(fields.income, getSettings(state).currency));
    assertValid(validateTargetPct(fields.targetPct));
    const draft = { ...getDraft(state), ...fields };
    await updateMonth(connection, draft.id, draft);
    return { draft };
  });
}

export function lockDraft(store: Store): Promise<void> {
  return store.commit(async (connection, state) => {
    const { entries, ...totals } = getDraft(state);
    assertValid(validateIncome(totals.income, getSettings(state).currency));
    assertValid(validateMonthHasStarted(totals, state.currentMonth));

    const lockedAt = store.services.clock.getNow().toISOString();
    await lockMonth(connection, totals.id, lockedAt);
    return {
      draft: null,
      lockedMonths: appendLockedMonths(state.lockedMonths, [{ ...totals, lockedAt }]),
      forecastBeforeLock: state.forecast,
    };
  });
}
