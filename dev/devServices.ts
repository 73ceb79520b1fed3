import { createBrowserStandIns } from "./browserStandIns";
import { buildDataset } from "./datasets";
import type { DevOptions } from "./devOptions";
import { createFakePurchaseService } from "./fakePurchaseService";
import { seedDatabase } from "./seedDatabase";
import type { DatabaseConnection } from "../src/database/connection";
import { createDeviceServices } from "../src/services/device/deviceServices";
import type { Clock, Services } from "../src/services/services";

// Shared between launches, so that ownership survives a restart from the dev menu.
const purchases = createFakePurchaseService();
const deviceServices = createDeviceServices();

/** Returns a clock that starts at noon on `today` and keeps running; the real one if it is invalid. */
function createClock(today: string | undefined): Clock {
  const offsetMs = new Date(`${today}T12:00:00`).getTime() - Date.now();
  return Number.isNaN(offsetMs)
    ? deviceServices.clock
    : { getNow: () => new Date(Date.now() + offsetMs) };
}

function rejectWrites(connection: DatabaseConnection): DatabaseConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    closeAsync: () => connection.closeAsync(),
    runAsync: () => Promise.reject(new Error("write rejected: failWrites is set")),
  };
}

export function createDevServices(options: DevOptions, isBrowser: boolean): Services {
  const clock = createClock(options.today);
  if (options.purchase !== "unavailable") purchases.state.outcome = options.purchase;
  purchases.state.delayMs = options.storeDelayMs;
  purchases.state.isOwned ||= options.pro;

  async function openDatabase(): Promise<DatabaseConnection> {
    if (options.failOpen) throw new Error("open rejected: failOpen is set");
    const connection = await deviceServices.openDatabase();
    if (options.dataset || options.pro || options.appearance) {
      const data = options.dataset && buildDataset(options.dataset, clock.getNow());
      const preferences = options.appearance && { appearance: options.appearance };
      await seedDatabase(connection, { data, isPro: options.pro, preferences });
    }
    return options.failWrites ? rejectWrites(connection) : connection;
  }

  const standIns = isBrowser ? createBrowserStandIns(deviceServices) : {};
  return {
    ...deviceServices,
    ...standIns,
    clock,
    purchases: options.purchase === "unavailable" ? null : purchases,
    openDatabase,
  };
}
