import { createUnambiguousDate, isDate, parseCsvDate } from "./parseCsvDate";

it.each(["2025-03", "2025/3", "202503", "03/2025", "Mar 2025", "MARCH 2025", "Mar-25", "Mar ’25"])(
  "parses %j as March 2025",
  (cell) => {
    expect(parseCsvDate(cell)).toEqual(createUnambiguousDate({ year: 2025, month: 3, day: null }));
  },
);

it.each([
  "2025-03-01",
  "20250301",
  "1-Mar-25",
  "01MAR2025",
  "March 1st, 2025",
  "Saturday, 1 March 2025",
  "2025-03-01 23:59:59",
  "2025-03-01T23:30:00.000Z",
  "2025-03-01T23:30:00-08:00",
  "Mar 1, 2025 at 9:05\u202FPM",
  "2025年3月1日",
])("parses %j as 1 March 2025", (cell) => {
  expect(parseCsvDate(cell)).toEqual(createUnambiguousDate({ year: 2025, month: 3, day: 1 }));
});

it("returns a date for each possible field order", () => {
  expect(parseCsvDate("11-03-12")).toEqual({
    dayFirst: { year: 2012, month: 3, day: 11 },
    monthFirst: { year: 2012, month: 11, day: 3 },
    yearFirst: { year: 2011, month: 3, day: 12 },
  });
});

it("reads a two-digit year from 70 as the 1900s", () => {
  expect(parseCsvDate("Dec-99").dayFirst.year).toBe(1999);
});

it("accepts 29 February in a leap year", () => {
  expect(isDate("2024-02-29")).toBe(true);
});

it.each([
  "",
  "2025",
  "March",
  "25-Mar",
  "Mar 01",
  "2025-02-29",
  "2025-13",
  "45717",
  "250301",
  "12.25",
])("refuses %j", (cell) => {
  expect(isDate(cell)).toBe(false);
});
