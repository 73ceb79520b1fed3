import { findLockWarnings } from "./lockWarnings";
import {
  AHEAD_MONTH,
  buildLockedMonths,
  buildMonthTotals,
  CURRENT_MONTH,
  repeatMonth,
} from "../../test/support/builders";

function findWarnings(totals, history = repeatMonth({ income: 3000, spent: 1500 }, 3)) {
  return findLockWarnings(
    { year: 2026, month: 12, ...buildMonthTotals(totals) },
    buildLockedMonths(history),
    CURRENT_MONTH,
  );
}

it.each([
  [3000, 1500, []],
  [9000, 4500, []],
  [1000, 500, []],
  [3000, 0, ["noSpending"]],
  [9001, 1500, ["highIncome"]],
  [999, 1500, ["lowIncome"]],
  [3000, 4501, ["highSpending"]],
  [3000, 499, ["lowSpending"]],
  [6000, 599, ["highRate"]],
])("for income %d and spending %d returns %j", (income, spent, expected) => {
  expect(findWarnings({ income, spent })).toEqual(expected);
});

it("warns about the current month", () => {
  expect(
    findLockWarnings({ ...CURRENT_MONTH, ...buildMonthTotals(AHEAD_MONTH) }, [], CURRENT_MONTH),
  ).toEqual(["monthNotEnded"]);
});

it("takes the median of only the last 12 months", () => {
  const history = [...repeatMonth({ income: 100, spent: 50 }, 13), ...repeatMonth(AHEAD_MONTH, 12)];

  expect(findWarnings(AHEAD_MONTH, history)).toEqual([]);
});
