import { format } from "date-fns/format";
import fc from "fast-check";
import Papa from "papaparse";

import { parseMonthlyCsv } from "./parseMonthlyCsv";
import { parseTransactionCsv } from "./parseTransactionCsv";

// prettier-ignore
const DATE_CELLS = ["2025-01", "2025-02-01", "01/02/2025", "1/1/25", "11-03-12", "Jan", "2025", "Total"];
// prettier-ignore
const VALUE_CELLS = ["", "0", "0.4", "5", "-5", "4.000", '"1,5"', "5 CR", "-", "EUR", "USD", "debit"];
const MAX_QUESTION_COUNT = 20;

const rowArbitrary = fc
  .tuple(
    fc.constantFrom(...DATE_CELLS),
    fc.array(fc.constantFrom(...VALUE_CELLS), { maxLength: 4 }),
  )
  .map((cells) => cells.flat().join(","));
const noiseArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(...'",;\t\r\n 1a', "sep=", "\uFEFF", "constructor") }),
);
const textArbitrary = fc
  .tuple(
    fc.constantFrom(
      "",
      "Month,Income,Spent,Target\n",
      "Month,Year,Income,Spent\n",
      "Date,Amount,Type,Fee\n",
      "Date,Debit,Credit,Currency\n",
    ),
    fc.array(fc.oneof({ arbitrary: rowArbitrary, weight: 4 }, noiseArbitrary), { maxLength: 4 }),
  )
  .map(([header, rows]) => header + rows.join("\n"));

describe.each([
  ["parseMonthlyCsv", parseMonthlyCsv, ["date", "year", "income", "spent", "target"]],
  [
    "parseTransactionCsv",
    parseTransactionCsv,
    ["date", "amount", "debit", "credit", "type", "label"],
  ],
])("%s", (_, parseText, roles) => {
  const mappingArbitrary = fc.dictionary(
    fc.constantFrom(...roles),
    fc.integer({ min: -1, max: 4 }),
  );

  function answerQuestions(text, mapping, optionIndex) {
    const answers = {};
    let result = parseText(text, { mapping });
    for (let count = 0; count < MAX_QUESTION_COUNT && result.status === "needsAnswer"; count += 1) {
      answers[result.question.key] = result.question.options[optionIndex].value;
      result = parseText(text, { mapping, answers });
    }
    return result;
  }

  it("reaches a final status without throwing for any text, mapping and answers", () => {
    fc.assert(
      fc.property(
        textArbitrary,
        fc.oneof(fc.constant(undefined), mappingArbitrary),
        fc.nat(1),
        (text, mapping, optionIndex) => {
          expect(answerQuestions(text, mapping, optionIndex).status).toMatch(
            /^(parsed|invalid|needsColumns|unreadable)$/,
          );
        },
      ),
      { numRuns: 3000 },
    );
  });
});

it("parses the same months from any combination of locale, date format, delimiter and order", () => {
  const hundredthsArbitrary = fc.integer({ min: 1, max: 1e9 });

  fc.assert(
    fc.property(
      fc.array(fc.tuple(hundredthsArbitrary, hundredthsArbitrary), { minLength: 2, maxLength: 30 }),
      fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN"),
      fc.constantFrom("yyyy-MM", "yyyyMMdd", "MM/yyyy", "dd.MM.yyyy", "M/d/yy", "d/M/yy", "MMM-yy"),
      fc.constantFrom(",", ";", "\t"),
      fc.boolean(),
      (figures, locale, dateFormat, delimiter, isNewestFirst) => {
        const formatter = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
        const rows = figures.map((hundredths, index) => [
          format(new Date(2023, index, 1), dateFormat),
          ...hundredths.map((value) => formatter.format(value / 100)),
        ]);
        if (isNewestFirst) rows.reverse();

        const { months } = parseMonthlyCsv(
          Papa.unparse([["Date", "Income", "Expenses"], ...rows], { delimiter }),
        );

        expect(
          months.map(({ year, month, income, spent }) => [
            (year - 2023) * 12 + month - 1,
            income.times(100).toNumber(),
            spent.times(100).toNumber(),
          ]),
        ).toEqual(figures.map((hundredths, index) => [index, ...hundredths]));
      },
    ),
  );
});
