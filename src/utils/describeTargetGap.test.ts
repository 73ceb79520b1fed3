import { describeTargetGap } from "./describeTargetGap";
import { createNumberFormatter } from "./numberFormatter";
import { buildMonthTotals } from "../../test/support/builders";

it.each([
  [2180, "5.5 pts ahead of target"],
  [2440, "1 pt behind target"],
  [2400, "On target"],
  [2400.5, "Just behind target"],
  [90_000, "Far behind target"],
])("describes spending %d of 4000 as %j", (spent, expected) => {
  expect(
    describeTargetGap(buildMonthTotals({ income: 4000, spent }), createNumberFormatter(".")),
  ).toBe(expected);
});
