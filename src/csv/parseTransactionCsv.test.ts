import { parseTransactionCsv } from "./parseTransactionCsv";

const HEADER = "Date,Description,Amount\n";

/** Returns one line for each transaction, or the whole result when it is not parsed. */
function listTransactions(text, overrides?) {
  const result = parseTransactionCsv(text, overrides);
  if (result.status !== "parsed") return result;
  return result.transactions.map(
    ({ year, month, day, amount, label }) => `${year}-${month}-${day} ${amount} ${label}`,
  );
}

/** Prefixes `header` and each of `rows` with a date column. */
function parseRows(header, rows, overrides?) {
  const lines = [`Date,${header}`, ...rows.map((row) => `2025-03-01,${row}`)];
  return parseTransactionCsv(lines.join("\n"), overrides);
}

function listAmounts({ transactions }) {
  return transactions.map(({ amount }) => amount.toNumber());
}

describe("layouts", () => {
  const expected = ["2025-3-2 -12.5 Cafe", "2025-3-14 900 Employer"];

  it.each(
    Object.entries({
      YNAB: `Account,Flag,Date,Payee,Category,Memo,Outflow,Inflow,Cleared
      Checking,,03/02/2025,Cafe,Food,Lunch,$12.50,$0.00,Cleared
      Checking,,03/14/2025,Employer,Pay,,$0.00,$900.00,Cleared`,
      Mint: `Date,Description,Original Description,Amount,Transaction Type,Category
      3/02/2025,Cafe,CAFE 0042,12.50,debit,Food
      3/14/2025,Employer,ACH 77,900.00,credit,Paycheck`,
      Monarch: `Date,Merchant,Category,Account,Original Statement,Notes,Amount,Tags
      2025-03-02,Cafe,Food,Checking,CAFE 0042,,-12.50,
      2025-03-14,Employer,Pay,Checking,ACH 77,,900.00,`,
      Actual: `Account,Date,Payee,Notes,Category,Amount,Split_Amount,Cleared
      Checking,2025-03-02,Cafe,Split,,0,-12.5,Cleared
      Checking,2025-03-02,Cafe,,Food,-12.5,0,Cleared
      Checking,2025-03-14,Employer,,Pay,900,0,Cleared`,
      Chase: `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
      DEBIT,03/02/2025,Cafe,-12.50,DEBIT_CARD,87.50,,
      CREDIT,03/14/2025,Employer,900.00,ACH_CREDIT,987.50,,`,
      Revolut: `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State
      CARD_PAYMENT,Current,2025-03-02 12:01:09,2025-03-03 04:00:00,Cafe,-12.50,0.00,EUR,COMPLETED
      CARD_PAYMENT,Current,2025-03-05 08:00:00,,Taxi,-30.00,0.00,EUR,REVERTED
      TOPUP,Current,2025-03-14 09:00:00,2025-03-14 09:00:01,Employer,900.00,0.00,EUR,COMPLETED`,
      Monzo: `Date,Time,Type,Name,Amount,Currency,Local amount,Local currency,Money Out,Money In
      02/03/2025,12:01:09,Card payment,Cafe,-12.50,GBP,-15.00,EUR,-12.50,
      14/03/2025,09:00:00,Faster payment,Employer,900.00,GBP,900.00,GBP,,900.00`,
      ING: `Date,Name / Description,Account,Counterparty,Code,Debit/credit,Amount (EUR)
      20250302,Cafe,NL01INGB0001,NL02RABO0002,BA,Debit,"12,50"
      20250314,Employer,NL01INGB0001,NL03ABNA0003,OV,Credit,"900,00"`,
      "a statement with title rows": `Account,12-345
      Available balance,987.50

      Transaction date,Value date,Description,Withdrawals (SGD),Deposits (SGD)
      02/03/2025,03/03/2025,Cafe,12.50,
      14/03/2025,15/03/2025,Employer,-,900.00`,
    }),
  )("parses the layout of %s", (_, text) => {
    expect(listTransactions(text)).toEqual(expected);
  });

  it.each([
    ["unknown headers", "Data;Odbiorca;Kwota\n02.03.2025;Cafe;-12,50\n14.03.2025;Employer;900,00"],
    ["no header", "03/02/2025,Cafe,-12.50\n03/14/2025,Employer,900.00"],
  ])("parses a file with %s once its columns are mapped", (_, text) => {
    expect(listTransactions(text, { mapping: { date: 0, label: 1, amount: 2 } })).toEqual(expected);
  });

  it("asks which of two amount columns to use", () => {
    expect(parseRows("Amount (EUR),Amount (USD)", ["-5,-6"]).status).toBe("needsColumns");
  });

  it("refuses a mapping with both an amount and a debit column", () => {
    const result = parseRows("Amount,Debit", ["5,5"], {
      mapping: { date: 0, amount: 1, debit: 2 },
    });

    expect(result.message).toMatch(/^Choose either one amount column/);
  });
});

