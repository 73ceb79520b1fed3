import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";

import { deviceAppLock } from "./deviceAppLock";
import { openDeviceDatabase } from "./deviceDatabase";
import { deviceReminders } from "./deviceReminders";
import type { Services } from "../services";
import { deviceFiles } from "./deviceFiles";
import { deviceHaptics } from "./deviceHaptics";
import { getDeviceLocale } from "./deviceLocale";
import { createDevicePurchases } from "./devicePurchases";
import appConfig from "../../../app.json";

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  void preventAutoHideAsync();
  return {
    openDatabase: openDeviceDatabase,
    getLocale: getDeviceLocale,
    hideSplashScreen,
    setNativeColorScheme: Appearance.setColorScheme,
    appVersion: appConfig.expo.version,
    clock: { getNow: () => new Date() },
    haptics: deviceHaptics,
    files: deviceFiles,
    appLock: deviceAppLock,
    reminders: deviceReminders,
    purchases: createDevicePurchases(),
  };
}
