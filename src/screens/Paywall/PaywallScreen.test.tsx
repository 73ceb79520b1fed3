import { screen } from "@testing-library/react-native";

import { createFakePurchaseService } from "../../../dev/fakePurchaseService";
import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { advanceTimers, pressButtons, renderApp } from "../../../test/support/renderApp";

async function openPaywall(purchases) {
  const environment = await renderApp({ data: buildData([AHEAD_MONTH]), purchases });
  await pressButtons("Trajectory, Pro");
  return environment;
}

it.each([
  ["cancel", /^Buy Pro/, /^Purchase cancelled/],
  ["fail", /^Buy Pro/, /tap Restore once it clears/],
  ["succeed", "Restore purchase", /belongs to one store account/],
  ["offline", "Restore purchase", /^Could not reach the store/],
])(
  "with outcome %j, %s unlocks nothing and says why",
  async (outcome, buttonName, expectedText) => {
    const { database } = await openPaywall(createFakePurchaseService({ outcome }));

    await pressButtons(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect((await database.dumpTables()).entitlement).toEqual([]);
  },
);

it("loads the price on Retry once the store is reachable", async () => {
  const purchases = createFakePurchaseService({ outcome: "offline", localizedPrice: "34,99 €" });
  await openPaywall(purchases);
  await screen.findByText("Retry");
  purchases.state.outcome = "succeed";

  await pressButtons("Retry");

  expect(await screen.findByText("Buy Pro · 34,99 €")).toBeOnTheScreen();
});

it("disables both buttons during a slow call", async () => {
  await openPaywall(createFakePurchaseService({ delayMs: 5000 }));
  await advanceTimers(5000);

  await pressButtons(/^Buy Pro/);
  await advanceTimers(200);

  expect(screen.getByRole("button", { name: /^Buy Pro/, busy: true })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
});

it("retries a failed write without the store", async () => {
  const purchases = createFakePurchaseService();
  const { database } = await openPaywall(purchases);
  database.failWriteAt(1);
  await pressButtons(/^Buy Pro/);
  await screen.findByText(/^You own Pro/);
  purchases.state.outcome = "offline";

  await pressButtons("Retry");

  expect(await screen.findByTestId("year-delta")).toBeOnTheScreen();
});

it("offers no action where Pro cannot be sold", async () => {
  await openPaywall(null);

  expect(screen.getByText("Pro can't be bought on this device.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Retry|Buy|Restore/ })).toBeNull();
});

it("clears the pending action when it is closed without a purchase", async () => {
  await openPaywall(createFakePurchaseService());

  await pressButtons("Close", "Settings", "Buy Pro", /^Buy Pro ·/, "Done", "Back");

  expect(screen.getByTestId("savings-rate")).toBeOnTheScreen();
});
