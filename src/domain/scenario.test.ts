import { calculateScenario, calculateYearDelta, getBaselineLevers } from "./scenario";
import { buildForecast } from "../../test/support/builders";

it.each([
  [50000, 4000, 2000, null, 0, "balanced", 173, "600000.00", 0, "1846848.93"],
  [50000, 4000, 2000, 60, 0, "balanced", 127, "480000.00", -4, "2172999.30"],
  [50000, 4000, 2000, 40, 0, "balanced", 227, "720000.00", 5, "1520698.57"],
  [50000, 4000, 2000, null, 3, "balanced", 155, "600000.00", -2, "2541357.72"],
  [50000, 4000, 2000, null, 0, "conservative", 201, "600000.00", 2, "1278789.20"],
  [50000, 4000, 2000, 60, 5, "aggressive", 102, "480000.00", -6, "5268818.58"],
  [50000, 4000, 2000, 0, 0, "balanced", null, "1200000.00", null, "216097.12"],
  [50000, 4000, 2500, null, 0, "balanced", 242, "750000.00", 0, "1439160.98"],
  [150000, 4000, 2000, null, 0, "balanced", 131, "600000.00", 0, "2279043.17"],
  [-20000, 4000, 2000, null, 0, "balanced", 207, "600000.00", 0, "1544312.97"],
  [-60000, 3500, 2975, 25, 0, "balanced", 460, "787500.00", null, "454137.38"],
  [600000, 4000, 2000, null, 0, "balanced", 0, "600000.00", 0, "4223917.24"],
  [50000, 4000, 5000, null, 0, "balanced", null, "1500000.00", null, "-599278.79"],
  [0, 4000, 3500, null, 0, "balanced", 556, "1050000.00", 0, "407687.95"],
  [0, 4000, 200, null, 0, "balanced", 16, "60000.00", 0, "3098428.45"],
])(
  "projects net worth %d, income %d and spending %d with rate %p, growth %d and %s allocation",
  (netWorth, income, spent, savingsRatePct, incomeGrowthPct, allocation, ...expected) => {
    const { basis } = buildForecast([{ income, spent }], { netWorth });
    const baseline = calculateScenario(basis, getBaselineLevers(basis));

    const { monthCount, fiNumber, projection } = calculateScenario(basis, {
      savingsRatePct,
      incomeGrowthPct,
      allocation,
    });

    expect([
      monthCount,
      fiNumber.toFixed(2),
      calculateYearDelta(monthCount, baseline.monthCount),
      projection.getBalance(360).toFixed(2),
    ]).toEqual(expected);
  },
);

it.each([
  [2500, 37.5],
  [200, 95],
  [5000, -25],
])("keeps the baseline rate unrounded and unclamped at spending %d", (spent, expected) => {
  const { basis } = buildForecast([{ income: 4000, spent }]);

  expect(calculateScenario(basis, getBaselineLevers(basis)).ratePct.toNumber()).toBe(expected);
});

it.each([
  [106, 1],
  [94, -1],
  [105, 0],
  [95, 0],
])("rounds %d months against 100 to a year delta of %d", (monthCount, expected) => {
  expect(calculateYearDelta(monthCount, 100)).toBe(expected);
});
