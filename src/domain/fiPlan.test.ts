import {
  calculateCoastMonthCount,
  calculateMilestones,
  findRequiredSavingsRatePct,
} from "./fiPlan";
import { buildFiInput, buildForecast } from "../../test/support/builders";

function listMilestones(overrides) {
  return calculateMilestones(buildFiInput(overrides)).map(({ fiNumberPct, monthCount }) => [
    fiNumberPct,
    monthCount,
  ]);
}

it("dates each milestone", () => {
  expect(listMilestones()).toEqual([
    [25, 42],
    [50, 94],
    [70, 129],
    [100, 173],
    [120, 199],
  ]);
});

it("starts with debt-free when net worth is negative", () => {
  expect(listMilestones({ netWorth: -20_000 })[0]).toEqual([0, 11]);
});

it("agrees with the FI date that nothing more is reachable without saving", () => {
  expect(listMilestones({ netWorth: 590_000, monthlySaving: 0 }).slice(2, 4)).toEqual([
    [70, 0],
    [100, null],
  ]);
});

it.each([
  [50_000, null],
  [150_000, 341],
  [590_000, 5],
])("coasts from net worth %d in %p months", (netWorth, expected) => {
  expect(calculateCoastMonthCount(buildFiInput({ netWorth }))).toBe(expected);
});

it.each([
  [50_000, 6],
  [-20_000, 13],
  [-5_000_000, null],
])("from net worth %d requires a savings rate of %p", (netWorth, expected) => {
  const { basis } = buildForecast([{ income: 4000, spent: 5000 }], { netWorth });

  expect(findRequiredSavingsRatePct(basis)).toBe(expected);
});
