import { fireEvent, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { pressButtons, renderApp, typeText } from "../../../test/support/renderApp";

async function openFiPlan(month = AHEAD_MONTH) {
  await renderApp({ data: buildData([month]) });
  await pressButtons(/^Financial independence/);
}

it("shows how often the withdrawal rate lasted", async () => {
  await openFiPlan();

  await pressButtons(/^Withdrawal rate/);

  expect(screen.getByText("In 120 of 126 past periods")).toBeOnTheScreen();
});

it("moves the Cockpit's date with the withdrawal rate", async () => {
  await openFiPlan();

  await pressButtons(/^Withdrawal rate/, "Decrease withdrawal rate", "Save", "Back");

  expect(screen.getByTestId("fi-date")).toHaveTextContent("March 2042");
});

it("names the savings rate that would reach FI", async () => {
  await openFiPlan({ income: 4000, spent: 5000 });

  expect(screen.getByText(/^Saving 6% of your income/)).toBeOnTheScreen();
});

it("offers no deletion of the only snapshot", async () => {
  await openFiPlan();

  expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
});

it("returns to the earlier date when a mistyped snapshot is deleted", async () => {
  await openFiPlan();
  await pressButtons("Update");
  await typeText("Net worth", "5000000");
  await pressButtons("Save");

  fireEvent.press(screen.getAllByRole("button", { name: /^Delete net worth/ })[0]);
  await pressButtons("Delete");

  expect(screen.getByText("June 2041")).toBeOnTheScreen();
});

it("keeps the sign when a negative net worth is updated", async () => {
  await renderApp({ data: buildData([AHEAD_MONTH], { netWorth: -20_000 }) });
  await pressButtons(/^Financial independence/, "Update");

  await typeText("Net worth", "19000");
  await pressButtons("Save");

  expect(screen.getByLabelText("Net worth: −$19,000.00")).toBeOnTheScreen();
});
