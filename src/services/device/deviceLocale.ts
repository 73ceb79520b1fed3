import { getLocales } from "expo-localization";

import type { DeviceLocale } from "../services";

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, currencyCode }] = getLocales();
  return { languageTag, decimalSeparator: decimalSeparator === "," ? "," : ".", currencyCode };
}
