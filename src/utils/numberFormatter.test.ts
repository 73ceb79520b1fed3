import { createNumberFormatter } from "./numberFormatter";

it.each([
  [50, "50%"],
  [37.45, "37.5%"],
  [-25, "−25%"],
  [-0.04, "0%"],
  [-999, "−999%"],
  [-1000, "below −999%"],
])("formats rate %d as %s", (ratePct, expected) => {
  expect(createNumberFormatter(".").formatPercent(ratePct)).toBe(expected);
});

it("uses the device's decimal separator", () => {
  expect(createNumberFormatter(",").formatPercent(37.5)).toBe("37,5%");
});
