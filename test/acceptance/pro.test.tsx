import { fireEvent, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, BEHIND_MONTH, buildData } from "../support/builders";
import { completeOnboarding, deleteAllData } from "../support/flows";
import { pressButtons, relaunchApp, renderApp } from "../support/renderApp";

const data = buildData([AHEAD_MONTH]);

describe("check 9: Pro gate", () => {
  let environment;

  beforeEach(async () => {
    environment = await renderApp({ data });
    await pressButtons("Trajectory, Pro");
  });

  it("opens the Paywall for a free user", async () => {
    expect(await screen.findByRole("button", { name: "Buy Pro · $29.99" })).toBeEnabled();
  });

  it("opens Trajectory after a purchase", async () => {
    await pressButtons(/^Buy Pro/);

    expect(await screen.findByTestId("year-delta")).toBeOnTheScreen();
  });

  it("still opens Trajectory after a relaunch with the store offline", async () => {
    await pressButtons(/^Buy Pro/);
    environment.services.purchases.state.outcome = "offline";
    await relaunchApp(environment);

    await pressButtons("Trajectory");

    expect(screen.getByTestId("year-delta")).toBeOnTheScreen();
  });
});

describe("check 10: year-delta pill", () => {
  beforeEach(async () => {
    await renderApp({ data, isPro: true });
    await pressButtons("Trajectory");
    fireEvent(screen.getByTestId("savings-rate-slider"), "valueChange", 60);
  });

  it("is negative after the slider is raised 10 points", () => {
    expect(screen.getByTestId("year-delta")).toHaveTextContent("−4 yrs");
  });

  it("returns to 0 on Reset", async () => {
    await pressButtons("Reset");

    expect(screen.getByTestId("year-delta")).toHaveTextContent("0 yrs");
  });
});

describe("check 11: CSV export", () => {
  it("shares the header and the three locked months, without the draft", async () => {
    const months = [AHEAD_MONTH, BEHIND_MONTH, AHEAD_MONTH, { ...AHEAD_MONTH, isDraft: true }];
    const { services } = await renderApp({ data: buildData(months), isPro: true });

    await pressButtons("Settings", "Export CSV");

    expect(services.files.shareFile.mock.lastCall[0].content.trimEnd().split("\n")).toEqual([
      "year,month,income,target_pct,spent,actual_rate,flex_delta,flex_fund",
      "2026,9,4000.00,40.00,2000.00,50.00,400.00,400.00",
      "2026,10,4000.00,40.00,3000.00,25.00,-600.00,-200.00",
      "2026,11,4000.00,40.00,2000.00,50.00,400.00,200.00",
    ]);
  });
});

describe("check 12: delete all data", () => {
  beforeEach(async () => {
    await renderApp({ data });
    await pressButtons("Settings", "Buy Pro", /^Buy Pro ·/, "Done");
    await deleteAllData();
  });

  it("returns to onboarding", () => {
    expect(screen.getByRole("button", { name: "Get started" })).toBeOnTheScreen();
  });

  it("brings Pro back through Restore", async () => {
    await completeOnboarding();

    await pressButtons("Settings", "Restore purchase");

    expect(await screen.findByText("Owned")).toBeOnTheScreen();
  });
});
