import { fireEvent, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { pressButtons, pressControl, renderApp } from "../../../test/support/renderApp";
import * as projection from "../../domain/projection";

async function openTrajectory(months = [AHEAD_MONTH]) {
  await renderApp({ data: buildData(months), isPro: true });
  await pressButtons("Trajectory");
}

it.each([
  ["increment", "51%"],
  ["decrement", "49%"],
])("handles the screen reader's %s action", async (actionName, text) => {
  await openTrajectory();

  fireEvent(screen.getByTestId("savings-rate-slider"), "accessibilityAction", {
    nativeEvent: { actionName },
  });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("projects only the scenario on a slider step", async () => {
  await openTrajectory();
  const projectSpy = jest.spyOn(projection, "projectNetWorth");

  fireEvent(screen.getByTestId("savings-rate-slider"), "valueChange", 60);

  expect(projectSpy).toHaveBeenCalledTimes(1);
  projectSpy.mockRestore();
});

it("follows the income-growth lever", async () => {
  await openTrajectory();

  await pressButtons(...Array(6).fill("Increase income growth"));

  expect(screen.getByTestId("scenario-fi-date")).toHaveTextContent("December 2039");
});

it("moves the historical range with the allocation lever", async () => {
  await openTrajectory();

  await pressControl("radio", "Conservative");

  expect(screen.getByLabelText("Typical: Mar 2043")).toBeOnTheScreen();
});

it("shows n/a when the baseline is not reachable", async () => {
  await openTrajectory([{ income: 4000, spent: 5000 }]);

  fireEvent(screen.getByTestId("savings-rate-slider"), "valueChange", 50);

  expect(screen.getByTestId("year-delta")).toHaveTextContent("n/a");
});

it.each([
  [[], /^Close a month first/],
  [[{ income: 4000, spent: 3400 }], /beyond the 30 years/],
])("explains the state for months %j", async (months, expectedText) => {
  await openTrajectory(months);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
