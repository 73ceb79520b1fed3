import { execFileSync } from "node:child_process";

import { addMonths, countMonthsBetween } from "./yearMonth";

it.each([
  [1, { year: 2027, month: 1 }],
  [-12, { year: 2025, month: 12 }],
  [147, { year: 2039, month: 3 }],
])("adds %d months to December 2026", (monthCount, expected) => {
  expect(addMonths({ year: 2026, month: 12 }, monthCount)).toEqual(expected);
});

it("counts months across a year boundary", () => {
  expect(countMonthsBetween({ year: 2026, month: 11 }, { year: 2027, month: 2 })).toBe(3);
});

// A process reads its time zone once, so each case runs in its own.
it.each([
  ["America/Los_Angeles", "2026-12-31T23:30:00-08:00", { year: 2026, month: 12 }],
  ["Asia/Hong_Kong", "2027-01-01T07:30:00+08:00", { year: 2027, month: 1 }],
])("uses the local month in %s at %s", (timeZone, timestamp, expected) => {
  const script = `JSON.stringify(require(process.argv[1]).getLocalMonth(new Date("${timestamp}")))`;

  const output = execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", "--print", script, require.resolve("./yearMonth")],
    { env: { ...process.env, TZ: timeZone } },
  );

  expect(JSON.parse(output)).toEqual(expected);
});