describe("direction", () => {
  it("keeps the signs of a signed column", () => {
    expect(listAmounts(parseRows("Amount", ["12", "-90"]))).toEqual([12, -90]);
  });

  it("negates a signed column when spending is positive", () => {
    expect(listAmounts(parseRows("Amount", ["12", "-90"], { isSpendingPositive: true }))).toEqual([
      -12, 90,
    ]);
  });

  it("reports a signed column, also beside a type column", () => {
    expect(parseRows("Amount,Type", ["-12,Sale", "90,Payment"]).hasSignedAmounts).toBe(true);
  });

  describe.each([
    ["CR and DR suffixes", "Amount", ["12 DR", "9 CR"]],
    ["only CR suffixes", "Amount", ["12", "9CR"]],
    ["only plus signs", "Amount", ["£12", "+ £9"]],
    ["an unnamed CR column", "Amount,", ["12,", "9,CR"]],
    ["a negative expense", "Amount,Type", ["12,Expense", "-9,Expense"]],
    ["negative credits", "Debit,Credit", ["12,", ",-9"]],
    ["a reversed debit", "Debit,Credit", ["12,", "-9,"]],
  ])("with %s", (_, header, rows) => {
    it.each([false, true])(
      "signs the amounts when isSpendingPositive is %s",
      (isSpendingPositive) => {
        expect(listAmounts(parseRows(header, rows, { isSpendingPositive }))).toEqual([-12, 9]);
      },
    );

    it("reports no signed column", () => {
      expect(parseRows(header, rows).hasSignedAmounts).toBe(false);
    });
  });

  it("asks for the direction of an unknown type", () => {
    expect(parseRows("Amount,Type", ["12,Af", "9,Bij"]).question).toMatchObject({
      key: "type:af",
      prompt: "Are rows marked “Af”, such as row 2, money out or money in?",
    });
  });

  it("applies the chosen direction of each type", () => {
    const answers = { "type:af": "debit", "type:bij": "credit" };

    expect(listAmounts(parseRows("Amount,Type", ["12,Af", "9,Bij"], { answers }))).toEqual([
      -12, 9,
    ]);
  });

  it("reports a row with both a debit and a credit", () => {
    expect(parseRows("Debit,Credit", ["12,9"]).problems[0]).toMatch(/^Row 2 has both money out/);
  });
});

describe("fees and currencies", () => {
  it("asks whether a fee is part of the amount", () => {
    expect(parseRows("Amount,Fee", ["-12,0.5"]).question.key).toBe("fee");
  });

  it.each([
    ["extra", -12.5],
    ["included", -12],
  ])("applies the fee answer %j", (fee, expected) => {
    expect(listAmounts(parseRows("Amount,Fee", ["-12,0.5"], { answers: { fee } }))).toEqual([
      expected,
    ]);
  });

  it.each([
    ["Amount", ["-25.00 USD", "-9000 JPY"]],
    ["Amount", ["-$25.00", "(€30.00)"]],
    ["Debit,Credit", ["$25.00,$0.00", "$0.00,€30.00"]],
    ["Amount,Currency", ["-25,usd", "-9000,jpy"]],
  ])("asks for the currency under %j with the rows %j", (header, rows) => {
    expect(parseRows(header, rows).question.key).toBe("currency");
  });

  it("keeps only the amounts that carry the chosen currency code", () => {
    const result = parseRows("Amount", ["-25.00 USD", "-9000 JPY"], {
      answers: { currency: "USD" },
    });

    expect(listAmounts(result)).toEqual([-25]);
  });

  it("does not read the suffix of an unreadable amount as a currency", () => {
    expect(parseRows("Amount", ["-$25", "-5k"]).problems).toEqual([
      "Row 3, Amount: “-5k” isn't a number.",
    ]);
  });

  it("asks which of several currencies to import", () => {
    expect(parseRows("Amount,Currency", ["-12,EUR", "-900,JPY"]).question.key).toBe("currency");
  });

  it.each([
    ["EUR", [-12]],
    ["every", [-12, -900]],
  ])("applies the currency answer %j", (currency, expected) => {
    const result = parseRows("Amount,Currency", ["-12,EUR", "-900,JPY"], { answers: { currency } });

    expect(listAmounts(result)).toEqual(expected);
  });
});

