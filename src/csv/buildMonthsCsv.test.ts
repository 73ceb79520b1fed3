import fc from "fast-check";

import { buildMonthsCsv } from "./buildMonthsCsv";
import { parseMonthlyCsv } from "./parseMonthlyCsv";
import { buildLockedMonths } from "../../test/support/builders";

it("writes no minus sign on a figure that rounds to zero", () => {
  const text = buildMonthsCsv(buildLockedMonths([{ income: 100.01, spent: 60.01 }]));

  expect(text.split("\n")[1]).toBe("2025,1,100.01,40.00,60.01,40.00,0.00,0.00");
});

it("imports back with identical figures", () => {
  const createAmountArbitrary = (min, max) =>
    fc.integer({ min, max }).map((hundredths) => hundredths / 100);
  const monthArbitrary = fc.record({
    income: createAmountArbitrary(1, 1e9),
    spent: createAmountArbitrary(0, 1e10),
    targetPct: createAmountArbitrary(0, 9000),
  });
  const listFigures = (months) =>
    months.map(({ year, month, income, spent, targetPct }) =>
      [year, month, income, spent, targetPct].join(),
    );

  fc.assert(
    fc.property(fc.array(monthArbitrary, { minLength: 1 }), (figures) => {
      const months = buildLockedMonths(figures);

      expect(listFigures(parseMonthlyCsv(buildMonthsCsv(months)).months)).toEqual(
        listFigures(months),
      );
    }),
  );
});
