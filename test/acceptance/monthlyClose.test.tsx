import { screen } from "@testing-library/react-native";

import { loadEntries, removeEntry } from "../../src/store/entryActions";
import { openStore } from "../../src/store/openStore";
import { AHEAD_MONTH, buildData } from "../support/builders";
import { addSpending, completeOnboarding } from "../support/flows";
import { pressButtons, renderApp, typeText } from "../support/renderApp";

async function enterMonth(spent) {
  await pressButtons("Monthly Close");
  await typeText("Take-home income", "4000");
  await typeText("Target", "40");
  await addSpending(spent, "Rent");
}

describe("check 1: empty app", () => {
  it("shows no rate and a Flex Fund of 0 after onboarding", async () => {
    await renderApp();

    await completeOnboarding("50,000");

    expect(screen.getByTestId("savings-rate")).toHaveTextContent("—");
    expect(screen.getByTestId("flex-fund")).toHaveTextContent("$0.00");
  });
});

describe("check 2: live calculation", () => {
  it("shows the rate and flex delta before the month is locked", async () => {
    await renderApp({ data: buildData() });

    await enterMonth("2000");

    expect(screen.getByTestId("actual-rate")).toHaveTextContent("50%");
    expect(screen.getByLabelText("Flex delta: +$400.00")).toBeOnTheScreen();
  });
});

describe("check 3: lock", () => {
  beforeEach(async () => {
    await renderApp({ data: buildData() });
    await enterMonth("2000");
    await pressButtons("Lock month", "Lock");
  });

  it("shows the rate, Flex Fund and FI date on the Cockpit", () => {
    expect(screen.getByTestId("savings-rate")).toHaveTextContent("50%");
    expect(screen.getByTestId("flex-fund")).toHaveTextContent("+$400.00");
    expect(screen.getByTestId("fi-date")).toHaveTextContent("June 2041");
  });

  it("reopens the month read-only", async () => {
    await pressButtons(/December 2026/);

    expect(screen.getByLabelText("Income: $4,000.00")).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
  });
});

describe("check 4: refused edit", () => {
  it("offers no control on the entry of a locked month", async () => {
    await renderApp({ data: buildData([AHEAD_MONTH]) });

    await pressButtons(/November 2026/);

    expect(screen.getByText("Rent")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Rent|Delete/ })).toBeNull();
  });

  it("refuses the store action and leaves the data unchanged", async () => {
    const { services, database } = await renderApp({ data: buildData([AHEAD_MONTH]) });
    const store = await openStore(services);
    const [entry] = await loadEntries(store, store.getState().lockedMonths[0].id);
    const expectedTables = await database.dumpTables();

    await expect(removeEntry(store, entry.id)).rejects.toThrow("month is locked");

    expect(await database.dumpTables()).toEqual(expectedTables);
  });
});

describe("check 5: over-target month", () => {
  beforeEach(async () => {
    await renderApp({ data: buildData([AHEAD_MONTH]) });
    await enterMonth("3000");
  });

  it("shows a negative flex delta", () => {
    expect(screen.getByLabelText("Flex delta: −$600.00")).toBeOnTheScreen();
  });

  it("draws the Flex Fund below zero once locked", async () => {
    await pressButtons("Lock month", "Lock");

    expect(screen.getByTestId("flex-fund")).toHaveTextContent("−$200.00");
  });
});

describe("check 6: zero income", () => {
  it("disables Lock and shows an income error", async () => {
    await renderApp({ data: buildData() });
    await pressButtons("Monthly Close");

    await typeText("Take-home income", "0");

    expect(screen.getByRole("button", { name: "Lock month" })).toBeDisabled();
    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter your take-home income/);
  });
});
