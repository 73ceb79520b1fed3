import { screen } from "@testing-library/react-native";

import { buildDataset } from "../../../dev/datasets";
import {
  AHEAD_MONTH,
  BEHIND_MONTH,
  buildData,
  NOW,
  repeatMonth,
} from "../../../test/support/builders";
import { pressButtons, relaunchApp, renderApp, setAppState } from "../../../test/support/renderApp";

async function returnToAppOn(date, data = buildData([AHEAD_MONTH])) {
  const { services } = await renderApp({ data });
  services.clock.getNow.mockReturnValue(date);
  await setAppState("active");
}

it("shows the figures of the sample history", async () => {
  await renderApp({ data: buildDataset("sample", NOW) });

  expect(screen.getByTestId("savings-rate")).toHaveTextContent("47.5%");
  expect(screen.getByTestId("flex-fund")).toHaveTextContent("+$7,428.62");
  expect(screen.getByTestId("fi-date")).toHaveTextContent("March 2039");
  expect(screen.getByText("$182,400.00 of $900,839.25")).toBeOnTheScreen();
});

it.each([
  [0, "Add spending to see your FI date"],
  [100, "Reached"],
  [5000, "Not reachable at current rate"],
])("shows, for spending %d, %j", async (spent, expected) => {
  await renderApp({ data: buildData([{ income: 4000, spent }]) });

  expect(screen.getByTestId("fi-date")).toHaveTextContent(expected);
});

it.each([
  [AHEAD_MONTH, "#4ADE80"],
  [BEHIND_MONTH, "#F87171"],
])("colours the Flex Fund after %j as %s", async (month, color) => {
  await renderApp({ data: buildData([month]) });

  expect(screen.getByTestId("flex-fund")).toHaveStyle({ color });
});

it("counts overdue months on return to the foreground", async () => {
  await returnToAppOn(new Date(2027, 2, 1));

  expect(screen.getByText("3 months are waiting to be closed.")).toBeOnTheScreen();
});

it("asks for a net worth that is over three months old", async () => {
  await returnToAppOn(new Date(2027, 4, 1));

  expect(screen.getByText(/^Your net worth is from January 2027/)).toBeOnTheScreen();
});

it("never shows a passed date as reached", async () => {
  await returnToAppOn(new Date(2027, 2, 1), buildData([AHEAD_MONTH], { netWorth: 599_000 }));

  expect(screen.getByTestId("fi-date")).toHaveTextContent("February 2027");
  expect(screen.getByText(/^Your projected date has passed/)).toBeOnTheScreen();
});

it("says what a lock did to the date", async () => {
  await renderApp({ data: buildData([BEHIND_MONTH, { ...AHEAD_MONTH, isDraft: true }]) });

  await pressButtons("Monthly Close", "Lock month", "Lock");

  expect(screen.getByText("92 months sooner after December")).toBeOnTheScreen();
});

it.each([
  [2, 0],
  [3, 1],
])("after %d locks shows %d backup prompts", async (monthCount, expectedCount) => {
  await renderApp({ data: buildData(repeatMonth(AHEAD_MONTH, monthCount)) });

  expect(screen.queryAllByText("Time for a backup")).toHaveLength(expectedCount);
});

it("persists the dismissal of the backup prompt", async () => {
  const environment = await renderApp({ data: buildData(repeatMonth(AHEAD_MONTH, 3)) });
  await pressButtons("Not now");

  await relaunchApp(environment);

  expect(screen.queryByText("Time for a backup")).toBeNull();
});
