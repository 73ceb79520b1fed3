import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import {
  pressButtons,
  pressControl,
  renderApp,
  setAppState,
  setPickedFile,
  setSwitch,
} from "../../../test/support/renderApp";

async function chooseFile(storedMonths, buttons, text) {
  const environment = await renderApp({ data: buildData(storedMonths) });
  setPickedFile(environment, text);
  await pressButtons(...buttons, "Choose a file");
  return environment;
}

describe("Import months", () => {
  function chooseMonthsFile(storedMonths, ...lines) {
    return chooseFile(storedMonths, ["Settings", "Import months"], lines.join("\n"));
  }

  it("locks the file's months", async () => {
    await chooseMonthsFile(
      [],
      "Month;Income;Spending",
      "Nov 2026;4.000,00;3.000,00",
      "Oct 2026;4.000,00;2.000,00",
    );

    await pressButtons("Import 2 months", "Import");

    expect(screen.getByTestId("flex-fund")).toHaveTextContent("−$200.00");
  });

  it("asks whether 0.4 means 40%", async () => {
    await chooseMonthsFile([], "Month,Income,Spending,Target", "2026-11,4000,2000,0.45");

    await pressControl("radio", /^45%/);

    expect(screen.getByText(/45% target$/)).toBeOnTheScreen();
  });

  it("lets the user map an unknown column", async () => {
    await chooseMonthsFile([], "Month,Income,Menot", "2026-11,4000,2000");

    await pressButtons(/^Spending$/);
    await pressControl("radio", /^Menot/);

    expect(screen.getByRole("button", { name: "Import 1 month" })).toBeEnabled();
  });

  it("records a zero income as 1 on request", async () => {
    await chooseMonthsFile([], "Month,Income,Spending", "2026-11,0,2000");

    await setSwitch("Record zero income as 1", true);
    await pressButtons("Import 1 month", "Import");

    expect(screen.getByLabelText("Income: $1.00")).toBeOnTheScreen();
  });

  it("updates the confirmation when the month ends during the preview", async () => {
    const { services } = await chooseMonthsFile([], "Month,Income,Spending", "2027-01,4000,2000");
    services.clock.getNow.mockReturnValue(new Date(2027, 1, 1));
    await setAppState("active");

    await pressButtons("Import 1 month");

    expect(screen.getByText(/^This adds 1 locked month \(Jan 2027\)/)).toBeOnTheScreen();
  });

  it("names the month that is missing after the locked ones", async () => {
    await chooseMonthsFile([AHEAD_MONTH], "Month,Income,Spending", "2027-01,4000,2000");

    expect(screen.getByText(/^December 2026 is missing/)).toBeOnTheScreen();
  });

  it("asks before it overwrites a draft with content", async () => {
    await chooseMonthsFile(
      [{ ...AHEAD_MONTH, isDraft: true }],
      "Month,Income,Spending",
      "2026-12,4000,2000",
    );

    await pressButtons("Import 1 month");

    expect(screen.getByText(/^This erases the December 2026 draft/)).toBeOnTheScreen();
  });

  it("offers a backup before it replaces locked months", async () => {
    await chooseMonthsFile([AHEAD_MONTH], "Month,Income,Spending", "2026-10,4000,2000");

    await setSwitch("Replace my months with this file", true);
    await pressButtons("Import 1 month", "Save a backup first");

    expect(screen.getByRole("button", { name: "Save backup file" })).toBeOnTheScreen();
  });

  it("tells the user to save a workbook as CSV UTF-8", async () => {
    await chooseMonthsFile([], "PK\0\0");

    expect(screen.getByRole("alert")).toHaveTextContent(/save it as CSV UTF-8/);
  });

  it("names the size limit", async () => {
    const { services } = await renderApp({ data: buildData() });
    services.files.pickFile.mockResolvedValue({ status: "tooLarge" });

    await pressButtons(/^Already keep/, "Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/at most 10 MB/);
  });
});

describe("Import spending", () => {
  beforeEach(() =>
    chooseFile(
      [{ ...AHEAD_MONTH, isDraft: true }],
      ["Monthly Close", /^Import spending/],
      [
        "Date,Description,Amount",
        "2026-11-30,Tea,-3",
        "2026-12-01,Salary,4000",
        "2026-12-02,Rent,-2000",
        "2026-12-03,Transfer,-500",
        "2026-12-04,Grocer,-80",
      ].join("\n"),
    ),
  );

  it("leaves an entry that is already in the draft unchecked", () => {
    expect(screen.getByRole("checkbox", { name: /^Rent/ })).not.toBeChecked();
  });

  it("adds only the checked outflows", async () => {
    await pressControl("checkbox", /^Transfer/);

    await pressButtons("Add 1 entry");

    expect(screen.getByLabelText("Total spent: $2,080.00")).toBeOnTheScreen();
  });

  it("explains the rows that were left out", () => {
    expect(
      screen.getByText("2 rows left out\nNot in December 2026: 1\nIncome or refund: 1"),
    ).toBeOnTheScreen();
  });

  it("reads positive amounts as spending on request", async () => {
    await setSwitch("Spending is positive", true);

    expect(screen.getByText("Total $4,000.00")).toBeOnTheScreen();
  });
});
