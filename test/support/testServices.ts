import { NOW } from "./builders";
import { createTestDatabase } from "./testDatabase";
import { createFakePurchaseService } from "../../dev/fakePurchaseService";
import { createFakeReminderService } from "../../dev/fakeReminderService";
import { seedDatabase } from "../../dev/seedDatabase";
import { openStore } from "../../src/store/openStore";

/** `data`, `isPro` and `preferences` seed the database; any other option replaces that service. */
export async function createTestEnvironment({ data, isPro, preferences, ...overrides } = {}) {
  const database = await createTestDatabase();
  const { connection } = database;
  if (data) await seedDatabase(connection, { data, isPro, preferences });

  const services = {
    openDatabase: jest.fn(async () => connection),
    getLocale: () => ({ languageTag: "en-US", decimalSeparator: ".", currencyCode: "USD" }),
    hideSplashScreen: jest.fn(),
    setNativeColorScheme: jest.fn(),
    appVersion: "1.2.3",
    clock: { getNow: jest.fn(() => NOW) },
    haptics: { notifySuccess: jest.fn(), notifySelection: jest.fn() },
    files: {
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => ({ status: "cancelled" })),
      captureView: jest.fn(async () => "cG5n"),
      clearCache: jest.fn(async () => {}),
    },
    appLock: {
      authenticate: jest.fn(async () => "success"),
      setAppSwitcherProtection: jest.fn(async () => {}),
    },
    reminders: createFakeReminderService(),
    purchases: createFakePurchaseService(),
    ...overrides,
  };
  return { database, services };
}

export async function openTestStore(options) {
  const environment = await createTestEnvironment(options);
  return { ...environment, store: await openStore(environment.services) };
}
