import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, BEHIND_MONTH, buildData } from "../support/builders";
import { pressButtons, pressControl, renderApp } from "../support/renderApp";

describe("check 7: Pulse threshold", () => {
  beforeEach(async () => {
    await renderApp({
      data: buildData([AHEAD_MONTH, BEHIND_MONTH, { ...AHEAD_MONTH, isDraft: true }]),
    });
    await pressButtons("Pulse");
  });

  it("asks for one more month when two are locked", () => {
    expect(screen.getByText("Lock 1 more month(s) to see your history.")).toBeOnTheScreen();
  });

  it("shows three heatmap cells after the third lock", async () => {
    await pressButtons("Go to Monthly Close", "Lock month", "Lock", "Pulse");

    expect(screen.getAllByTestId(/^heatmap-cell-/)).toHaveLength(3);
  });
});

describe("check 8: insight modes", () => {
  beforeEach(async () => {
    await renderApp({ data: buildData([AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH]) });
    await pressButtons("Pulse");
  });

  it("shows three cards without moving averages in beginner mode", () => {
    expect(screen.getAllByTestId("insight-card")).toHaveLength(3);
    expect(screen.queryByTestId("chart-dashed")).toBeNull();
  });

  it("shows eight cards, four with a moving-average line, in expert mode", async () => {
    await pressControl("radio", "Expert");

    expect(screen.getAllByTestId("insight-card")).toHaveLength(8);
    expect(screen.getAllByTestId("chart-dashed")).toHaveLength(4);
  });
});
