import { getLocales } from "expo-localization";

import type { DeviceLocale } from "../services";

const DEFAULT_TAG_BY_SEPARATOR = { ".": "en", ",": "de" };

/** Returns whether `languageTag` is valid and formats with Latin digits and `decimalSeparator`. */
function matchesNumberFormat(languageTag: string, decimalSeparator: string): boolean {
  try {
    return new Intl.NumberFormat(languageTag).format(1.5) === `1${decimalSeparator}5`;
  } catch {
    return false;
  }
}

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const decimalSeparator = locale.decimalSeparator === "," ? "," : ".";
  // `locale.languageTag` ignores the Region setting on iOS, and can carry extensions on Android.
  const regionalTag = [locale.languageCode, locale.regionCode].filter(Boolean).join("-");
  // Intl lacks many language-region pairs, and Hermes on iOS ignores `numberingSystem`.
  const languageTag = matchesNumberFormat(regionalTag, decimalSeparator)
    ? regionalTag
    : DEFAULT_TAG_BY_SEPARATOR[decimalSeparator];
  return { languageTag, decimalSeparator, currencyCode: locale.currencyCode };
}
