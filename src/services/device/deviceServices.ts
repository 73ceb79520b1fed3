import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";

import type { Services } from "../services";
import { deviceFiles } from "./deviceFiles";
import { deviceHaptics } from "./deviceHaptics";
import { getDeviceLocale } from "./deviceLocale";
import { createDevicePurchases } from "./devicePurchases";

const DATABASE_NAME = "keeprate.db";

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  void preventAutoHideAsync();
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    getLocale: getDeviceLocale,
    hideSplashScreen,
    clock: { getNow: () => new Date() },
    haptics: deviceHaptics,
    files: deviceFiles,
    purchases: createDevicePurchases(),
  };
}
