import { calculateHistoricalRange, hasHistoricalRange } from "./historicalRange";
import { buildFiInput } from "../../test/support/builders";

it.each([
  [50000, 2000, 600000, "conservative", 136, 145, 194, 256],
  [50000, 2000, 600000, "balanced", 141, 133, 168, 228],
  [50000, 2000, 600000, "aggressive", 146, 105, 141, 204],
  [0, 500, 1350000, "balanced", 109, 550, null, null],
])(
  "replays net worth %d, saving %d and FI number %d with %s allocation",
  (
    netWorth,
    monthlySaving,
    fiNumber,
    allocation,
    pathCount,
    p10MonthCount,
    p50MonthCount,
    p90MonthCount,
  ) => {
    const range = calculateHistoricalRange(
      buildFiInput({ netWorth, monthlySaving, fiNumber, allocation }),
    );

    expect(range).toEqual({ pathCount, p10MonthCount, p50MonthCount, p90MonthCount });
  },
);

it("reaches FI sooner with income growth", () => {
  expect(
    calculateHistoricalRange({ ...buildFiInput(), incomeGrowthPct: 3 }).p50MonthCount,
  ).toBeLessThan(168);
});

it.each([
  [{}, true],
  [{ netWorth: 600_000 }, false],
  [{ monthlySaving: 0 }, false],
])("hasHistoricalRange with %j is %p", (overrides, expected) => {
  expect(hasHistoricalRange(buildFiInput(overrides))).toBe(expected);
});
