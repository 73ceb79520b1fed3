import { generateMonths } from "../../../../dev/datasets";
import { buildAllInsights } from "../../../../test/support/buildAllInsights";
import {
  AHEAD_MONTH,
  BEHIND_MONTH,
  buildLockedMonths,
  buildSampleMonths,
  repeatMonth,
} from "../../../../test/support/builders";
import { calculateChartLayout } from "../../../components/charts/chartLayout";
import { buildLinePath } from "../../../components/charts/chartPaths";

function findInsight(title, months) {
  return buildAllInsights(months, 12).find((insight) => insight.title === title);
}

function formatMovingAverage(title, months, index) {
  return findInsight(title, months)
    .chart.series.find(({ label }) => label === "3-month average")
    .formatValue(index);
}

// The expected values were computed separately, in exact fractions.
it.each([
  ["Savings-rate trend", "49%", "You met your target in 10 of the last 12 months."],
  ["Income trajectory", "$5,887.50", "November was $87.50 below your average for these 12 months."],
  [
    "Spending pattern",
    "$3,002.80",
    "Your average month is $411.95 under the budget your target allows.",
  ],
  [
    "Flex Fund growth",
    "+$7,428.62",
    "Over the last 12 months, your running total against target rose by $4,943.43.",
  ],
  [
    "Worst overspend month",
    "December",
    "December averages $549.04 behind target, and it is recurring: you fell short in 2 different years.",
  ],
  [
    "Income growth",
    "+6.2%",
    "Income in Dec 2025 to Nov 2026 was higher than in Dec 2024 to Nov 2025.",
  ],
  ["Rate distribution", "40–50%", "This is your most common range, with 14 of 26 months."],
  [
    "Best and worst month",
    "61.6% and 28.1%",
    "Your rate was highest in March 2026 and lowest in December 2024.",
  ],
  [
    "Seasonality",
    "March is strongest",
    "Your rate peaks in March (60.6%) and dips in December (31.7%).",
  ],
  ["Year over year", "49%", "Your rate in Dec 2025 to Nov 2026, against 45.6% a year earlier."],
])("summarizes the sample history in %j", (title, headline, sentence) => {
  expect(findInsight(title, buildSampleMonths())).toMatchObject({ headline, sentence });
});

describe("moving average", () => {
  const months = buildLockedMonths([
    { income: 1000, spent: 1000 },
    { income: 9000, spent: 4500 },
    AHEAD_MONTH,
  ]);

  it("uses partial windows for the first two points", () => {
    const averages = [0, 1, 2].map((index) =>
      formatMovingAverage("Spending pattern", months, index),
    );

    expect(averages).toEqual(["$1,000.00", "$2,750.00", "$2,500.00"]);
  });

  it("of the rate is total saving over total income", () => {
    expect(formatMovingAverage("Savings-rate trend", months, 1)).toBe("45%");
  });

  it("includes months before the selected range", () => {
    expect(formatMovingAverage("Spending pattern", buildSampleMonths(), 0)).toBe("$3,107.20");
  });
});

it("describes a Flex Fund that moves from −1,000 to −500 as a rise", () => {
  const onTargetMonths = repeatMonth({ income: 4000, spent: 2400 }, 11);
  const months = buildLockedMonths([
    { income: 4000, spent: 3400 },
    ...onTargetMonths,
    { income: 4000, spent: 1900 },
  ]);

  expect(findInsight("Flex Fund growth", months).sentence).toMatch("rose by $500.00");
});

it("reports no overspend month when none is behind on average", () => {
  expect(
    findInsight("Worst overspend month", buildLockedMonths(repeatMonth(AHEAD_MONTH, 3))).headline,
  ).toBe("None");
});

it("does not call a single overspend recurring", () => {
  const months = buildLockedMonths([AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH]);

  expect(findInsight("Worst overspend month", months).sentence).toMatch(
    /^February .* only once\.$/,
  );
});

it.each([
  [[100, 500, 80], "−20%", "Income in Mar 2025 was lower than in Jan 2025."],
  [[1, 500, 4000], "over 999%", "Income in Mar 2025 was higher than in Jan 2025."],
  [
    [7, 100, 100, 100, 100, 110, 120],
    "+10%",
    "Income in May 2025 to Jul 2025 was higher than in Feb 2025 to Apr 2025.",
  ],
])("compares the periods of incomes %j", (incomes, headline, sentence) => {
  const months = buildLockedMonths(incomes.map((income) => ({ income, spent: 1 })));

  expect(findInsight("Income growth", months)).toMatchObject({ headline, sentence });
});

it("bins rates with an inclusive lower bound", () => {
  const months = buildLockedMonths(
    [100.01, 100, 50.01, 50, 0].map((spent) => ({ income: 100, spent })),
  );

  expect(findInsight("Rate distribution", months).chart.series[0].values).toEqual([
    1, 1, 0, 0, 0, 1, 1, 0, 0, 0, 1,
  ]);
});

it("gives a tie for best or worst to the later month", () => {
  const months = buildLockedMonths([AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH, BEHIND_MONTH]);

  expect(findInsight("Best and worst month", months).sentence).toBe(
    "Your rate was highest in March 2025 and lowest in April 2025.",
  );
});

it("compares year over year only the months that have a counterpart", () => {
  const months = buildLockedMonths([BEHIND_MONTH, ...repeatMonth(AHEAD_MONTH, 12)]);

  expect(findInsight("Year over year", months).sentence).toBe(
    "Your rate in Jan 2026, against 25% a year earlier.",
  );
});

it("clamps a charted rate at −100%", () => {
  const months = buildLockedMonths([AHEAD_MONTH, AHEAD_MONTH, { income: 1, spent: 2000 }]);

  expect(findInsight("Savings-rate trend", months).chart.series[0].values).toEqual([50, 50, -100]);
});

describe.each([
  ["three identical months", repeatMonth({ income: 4000, spent: 2400 }, 3)],
  ["all months behind", repeatMonth(BEHIND_MONTH, 14)],
  ["no spending", repeatMonth({ income: 4000, spent: 0 }, 3)],
  ["a month with income 1", [AHEAD_MONTH, { income: 1, spent: 2000 }, AHEAD_MONTH]],
  ["a bonus month", [AHEAD_MONTH, { income: 40_000, spent: 2000 }, AHEAD_MONTH]],
  ["a Flex Fund that crosses zero", [AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH]],
  ["600 months", generateMonths(600, 1)],
])("with %s on the narrowest phone", (_, figures) => {
  const insights = buildAllInsights(buildLockedMonths(figures)).map((insight) => ({
    ...insight,
    layout: calculateChartLayout(insight.chart, 254, 156),
  }));

  it("has only finite figures and coordinates", () => {
    const texts = insights.flatMap(({ headline, sentence, chart, layout }) => [
      headline,
      sentence,
      ...chart.series.map(({ values }) => buildLinePath(values, layout)),
    ]);

    expect(texts.join()).not.toMatch(/NaN|Infinity|undefined/);
  });

  it("has two or more y labels, all distinct", () => {
    for (const { layout } of insights) {
      const labels = layout.yTicks.map(({ label }) => label);

      expect(new Set(labels).size).toBe(Math.max(2, labels.length));
    }
  });

  it("spaces x labels wider than their text", () => {
    for (const { chart, layout } of insights) {
      const [first, second] = chart.createXTicks(layout.plotRight - layout.plotLeft);
      const spacing = second
        ? layout.xScale(second.position) - layout.xScale(first.position)
        : Infinity;

      expect(spacing).toBeGreaterThan(first.label.length * 8);
    }
  });
});
