import { fireEvent, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, BEHIND_MONTH, buildData, repeatMonth } from "../../../test/support/builders";
import { pressButtons, renderApp } from "../../../test/support/renderApp";

async function openPulse(months, isPro) {
  await renderApp({ data: buildData(months), isPro });
  await pressButtons("Pulse");
}

const MONTHS = [AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH];

it("labels a cell with its month, rate and delta", async () => {
  await openPulse(MONTHS);

  expect(screen.getByTestId("heatmap-cell-2026-10")).toHaveAccessibleName(
    "October 2026, savings rate 25%, flex delta −$600.00",
  );
});

it("steps from a cell's Month Detail to the next month", async () => {
  await openPulse(MONTHS);

  await pressButtons(/^September 2026/, "Next month");

  expect(screen.getByLabelText("Flex Fund after this month: −$200.00")).toBeOnTheScreen();
});

it("opens Monthly Close from the draft cell", async () => {
  await openPulse([...MONTHS, { ...BEHIND_MONTH, isDraft: true }]);

  await pressButtons("December 2026, draft");

  expect(screen.getByTestId("actual-rate")).toHaveTextContent("25%");
});

it("extends a time series to the chosen range", async () => {
  await openPulse(repeatMonth(AHEAD_MONTH, 13));

  fireEvent.press(screen.getAllByRole("radio", { name: "All" })[0]);

  expect(screen.getByText("You met your target in 13 of the last 13 months.")).toBeOnTheScreen();
});

it("counts down to the ninth card for a Pro user", async () => {
  await openPulse(MONTHS, true);

  expect(screen.getByText(/^Lock 10 more months/)).toBeOnTheScreen();
});

it("shows the ninth card after a purchase from its locked row", async () => {
  await openPulse(repeatMonth(AHEAD_MONTH, 13));

  await pressButtons(/^Seasonality/, /^Buy Pro/);

  expect(await screen.findByText("Year over year")).toBeOnTheScreen();
});
