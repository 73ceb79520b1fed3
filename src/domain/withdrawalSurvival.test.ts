import { STOCK_SHARE_PCT } from "./settings";
import { calculateWithdrawalSurvival } from "./withdrawalSurvival";

it.each([
  ["balanced", 4, 30, 120, 126],
  ["balanced", 4, 50, 71, 106],
  ["balanced", 3.25, 50, 105, 106],
  ["aggressive", 4, 30, 123, 126],
  ["conservative", 5, 30, 58, 126],
])(
  "with %s allocation, rate %d and %d years, %d of %d paths survive",
  (allocation, withdrawalRatePct, yearCount, survivorCount, pathCount) => {
    const input = { stockSharePct: STOCK_SHARE_PCT[allocation], withdrawalRatePct, yearCount };

    expect(calculateWithdrawalSurvival(input)).toEqual({ survivorCount, pathCount });
  },
);

// The Trinity study (1998) reports 95%, 98% and 95% of these 41 periods, with corporate bonds.
it.each([
  [100, 39],
  [75, 39],
  [50, 38],
])(
  "in the Trinity study's period with stock share %d, %d paths survive",
  (stockSharePct, survivorCount) => {
    const input = {
      stockSharePct,
      withdrawalRatePct: 4,
      yearCount: 30,
      firstYear: 1926,
      lastYear: 1995,
    };

    expect(calculateWithdrawalSurvival(input)).toEqual({ survivorCount, pathCount: 41 });
  },
);
