import { parseMonthlyCsv } from "./parseMonthlyCsv";

const HEADER = "Month,Income,Spent\n";
const ROWS = "2024-12,4000,2100.50\n2025-01,4200,1950\n";
const EXPECTED_MONTHS = ["2024-12 4000 2100.5", "2025-1 4200 1950"];

/** Returns one line for each month, or the whole result when it is not parsed. */
function listMonths(text, overrides?) {
  const result = parseMonthlyCsv(text, overrides);
  if (result.status !== "parsed") return result;
  return result.months.map(
    ({ year, month, income, spent }) => `${year}-${month} ${income} ${spent}`,
  );
}

describe("layouts", () => {
  it.each([
    ["nothing unusual", HEADER + ROWS],
    [
      "title rows",
      `Our budget\nUpdated,2025-02-01\nIncome,Spending\n8200,4050\n\n${HEADER}${ROWS}`,
    ],
    ["header synonyms", `PERIOD, Take-Home Pay (USD) ,monthly_expenses\n${ROWS}`],
    ["the newest month first", `${HEADER}2025-01,4200,1950\n2024-12,4000,2100.50`],
    ["month-first dates", `${HEADER}12/1/24,4000,2100.5\n1/1/25,4200,1950`],
    ["day-first dates", `${HEADER}01.12.2024,4000,2100.5\n01.01.2025,4200,1950`],
    ["decimal commas", "Month;Income;Spent\nDec-24;4.000 €;2.100,50 €\nJan-25;4.200 €;1.950 €"],
    ["negative spending", `${HEADER}2024-12,4000,"($2,100.50)"\n2025-01,4200,-1950`],
    ["long fractions", `${HEADER}2024-12,3999.999999,2100.495\n2025-01,4200,1950.0000001`],
    ["a repeated header", `${HEADER}2024-12,4000,2100.5\n${HEADER}2025-01,4200,1950`],
    ["subtotals", `${HEADER}2024-12,4000,2100.5\n2024 total,4000,2100.5\n2025-01,4200,1950`],
    ["a year column", `Year,${HEADER}2024,12,4000,2100.5\n2025,January,4200,1950`],
    ["a year only in its first row", `Year,${HEADER}2024,Dec,4000,2100.5\n,Jan,4200,1950`],
    ["years as headings", `${HEADER}2024\nDec,4000,2100.5\n2025\nJan,4200,1950`],
    ["a month counter", "Month,Date,Income,Spent\n1,2024-12,4000,2100.5\n2,2025-01,4200,1950"],
    [
      "gross and net income",
      "Month,Gross income,Net income,Spent\n2024-12,6000,4000,2100.5\n2025-01,6300,4200,1950",
    ],
  ])("parses a file with %s", (_, text) => {
    expect(listMonths(text)).toEqual(EXPECTED_MONTHS);
  });

  it.each([
    ["2025-02,,", "No figures"],
    ["2025-02,$0.00,$ -", "No figures"],
    ["2024-11,0,0", "No figures"],
    ["2025-02,4200,", "Income or spending not filled in"],
    ["Average,4100,2025.25", "Total or average"],
    [",8200,4050.50", "No month"],
    ["Rent rises in May", "Heading or note"],
  ])("skips the row %j as %j", (row, reason) => {
    expect(parseMonthlyCsv(HEADER + ROWS + row).skippedRows).toEqual([{ rowNumber: 4, reason }]);
  });

  it("keeps a month with zero income and some spending", () => {
    expect(listMonths(`${HEADER}2025-01,0,900`)).toEqual(["2025-1 0 900"]);
  });
});

