import * as v from "valibot";

import type { MonthRecord } from "../database/monthRecords";
import {
  HIGH_DENOMINATION_INCOME_LIMIT,
  MAX_ENTRY_COUNT,
  MAX_TARGET_PCT,
  NET_WORTH_LIMIT,
} from "../domain/limits";
import { ALLOCATIONS, INSIGHT_MODES, WITHDRAWAL_RATE_RANGE_PCT } from "../domain/settings";
import { validateLabel } from "../domain/validation";
import { countMonthsBetween } from "../domain/yearMonth";

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** `minimum` and `maximum` are in whole units. */
function createHundredthsSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return createIntegerSchema(minimum * 100, maximum * 100);
}

function hasValidOrder(month: MonthRecord, index: number, months: MonthRecord[]): boolean {
  if (index === 0) return true;
  const previousMonth = months[index - 1];
  return previousMonth.lockedAt !== null && countMonthsBetween(previousMonth, month) === 1;
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);
const targetSchema = createHundredthsSchema(0, MAX_TARGET_PCT);

// Amounts have the widest limit of any currency, because a currency change converts nothing.
const entrySchema = v.object({
  amountHundredths: createHundredthsSchema(0.01, HIGH_DENOMINATION_INCOME_LIMIT),
  label: v.nullable(
    v.pipe(
      v.string(),
      v.nonEmpty(),
      v.excludes("\0"),
      v.check((label) => validateLabel(label) === null),
    ),
  ),
  createdAt: timestampSchema,
});

const monthSchema = v.pipe(
  v.object({
    year: createIntegerSchema(1, 9999),
    month: createIntegerSchema(1, 12),
    incomeHundredths: createHundredthsSchema(0, HIGH_DENOMINATION_INCOME_LIMIT),
    targetPctHundredths: targetSchema,
    lockedAt: v.nullable(timestampSchema),
    entries: v.pipe(v.array(entrySchema), v.maxLength(MAX_ENTRY_COUNT)),
  }),
  v.check((month) => month.lockedAt === null || month.incomeHundredths > 0),
);

/** The content of a version 1 backup, with every invariant of the database schema. */
export const backupSchema = v.object({
  createdAt: timestampSchema,
  settings: v.object({
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
    defaultTargetPctHundredths: targetSchema,
    insightMode: v.picklist(INSIGHT_MODES),
    allocation: v.picklist(ALLOCATIONS),
    withdrawalRatePctHundredths: v.pipe(
      createHundredthsSchema(WITHDRAWAL_RATE_RANGE_PCT.minimum, WITHDRAWAL_RATE_RANGE_PCT.maximum),
      v.multipleOf(WITHDRAWAL_RATE_RANGE_PCT.step * 100),
    ),
    createdAt: timestampSchema,
  }),
  snapshots: v.pipe(
    v.array(
      v.object({
        amountHundredths: createHundredthsSchema(-NET_WORTH_LIMIT, NET_WORTH_LIMIT),
        recordedAt: timestampSchema,
      }),
    ),
    v.nonEmpty(),
  ),
  months: v.pipe(v.array(monthSchema), v.checkItems(hasValidOrder)),
});