describe("dates", () => {
  const ambiguousText = `${HEADER}03/03/2025,Cafe,-5\n03/04/2025,Shop,-6`;

  it("asks for the order with a date that it changes", () => {
    expect(parseTransactionCsv(ambiguousText).question).toEqual({
      key: "dateOrder",
      prompt: "Which date is “03/04/2025” in row 3?",
      options: [
        { value: "dayFirst", label: "3 April 2025" },
        { value: "monthFirst", label: "4 March 2025" },
      ],
    });
  });

  it("applies the chosen order", () => {
    expect(listTransactions(ambiguousText, { answers: { dateOrder: "monthFirst" } })).toEqual([
      "2025-3-3 -5 Cafe",
      "2025-3-4 -6 Shop",
    ]);
  });

  it("does not ask when every order gives the same dates", () => {
    expect(listTransactions(`${HEADER}03/03/2025,Cafe,-5`)).toEqual(["2025-3-3 -5 Cafe"]);
  });

  it("asks whether a two-digit year comes first", () => {
    expect(parseTransactionCsv(`${HEADER}26/12/15,Cafe,-5`).question.options).toEqual([
      { value: "dayFirst", label: "26 December 2015" },
      { value: "yearFirst", label: "15 December 2026" },
    ]);
  });

  it("does not read the days of one month as years", () => {
    expect(listTransactions(`${HEADER}02/03/25,Cafe,-5\n14/03/25,Shop,-6`)).toEqual([
      "2025-3-2 -5 Cafe",
      "2025-3-14 -6 Shop",
    ]);
  });

  it("reports an impossible day that would be a valid year", () => {
    const { problems } = parseTransactionCsv(`${HEADER}14/02/25,Cafe,-5\n30/02/25,Shop,-6`);

    expect(problems).toEqual([expect.stringMatching(/^Row 3, Date: “30\/02\/25”/)]);
  });

  it("reports a date in another order than the rest", () => {
    const { problems } = parseTransactionCsv(`${HEADER}14/03/2025,Cafe,-5\n03/15/2025,Shop,-6`);

    expect(problems).toEqual([expect.stringMatching(/^Row 3, Date: “03\/15\/2025” has its day/)]);
  });

  it("does not read the day in “Mar 25” as a year", () => {
    expect(parseTransactionCsv(`${HEADER}Mar 25,Cafe,-5`).status).toBe("invalid");
  });
});

describe("rows and labels", () => {
  const text = `${HEADER}2025-03-01,Card,-5\n`;

  it.each([
    ["Pending,Shop,-6", "Still pending"],
    ["Total,,-5", "Total or balance"],
    ["2025-03-31,Closing balance,-300", "Total or balance"],
    [",Shop,-6", "No date"],
    ["2025-03-02,Shop,", "No amount"],
    ["2025-03-02,Card check,0.00", "No amount"],
    ["End of statement", "Heading or note"],
  ])("skips the row %j as %j", (row, reason) => {
    expect(parseTransactionCsv(text + row).skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });

  it("counts a payment once when it is listed as pending and as completed", () => {
    expect(listAmounts(parseRows("Amount,Status", ["-5,Pending", "-5,Completed"]))).toEqual([-5]);
  });

  it("explains a row with a pending status", () => {
    expect(parseRows("Amount,State", ["-5,PENDING", "-6,COMPLETED"]).skippedRows).toEqual([
      { rowNumber: 2, reason: "Still pending" },
    ]);
  });

  it("uses the description when the payee is empty", () => {
    const { transactions } = parseRows("Payee,Memo,Description,Amount", [
      "Cafe,,CAFE 42,-5",
      ",Food,TESCO,-6",
    ]);

    expect(transactions.map(({ label }) => label)).toEqual(["Cafe", "TESCO"]);
  });

  it("reads no label when the mapping has no label column", () => {
    const { transactions } = parseRows("Payee,Amount", ["Cafe,-5"], {
      mapping: { date: 0, amount: 2 },
    });

    expect(transactions[0].label).toBeNull();
  });

  it("joins a continuation row to the label above it", () => {
    expect(listTransactions(`${text},  Corner   Cafe`)).toEqual(["2025-3-1 -5 Card Corner Cafe"]);
  });

  it.each([
    ["", null],
    ["007", "007"],
    ['"Two\nlines"', "Two lines"],
  ])("reads the label %j as %j", (cell, expected) => {
    expect(parseRows("Payee,Amount", [`${cell},-5`]).transactions[0].label).toBe(expected);
  });

  it("truncates a label to 120 code points", () => {
    const { transactions } = parseRows("Payee,Amount", [`${"🍜".repeat(121)},-5`]);

    expect(transactions[0].label).toBe(`${"🍜".repeat(119)}…`);
  });

  it.each([
    ["Amount,Memo", "-1,234.50,Rent"],
    ["Debit,Credit,Balance", "2,000.00,,"],
  ])("reports an unquoted comma in an amount under %j", (header, row) => {
    expect(parseRows(header, [row]).problems[0]).toMatch(/^Row 2 has \d cells instead of/);
  });

  it("accepts an unquoted comma in a label in the last column", () => {
    expect(listAmounts(parseRows("Amount,Memo", ["-5,Cafe, High St"]))).toEqual([-5]);
  });
});