describe("columns", () => {
  const mapping = { date: 0, income: 1, spent: 2 };

  it("asks for the columns under unknown headers", () => {
    expect(parseMonthlyCsv(`Haushalt\nMonat,Einnahmen,Ausgaben\n${ROWS}`)).toEqual({
      status: "needsColumns",
      message: "Choose the month, income and spending columns.",
      layout: {
        columns: [
          { name: "Monat", example: "2024-12" },
          { name: "Einnahmen", example: "4000" },
          { name: "Ausgaben", example: "2100.50" },
        ],
        mapping: {},
      },
    });
  });

  it("keeps the first row of a file without a header", () => {
    expect(listMonths(ROWS, { mapping })).toEqual(EXPECTED_MONTHS);
  });

  it.each([
    ["Income", "Net income"],
    ["Salary", "Net Income"],
    ["Revenue", "Net Income"],
    ["Gross income", "Net income"],
    ["Sales", "Net income"],
    ["Salary", "Other income"],
    ["Salary", "Partner salary"],
    ["Net pay", "Dividends"],
    ["My income", "Partner income"],
  ])("asks whether income is %j or %j", (first, second) => {
    expect(parseMonthlyCsv(`Month,${first},Expenses,${second}\n2025-01,9,5,4`).message).toBe(
      `Income could be “${first}” or “${second}”. Keeprate needs one column with your total income. Choose it, or add it to the file.`,
    );
  });

  it.each([
    ["Living expenses", "Other expenses"],
    ["Living expenses", "Rent"],
    ["Expenses", "Other expenses"],
    ["Rent", "Groceries"],
  ])("asks for total spending in place of %j and %j", (first, second) => {
    expect(parseMonthlyCsv(`Month,Income,${first},${second}\n2025-01,9,5,2`).message).toBe(
      `Spending could be “${first}” or “${second}”. Keeprate needs one column with your total spending. Choose it, or add it to the file.`,
    );
  });

  it.each([
    ["Salary,Other income,Total income,Expenses", "4000,1000,5000,3000"],
    ["Income,Rent,Other expenses,Total expenses", "5000,1000,2000,3000"],
    ["Salary,Dividends,Income,Rent,Expenses", "4000,1000,5000,1000,3000"],
    ["Salary,Living expenses,Savings,Savings rate,Notes", "5000,3000,2000,40%,Moved"],
    ["Gross pay,Income tax,Net pay,Expenses", "7000,2000,5000,3000"],
    ["Gross income,Net income,Expenses", "8000,5000,3000"],
    ["Gross income,Expenses,Net income", "7000,3000,5000"],
  ])("finds the totals among %j", (header, row) => {
    expect(listMonths(`Month,${header}\n2025-01,${row}`)).toEqual(["2025-1 5000 3000"]);
  });

  it("replaces the whole detected mapping with a given one", () => {
    const result = parseMonthlyCsv("Month,Income,Spent,Goal\n2025-01,9,5,40", { mapping });

    expect(result.months[0].targetPct).toBeNull();
  });

  it("refuses one column in two roles", () => {
    const result = parseMonthlyCsv(HEADER + ROWS, { mapping: { ...mapping, spent: 1 } });

    expect(result.message).toBe("Each column can be used only once.");
  });

  it("explains a table with a column for each month", () => {
    const result = parseMonthlyCsv(",Jan 2025,Feb 2025\nIncome,9,9\nExpenses,5,6");

    expect(result.message).toMatch(/needs a row for each month/);
  });
});

describe("ambiguous values", () => {
  const groupedText = `${HEADER}2025-01,4.000,2.500`;

  it("asks for a decimal separator that no value decides", () => {
    expect(parseMonthlyCsv(groupedText).question).toEqual({
      key: "decimalSeparator",
      prompt: "How much is “4.000” in row 2?",
      options: [
        { value: ",", label: "4000.00" },
        { value: ".", label: "4.00" },
      ],
    });
  });

  it("applies the chosen decimal separator", () => {
    expect(listMonths(groupedText, { answers: { decimalSeparator: "," } })).toEqual([
      "2025-1 4000 2500",
    ]);
  });

  it("reads a comma after a dollar sign as grouping", () => {
    expect(listMonths(`${HEADER}2025-01,"$4,000","$2,500"`)).toEqual(["2025-1 4000 2500"]);
  });

  it.each([
    ["3/1/25", "4/1/25"],
    ["01.03.25", "01.04.25"],
    ["31/03/25", "30/04/25"],
    ["25/03/31", "25/04/30"],
  ])("reads %j and %j as March and April 2025", (first, second) => {
    expect(listMonths(`${HEADER}${first},9,5\n${second},9,5`)).toEqual([
      "2025-3 9 5",
      "2025-4 9 5",
    ]);
  });

  it("asks whether a two-digit year comes first", () => {
    expect(parseMonthlyCsv(`${HEADER}26/01/01,9,5\n26/02/01,9,5`).question.options).toEqual([
      { value: "dayFirst", label: "26 January 2001" },
      { value: "yearFirst", label: "1 January 2026" },
    ]);
  });

  it("asks for the date order when both orders give one row a month", () => {
    expect(parseMonthlyCsv(`${HEADER}3/1/25,9,5`).question.key).toBe("dateOrder");
  });
});

describe("an unquoted comma in a row that omits its last cell", () => {
  const prefix = "Month,Income,Expenses,Notes\n2026-10,";

  it.each([
    ["4,000,2500", "4,000"],
    ["4,200,2500", "4,200"],
    ["4000,2,500", "2,500"],
  ])("asks whether %j contains the amount %j", (cells, amount) => {
    expect(parseMonthlyCsv(prefix + cells).question.prompt).toBe(
      `Is “${amount}” in row 2 one amount?`,
    );
  });

  it("reports a confirmed split", () => {
    const result = parseMonthlyCsv(`${prefix}4,000,2500`, { answers: { splitAmount: "single" } });

    expect(result.problems[0]).toMatch(/^Row 2: the comma splits “4,000” into two cells/);
  });

  it("keeps values that are confirmed as separate", () => {
    expect(listMonths(`${prefix}900,500,12`, { answers: { splitAmount: "separate" } })).toEqual([
      "2026-10 900 500",
    ]);
  });

  it("does not ask about three-digit amounts beside a text note", () => {
    expect(listMonths(`${prefix}900,500,Moved`)).toEqual(["2026-10 900 500"]);
  });
});

