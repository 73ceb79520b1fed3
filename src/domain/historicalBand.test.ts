import { calculateHistoricalBand } from "./historicalBand";
import { buildFiInput } from "../../test/support/builders";

// The expected values come from a separate month-by-month simulation of the 126 paths.
it.each([
  [0, 1_079_116.02, 2_548_985.2],
  [3, 1_534_083.15, 3_432_849.16],
])("with income growth %d ends between %d and %d", (incomeGrowthPct, expectedP10, expectedP90) => {
  const { p10Balances, p90Balances } = calculateHistoricalBand({
    ...buildFiInput(),
    incomeGrowthPct,
  });

  expect(p10Balances[30]).toBeCloseTo(expectedP10, 2);
  expect(p90Balances[30]).toBeCloseTo(expectedP90, 2);
});
