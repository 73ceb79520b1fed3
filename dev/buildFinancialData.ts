import type { FinancialData } from "../src/database/financialData";
import type { MonthRecord } from "../src/database/monthRecords";
import type { SettingsRecord } from "../src/database/settingsRepository";
import { addMonths, type YearMonth } from "../src/domain/yearMonth";

export interface MonthSpec {
  income: number;
  /** Split into labelled entries. */
  spent: number;
  entryCount?: number;
  targetPct?: number;
  isDraft?: boolean;
}

export interface FinancialDataSpec {
  now: Date;
  firstMonth: YearMonth;
  months: readonly MonthSpec[];
  netWorth: number;
  targetPct: number;
  settings?: Partial<SettingsRecord>;
}

const LABELS = [
  "Rent",
  "Groceries",
  "Travel",
  "Eating out",
  "Utilities",
  "Transport",
  "Insurance",
  "Gifts",
  "Phone",
  "Gym",
];

function roundToHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Splits `totalHundredths` into `partCount` decreasing parts, with weights 1, 1/2, 1/3 and so on. */
function splitAmount(totalHundredths: number, partCount: number): number[] {
  const weights = Array.from({ length: partCount }, (_, index) => 1 / (index + 1));
  const totalWeight = weights.reduce((total, weight) => total + weight);
  const parts = weights.map((weight) => Math.floor((totalHundredths * weight) / totalWeight));
  parts[0] += totalHundredths - parts.reduce((total, part) => total + part);
  return parts.filter((part) => part > 0);
}

/** Builds consecutive months from plain figures, for the dev data sets, tests and benchmarks. */
export function buildFinancialData(spec: FinancialDataSpec): FinancialData {
  const createdAt = spec.now.toISOString();

  function buildMonth(
    { income, spent, entryCount = 1, targetPct = spec.targetPct, isDraft }: MonthSpec,
    index: number,
  ): MonthRecord {
    const { year, month } = addMonths(spec.firstMonth, index);
    const closedAt = new Date(year, month, 2, 12).toISOString();
    return {
      year,
      month,
      incomeHundredths: roundToHundredths(income),
      targetPctHundredths: roundToHundredths(targetPct),
      lockedAt: isDraft ? null : closedAt,
      entries: splitAmount(roundToHundredths(spent), entryCount).map(
        (amountHundredths, entryIndex) => ({
          amountHundredths,
          label: LABELS[entryIndex % LABELS.length],
          createdAt: closedAt,
        }),
      ),
    };
  }

  return {
    settings: {
      currency: "USD",
      defaultTargetPctHundredths: roundToHundredths(spec.targetPct),
      insightMode: "beginner",
      allocation: "balanced",
      withdrawalRatePctHundredths: 400,
      createdAt,
      ...spec.settings,
    },
    snapshots: [{ amountHundredths: roundToHundredths(spec.netWorth), recordedAt: createdAt }],
    months: spec.months.map(buildMonth),
  };
}
