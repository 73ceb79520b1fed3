import {
  calculateFiProgressPct,
  calculateMonthsToFi,
  hasFiDatePassed,
  isEarlyEstimate,
  isSnapshotStale,
} from "./fiForecast";
import {
  AHEAD_MONTH,
  buildFiInput,
  buildForecast,
  NOW,
  repeatMonth,
} from "../../test/support/builders";

describe("calculateMonthsToFi", () => {
  it.each([
    [-20000, 4000, 2000, 207],
    [-60000, 3500, 2975, null],
    [0, 4000, 200, 16],
    [0, 4000, 3500, 556],
    [150000, 4000, 2000, 131],
    [50000, 4000, 2000, 173],
    [50000, 4000, 2500, 242],
    [50000, 4000, 5000, null],
    [600000, 4000, 2000, 0],
  ])(
    "with net worth %d, income %d and spending %d returns %p",
    (netWorth, income, spent, expected) => {
      const { basis } = buildForecast([{ income, spent }], { netWorth });

      expect(calculateMonthsToFi(basis)).toBe(expected);
    },
  );

  // retire.ly, "The most important retirement table you'll ever see" (2022), contributes at year end.
  it.each([
    [20, 36.7],
    [30, 28],
    [40, 21.6],
    [50, 16.6],
    [60, 12.4],
    [70, 8.8],
    [80, 5.6],
  ])(
    "at a rate of %d is up to half a year below the published %d years",
    (ratePct, publishedYearCount) => {
      const input = buildFiInput({
        netWorth: 0,
        monthlySaving: ratePct,
        fiNumber: (100 - ratePct) * 300,
      });

      const yearCount = calculateMonthsToFi(input) / 12;

      expect(yearCount).toBeGreaterThanOrEqual(publishedYearCount - 0.5);
      expect(yearCount).toBeLessThanOrEqual(publishedYearCount);
    },
  );

  it("returns null without saving, even when growth alone would reach the FI number", () => {
    expect(calculateMonthsToFi(buildFiInput({ netWorth: 590_000, monthlySaving: 0 }))).toBeNull();
  });
});

describe("calculateFiForecast", () => {
  it.each([
    ["no locked month", [], 0, { status: "noHistory" }],
    ["no spending", [{ income: 4000, spent: 0 }], 0, { status: "noSpending" }],
    [
      "enough net worth and negative saving",
      [{ income: 1, spent: 2000 }],
      600_000,
      { status: "reached" },
    ],
    [
      "spending equal to income",
      [{ income: 4000, spent: 4000 }],
      0,
      { status: "notReachable", reason: "noSaving" },
    ],
    [
      "too little saving",
      [{ income: 4000, spent: 3990 }],
      0,
      { status: "notReachable", reason: "beyondHorizon" },
    ],
  ])("reports the state for %s", (_, months, netWorth, expected) => {
    expect(buildForecast(months, { netWorth })).toMatchObject(expected);
  });

  it("averages only the last 12 locked months", () => {
    const { basis } = buildForecast([
      { income: 4000, spent: 99_000 },
      ...repeatMonth(AHEAD_MONTH, 12),
    ]);

    expect(basis.fiNumber.toFixed(2)).toBe("600000.00");
  });

  it("keeps the FI number exact when the mean does not terminate", () => {
    const months = [1000, 500, 500].map((spent) => ({ income: 4000, spent }));

    expect(buildForecast(months, { netWorth: 200_000 }).status).toBe("reached");
  });

  it("counts from the month of the snapshot", () => {
    const { fiMonth } = buildForecast([AHEAD_MONTH], { recordedAt: new Date(2026, 5, 15) });

    expect(fiMonth).toEqual({ year: 2040, month: 11 });
  });

  it("divides by the withdrawal rate", () => {
    expect(buildForecast([AHEAD_MONTH], { withdrawalRatePct: 3 }).monthCount).toBe(214);
  });
});

it.each([
  [2, true],
  [3, false],
])("isEarlyEstimate with %d locked months is %p", (monthCount, expected) => {
  expect(isEarlyEstimate(buildForecast(repeatMonth(AHEAD_MONTH, monthCount)).basis)).toBe(expected);
});

it.each([
  [6, false],
  [7, true],
])("hasFiDatePassed for June 2041 in month %d of 2041 is %p", (month, expected) => {
  expect(hasFiDatePassed(buildForecast([AHEAD_MONTH]), { year: 2041, month })).toBe(expected);
});

it.each([
  [9, false],
  [10, true],
])("isSnapshotStale for 9 January on %d April is %p", (day, expected) => {
  expect(isSnapshotStale({ recordedAt: NOW.toISOString() }, new Date(2027, 3, day))).toBe(expected);
});

it.each([
  [-1, 0],
  [599_999, 99],
  [900_000, 100],
])("calculateFiProgressPct at net worth %d is %d", (netWorth, expected) => {
  expect(calculateFiProgressPct(buildFiInput({ netWorth }))).toBe(expected);
});
