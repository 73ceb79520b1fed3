import { buildFinancialData, type MonthSpec } from "./buildFinancialData";
import {
  SAMPLE_FIRST_MONTH,
  SAMPLE_MONTHS,
  SAMPLE_NET_WORTH,
  SAMPLE_TARGET_PCT,
} from "./sampleHistory";
import type { FinancialData } from "../src/database/financialData";
import { addMonths, getLocalMonth } from "../src/domain/yearMonth";

export const DATASET_NAMES = ["empty", "three-months", "sample", "ten-years"] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

/** Returns months with a yearly raise and irregular, but repeatable, spending. */
export function generateMonths(monthCount: number, entryCount: number): MonthSpec[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const income = 4200 + 180 * Math.floor(index / 12);
    const spentShare = 0.55 + 0.08 * Math.sin(index ** 2) + (index % 12 === 11 ? 0.14 : 0);
    return { income, spent: Math.round(income * spentShare * 100) / 100, entryCount };
  });
}

/** Builds a history that ends in the month before `now`. */
export function buildRecentHistory(
  months: readonly MonthSpec[],
  netWorth: number,
  now: Date,
): FinancialData {
  const firstMonth = addMonths(getLocalMonth(now), -months.length);
  return buildFinancialData({ now, firstMonth, months, netWorth, targetPct: 40 });
}

/** "empty" is an onboarded user with no months. */
export function buildDataset(name: DatasetName, now: Date): FinancialData {
  switch (name) {
    case "empty":
      return buildRecentHistory([], 50_000, now);
    case "three-months":
      return buildRecentHistory(
        [2000, 3000, 1900].map((spent) => ({ income: 4000, spent, entryCount: 4 })),
        50_000,
        now,
      );
    case "ten-years":
      return buildRecentHistory(generateMonths(120, 30), 410_000, now);
    case "sample":
      return buildFinancialData({
        now,
        firstMonth: SAMPLE_FIRST_MONTH,
        months: SAMPLE_MONTHS.map(([income, spent]) => ({ income, spent, entryCount: 5 })),
        netWorth: SAMPLE_NET_WORTH,
        targetPct: SAMPLE_TARGET_PCT,
      });
  }
}
