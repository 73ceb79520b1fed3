import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFiles } from "../../src/services/device/deviceFiles";
import { AHEAD_MONTH, buildData } from "../support/builders";
import { deleteAllData } from "../support/flows";
import { pressButtons, relaunchApp, renderApp } from "../support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

let environment;
let exportedFile;

// The device's file service runs on expo-file-system's own in-memory mock.
beforeEach(async () => {
  environment = await renderApp({
    data: buildData([AHEAD_MONTH]),
    isPro: true,
    files: deviceFiles,
  });
  await pressButtons("Settings", "Export CSV");
  exportedFile = new File(shareAsync.mock.lastCall[0]);
});

it("writes an export to the cache", async () => {
  expect(await exportedFile.text()).toMatch("2026,11,4000.00");
});

it("has no export in the cache after Delete all data", async () => {
  await deleteAllData();

  expect(exportedFile.exists).toBe(false);
});

it("has no export in the cache after the next launch", async () => {
  await relaunchApp(environment);

  expect(exportedFile.exists).toBe(false);
});
