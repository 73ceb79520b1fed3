import { buildDataset, generateMonths } from "../../dev/datasets";
import {
  AHEAD_MONTH,
  BEHIND_MONTH,
  buildData,
  NOW,
  repeatMonth,
} from "../../test/support/builders";

function buildSampleWithDraft() {
  const data = buildDataset("sample", NOW);
  data.months.push(
    ...buildData([{ income: 5800, spent: 2901, entryCount: 5, targetPct: 42, isDraft: true }])
      .months,
  );
  data.snapshots.unshift(
    ...[104, 118, 127, 124, 149, 166].map((thousands, index) => ({
      amountHundredths: thousands * 100_000,
      recordedAt: new Date(2024, 9 + 4 * index, 3).toISOString(),
    })),
  );
  return data;
}

function buildOverspent() {
  const data = buildData(
    [BEHIND_MONTH, { income: 4000, spent: 4600 }, { income: 4000, spent: 5000, entryCount: 3 }],
    { netWorth: -20_000 },
  );
  data.months[2].entries[0].label =
    "Emergency boiler replacement, plus the call-out fee, the new thermostat and two nights in a hotel while it was fitted";
  return data;
}

export const STATE_DATA = {
  empty: buildData(),
  oneMonth: buildData([AHEAD_MONTH]),
  threeMonths: buildDataset("three-months", NOW),
  sample: buildDataset("sample", NOW),
  sampleWithDraft: buildSampleWithDraft(),
  tenYears: buildDataset("ten-years", NOW),
  fiftyYears: buildData(generateMonths(599, 1)),
  identical: buildData(repeatMonth(AHEAD_MONTH, 3)),
  outliers: buildData([
    AHEAD_MONTH,
    { income: 1, spent: 2400 },
    BEHIND_MONTH,
    { income: 40_000, spent: 2500 },
    { income: 1, spent: 2000 },
  ]),
  overspent: buildOverspent(),
  noSpending: buildData([{ income: 4000, spent: 0 }]),
  reached: buildData([AHEAD_MONTH], { netWorth: 750_000 }),
  distant: buildData([{ income: 3500, spent: 2625 }], { netWorth: -60_000 }),
  caughtUp: buildData([AHEAD_MONTH], { firstMonth: { year: 2027, month: 1 } }),
};

/** Returns `data` in `currency`, with months multiplied by `factor` and net worth by `netWorthFactor`. */
export function convertData(data, { currency, factor = 1, netWorthFactor = factor }) {
  return {
    settings: { ...data.settings, currency },
    snapshots: data.snapshots.map((snapshot) => ({
      ...snapshot,
      amountHundredths: snapshot.amountHundredths * netWorthFactor,
    })),
    months: data.months.map((month) => ({
      ...month,
      incomeHundredths: month.incomeHundredths * factor,
      entries: month.entries.map((entry) => ({
        ...entry,
        amountHundredths: entry.amountHundredths * factor,
      })),
    })),
  };
}
