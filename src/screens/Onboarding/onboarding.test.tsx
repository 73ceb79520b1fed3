import { screen } from "@testing-library/react-native";

import { pressButtons, pressControl, renderApp, typeText } from "../../../test/support/renderApp";

it.each([
  ["EUR", "EUR"],
  [null, "USD"],
])("suggests, for device currency %p, %s", async (currencyCode, expected) => {
  await renderApp({
    getLocale: () => ({ languageTag: "en", decimalSeparator: ".", currencyCode }),
  });

  await pressButtons("Get started");

  expect(screen.getByRole("button", { name: `Continue with ${expected}` })).toBeOnTheScreen();
});

it("stores a searched currency, a negative net worth and the target", async () => {
  const { database } = await renderApp();

  await pressButtons("Get started");
  await typeText("Search currencies", "japan");
  await pressControl("radio", /^JPY/);
  await pressButtons("Continue with JPY");
  await typeText("Net worth", "1200");
  await pressControl("radio", /I owe more/);
  await pressButtons("Continue", "30%", "Finish");

  expect(await database.dumpTables()).toMatchObject({
    settings: [{ currency: "JPY", default_target_pct_hundredths: 3000 }],
    net_worth_snapshot: [{ amount_hundredths: -120_000 }],
  });
});

it("asks for a net worth when the field is empty", async () => {
  await renderApp();

  await pressButtons("Get started", "Continue with USD", "Continue");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Enter your net worth/);
});
