import { fireEvent, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData, CURRENT_MONTH } from "../../../test/support/builders";
import { addSpending } from "../../../test/support/flows";
import {
  flushTasks,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from "../../../test/support/renderApp";

const DRAFT_MONTH = { ...AHEAD_MONTH, isDraft: true };

async function openMonthlyClose(months, spec) {
  const environment = await renderApp({ data: buildData(months, spec) });
  await pressButtons("Monthly Close");
  return environment;
}

it("closes a month that repeats the last one in six taps", async () => {
  await renderApp({ data: buildData([{ ...AHEAD_MONTH, entryCount: 5 }]) });

  await pressButtons(
    "Monthly Close",
    /^Same as November/,
    "Copy from November",
    "Add 5 entries",
    "Lock month",
    "Lock",
  );

  expect(screen.getByTestId("flex-fund")).toHaveTextContent("+$800.00");
});

it("lets the user choose the first month", async () => {
  await openMonthlyClose([]);

  await pressButtons(/^First month/, "Decrease year");
  await pressControl("radio", "March 2025");

  expect(screen.getByText("March 2025")).toBeOnTheScreen();
});

it("says when the next month opens once the current one is locked", async () => {
  await openMonthlyClose([AHEAD_MONTH], { firstMonth: CURRENT_MONTH });

  expect(screen.getByText("Your next month opens on 1 February 2027.")).toBeOnTheScreen();
});

describe("income", () => {
  it("survives the app being closed mid-typing", async () => {
    const environment = await openMonthlyClose([]);
    await typeText("Take-home income", "4321.");

    await relaunchApp(environment);
    await pressButtons("Monthly Close");

    expect(screen.getByLabelText("Take-home income")).toHaveDisplayValue("4321");
  });

  it("is not stored as the valid prefix of invalid text", async () => {
    const { database } = await openMonthlyClose([DRAFT_MONTH]);

    await typeText("Take-home income", "1");
    await typeText("Take-home income", "1e5");

    expect((await database.dumpTables()).month[0].income_hundredths).toBe(400_000);
  });

  it("blocks navigation while its text is invalid", async () => {
    await openMonthlyClose([]);
    await typeText("Take-home income", "4200.505");

    await pressButtons("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  it("is stored by Retry after a failed write", async () => {
    const { database } = await openMonthlyClose([]);
    database.failWriteAt(1);
    await typeText("Take-home income", "4321");

    await pressButtons("Retry");

    expect((await database.dumpTables()).month[0].income_hundredths).toBe(432_100);
  });

  it("blocks navigation after a failed write", async () => {
    const { database } = await openMonthlyClose([]);
    database.failWriteAt(1);
    await typeText("Take-home income", "4321");

    await pressButtons("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("an entry", () => {
  let database;

  beforeEach(async () => {
    ({ database } = await openMonthlyClose([DRAFT_MONTH]));
  });

  it("can be edited", async () => {
    await pressButtons(/^Rent/);
    await typeText("Amount", "1500,5");
    await pressButtons("Save");

    expect(screen.getByLabelText("Total spent: $1,500.50")).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    await pressButtons(/^Rent/, "Delete");

    expect(screen.getByLabelText("Total spent: $0.00")).toBeOnTheScreen();
  });

  it("returns to its position on Undo", async () => {
    await addSpending("5", "Tea");

    await pressButtons(/^Rent/, "Delete", "Undo");

    expect((await database.dumpTables()).spend_entry.map(({ label }) => label)).toEqual([
      "Rent",
      "Tea",
    ]);
  });

  it("is refused inline when its amount is invalid", async () => {
    await addSpending("4.000");

    expect(screen.getByRole("alert")).toHaveTextContent(/up to two decimals/);
  });

  it("keeps its text when the sheet is dismissed", async () => {
    await pressButtons("Add spending");
    await typeText("Amount", "84.");

    await pressButtons("Close", "Add spending");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("84.");
  });

  it("that was typed but not added reopens instead of the lock confirmation", async () => {
    await pressButtons("Add spending");
    await typeText("Amount", "1200");

    await pressButtons("Close", "Lock month");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1200");
  });

  it("is restored by Undo after a newer entry has reused its id", async () => {
    await pressButtons(/^Rent/, "Delete");
    await addSpending("5", "Tea");

    await pressButtons("Undo");

    expect(screen.getByLabelText("Total spent: $2,005.00")).toBeOnTheScreen();
  });

  it("takes a recent label from a chip", async () => {
    await addSpending("5", "Tea");
    await pressButtons("Add spending");

    fireEvent.press(screen.getAllByRole("button", { name: "Tea" }).at(-1));
    await flushTasks();

    expect(screen.getByLabelText("Label (optional)")).toHaveDisplayValue("Tea");
  });

  it("shows a failed write in the sheet", async () => {
    database.failWriteAt(2);

    await addSpending("50");

    expect(screen.getByRole("alert")).toHaveTextContent("Could not save, try again");
  });

  it("is stored once when a failed write is retried", async () => {
    database.failWriteAt(2);
    await addSpending("50");

    await pressButtons("Add");

    expect(screen.getByLabelText("Total spent: $2,050.00")).toBeOnTheScreen();
  });
});

describe("locking", () => {
  it("is disabled while the target is invalid", async () => {
    await openMonthlyClose([DRAFT_MONTH]);

    await typeText("Target", "91");

    expect(screen.getByRole("button", { name: "Lock month" })).toBeDisabled();
  });

  it("warns about a likely typo", async () => {
    await openMonthlyClose([AHEAD_MONTH, { ...DRAFT_MONTH, income: 40_000 }]);

    await pressButtons("Lock month");

    expect(screen.getByText("Income is over three times your usual.")).toBeOnTheScreen();
  });

  it("commits once on a double tap", async () => {
    const { services } = await openMonthlyClose([DRAFT_MONTH]);
    await pressButtons("Lock month");
    const lockButton = screen.getByRole("button", { name: "Lock" });

    fireEvent.press(lockButton);
    fireEvent.press(lockButton);
    await flushTasks();

    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });
});
