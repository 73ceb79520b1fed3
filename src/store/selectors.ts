import type { StoredState, StoreState } from "./state";
import type { DraftMonth, LockedMonth } from "../domain/month";
import { getNextMonthToClose } from "../domain/monthOrder";
import type { NetWorthSnapshot } from "../domain/netWorth";
import type { Settings } from "../domain/settings";
import { isSameMonth, type YearMonth } from "../domain/yearMonth";
import { isKnownCurrency } from "../utils/currencies";

export function getSettings({ settings }: StoredState): Settings {
  if (!settings) throw new Error("settings is null: onboarding is not complete");
  return settings;
}

export function getLatestSnapshot({ snapshots }: StoredState): NetWorthSnapshot {
  const snapshot = snapshots.at(-1);
  if (!snapshot) throw new Error("snapshots is empty: onboarding is not complete");
  return snapshot;
}

/**
 * Returns the month that Monthly Close opens, which is in the future when the user is caught up.
 * The result is a new object, so a component selects it through `useShallow`.
 */
export function getOpenMonth({ draft, lockedMonths, currentMonth }: StoreState): YearMonth {
  const { year, month } = draft ?? getNextMonthToClose(lockedMonths, currentMonth);
  return { year, month };
}

export function getDraft({ draft }: StoredState): DraftMonth {
  if (!draft) throw new Error("draft is null: call openDraft first");
  return draft;
}

/** Returns the saved currency or, before onboarding, the one that the device suggests. */
export function getDisplayCurrency({ settings, locale: { currencyCode } }: StoreState): string {
  if (settings) return settings.currency;
  return currencyCode !== null && isKnownCurrency(currencyCode) ? currencyCode : "USD";
}

export function findLockedMonth(
  { lockedMonths }: StoredState,
  yearMonth: YearMonth,
): LockedMonth | undefined {
  return lockedMonths.find((lockedMonth) => isSameMonth(lockedMonth, yearMonth));
}

export function getLockedMonth(state: StoredState, { year, month }: YearMonth): LockedMonth {
  const lockedMonth = findLockedMonth(state, { year, month });
  if (!lockedMonth) throw new Error(`lockedMonths has no month with year ${year}, month ${month}`);
  return lockedMonth;
}
