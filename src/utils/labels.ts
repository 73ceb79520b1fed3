import type { LockWarning } from "../domain/lockWarnings";
import type { EntryInput } from "../domain/month";
import type { Allocation, InsightMode } from "../domain/settings";

export const ALLOCATION_LABELS: Record<Allocation, string> = {
  conservative: "Conservative",
  balanced: "Balanced",
  aggressive: "Aggressive",
};

export const INSIGHT_MODE_LABELS: Record<InsightMode, string> = {
  beginner: "Beginner",
  expert: "Expert",
};

export const LOCK_WARNING_LABELS: Record<LockWarning, string> = {
  monthNotEnded: "This month still has days left.",
  noSpending: "No spending is recorded.",
  highRate: "A rate above 90% is unusual. Is all your spending in?",
  highIncome: "Income is over three times your usual.",
  lowIncome: "Income is under a third of your usual.",
  highSpending: "Spending is over three times your usual.",
  lowSpending: "Spending is under a third of your usual.",
};

export const FIRST_LOCK_NOTE =
  "Your history starts here: earlier months cannot be added afterwards.";

export function getEntryTitle({ label }: EntryInput): string {
  return label ?? "No label";
}

export function getSpendingTitle(entryCount: number): string {
  return entryCount === 0 ? "Spending" : `Spending · ${entryCount}`;
}
