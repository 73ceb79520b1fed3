import { buildHeatmapYears, calculateHeatIntensity } from "./heatmap";
import { AHEAD_MONTH, buildLockedMonths, buildSampleMonths } from "../../../test/support/builders";

it.each([
  [2400, 0],
  [2000, 0.5],
  [3000, 0.75],
  [5000, 1],
])("spending %d of 4000 at a 40%% target has intensity %d", (spent, expected) => {
  expect(calculateHeatIntensity(buildLockedMonths([{ income: 4000, spent }])[0])).toBe(expected);
});

it("lists each year's rate, newest first", () => {
  const rows = buildHeatmapYears(buildSampleMonths(), 2026);

  expect(rows.map(({ year, ratePct }) => [year, ratePct.toFixed(1)])).toEqual([
    [2026, "50.2"],
    [2025, "46.1"],
    [2024, "38.0"],
  ]);
});

it("has no rate for a year that holds only the draft", () => {
  const months = buildLockedMonths([AHEAD_MONTH], { year: 2026, month: 12 });

  expect(buildHeatmapYears(months, 2027)[0]).toEqual({ year: 2027, months: [], ratePct: null });
});
