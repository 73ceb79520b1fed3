import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { mountApp, pressButtons, renderApp } from "../../../test/support/renderApp";
import { createTestEnvironment } from "../../../test/support/testServices";
import * as forecastText from "../../utils/describeForecast";

const data = buildData([AHEAD_MONTH]);

it("opens the data on Retry after the database failed to open", async () => {
  const environment = await createTestEnvironment({ data });
  environment.services.openDatabase.mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
  await mountApp(environment);

  await pressButtons("Retry");

  expect(screen.getByTestId("savings-rate")).toHaveTextContent("50%");
});

it("asks for an update when the database is from a newer version", async () => {
  const environment = await createTestEnvironment({ data });
  await environment.database.connection.execAsync("PRAGMA user_version = 99");

  await mountApp(environment);

  expect(screen.getByText(/newer version of Keeprate/)).toBeOnTheScreen();
});

it("recovers from a render error with the data intact", async () => {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  const failingSpy = jest.spyOn(forecastText, "describeForecast").mockImplementation(() => {
    throw new Error("injected render error");
  });
  await renderApp({ data });
  failingSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressButtons("Restart Keeprate");

  expect(screen.getByTestId("savings-rate")).toHaveTextContent("50%");
});