describe("targets", () => {
  function parseTargets(first, second, answers?) {
    return parseMonthlyCsv(
      `Month,Income,Spent,Target\n2025-01,9,5,${first}\n2025-02,9,5,${second}`,
      { answers },
    );
  }

  function listTargets({ months }) {
    return months.map(({ targetPct }) => targetPct?.toNumber() ?? null);
  }

  it.each([
    ["40%", "37.5 %", [40, 37.5]],
    ["0.5%", "1%", [0.5, 1]],
    ["40", "0.5", [40, 0.5]],
    ["0", "", [0, null]],
  ])("reads %j and %j as percentages", (first, second, expected) => {
    expect(listTargets(parseTargets(first, second))).toEqual(expected);
  });

  it("asks for the scale when every target is at most 1", () => {
    expect(parseTargets("0.4", "0.45").question.options).toEqual([
      { value: "fraction", label: "40%" },
      { value: "percent", label: "0.4%" },
    ]);
  });

  it("scales a fraction before rounding it", () => {
    expect(listTargets(parseTargets("0.375", "40%", { targetScale: "fraction" }))).toEqual([
      37.5, 40,
    ]);
  });

  it("reads the targets of Keeprate's export as percentages", () => {
    const result = parseMonthlyCsv(
      "year,month,income,target_pct,spent,actual_rate,flex_delta,flex_fund\n" +
        "2026,1,4000.00,0.50,2000.00,50.00,1980.00,1980.00\n",
    );

    expect(listTargets(result)).toEqual([0.5]);
  });

  it.each(["1500", "1.500", "50 €"])("ignores a savings goal of %j, which is money", (goal) => {
    const result = parseMonthlyCsv(`Month;Income;Spent;Savings goal\n2025-01;4000,50;2500;${goal}`);

    expect(listTargets(result)).toEqual([null]);
  });

  it("reports a mistyped target among percentages", () => {
    expect(parseTargets("400", "40").problems[0]).toMatch(/^Row 2, Target: “400” is out of range/);
  });

  it("reports a target above the limit", () => {
    expect(parseTargets("40", "95").problems).toEqual([
      "Row 3, Target: “95” is out of range. Choose a target from 0% to 90%.",
    ]);
  });
});

describe("problems", () => {
  it.each([
    ["2025-02,#REF!,5", "Row 4, Income: “#REF!” isn't a number."],
    ["2025-02,4.2E+03,5", "Row 4, Income: “4.2E+03” may have lost digits."],
    ["2025-02,-9,5", "Row 4, Income: “-9” is negative."],
    ["2025-02,9,-5", "Row 4, Spent: “-5” has the opposite sign to the other months."],
    ['2025-02,9,"5,50"', "Row 4, Spent: “5,50” doesn't match the other rows"],
    ["2024-11,9,", "Row 4, Spent: the cell is empty."],
    ["Febuary 2025,9,5", "Row 4, Month: “Febuary 2025” isn't a date"],
    ["February,9,5", "Row 4, Month: “February” needs a year"],
    ["45689,9,5", "Row 4, Month: “45689” is a plain number."],
    ["2025-02,4,200,1950", "Row 4 has 4 cells instead of 3."],
    ["2025-01,9,5", "January 2025 is in both row 3 and row 4."],
    ["2025-03,9,5", "February 2025 is missing."],
    ["2025-05,9,5", "February 2025 to April 2025 are missing."],
  ])("reports the row %j", (row, expected) => {
    expect(parseMonthlyCsv(HEADER + ROWS + row).problems).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it("reports an unreadable year in its own column", () => {
    expect(parseMonthlyCsv(`Year,${HEADER}202,1,9,5`).problems[0]).toMatch(/^Row 2, Year: “202”/);
  });

  it("counts the problems beyond the first ten", () => {
    const { problems } = parseMonthlyCsv(HEADER + "2025-01,x,5\n".repeat(13));

    expect(problems.slice(10)).toEqual(["And 3 more problems."]);
  });

  it("reports a file without a filled month", () => {
    expect(parseMonthlyCsv(`${HEADER}2025-01,,`).problems[0]).toMatch(/^No row has a month/);
  });
});
