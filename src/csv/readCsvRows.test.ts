import { NOT_UTF8_MESSAGE } from "./csvFile";
import { readCsvRows } from "./readCsvRows";

it.each([
  ["commas", 'Date,Amount\n2025-03-01,"1,50"\n'],
  ["semicolons", "Date;Amount\n2025-03-01;1,50"],
  ["tabs", "Date\tAmount\n2025-03-01\t1,50"],
  ["a BOM before a quote", '\uFEFF"Date";"Amount"\n"2025-03-01";"1,50"'],
  ["a delimiter declaration", "sep=;\r\nDate;Amount\r\n2025-03-01;1,50"],
  ["mixed line endings", "Date;Amount\r2025-03-01;1,50\r\n\n"],
  ["spaces around cells", 'Date , Amount\n2025-03-01, "1,50"\n'],
])("reads a file with %s", (_, text) => {
  expect(readCsvRows(text)).toEqual([
    { rowNumber: 1, cells: ["Date", "Amount"] },
    { rowNumber: 2, cells: ["2025-03-01", "1,50"] },
  ]);
});

it("counts empty rows in row numbers", () => {
  expect(readCsvRows("a,b\n\n,\nc,d").map((row) => row.rowNumber)).toEqual([1, 4]);
});

it("keeps an unescaped quote that merges no cells", () => {
  const rows = readCsvRows('Name,Amount\n"Sent "rent, March" to Jo","-5"');

  expect(rows[1].cells).toEqual(['Sent "rent, March" to Jo', "-5"]);
});

it.each([
  ["is never closed", 'Name,Amount\n"Shop,-5\nCafe,-6'],
  ["merges two rows", 'Name,Amount\n"Shop,-5\n"Cafe",-6'],
  ["merges two cells", 'Name,Amount,Balance\n"Jo" Cafe,"-5",100'],
])("names the row of a quote that %s", (_, text) => {
  expect(readCsvRows(text).message).toMatch(/^Row 2 has a quotation mark/);
});

it.each(["D\0a\0t\0e\0", "Caf\uFFFD,5"])("refuses the wrongly decoded text %j", (text) => {
  expect(readCsvRows(text)).toEqual({ status: "unreadable", message: NOT_UTF8_MESSAGE });
});

it("refuses a file with only empty rows", () => {
  expect(readCsvRows(" \n,,\n")).toEqual({ status: "unreadable", message: "This file is empty." });
});
