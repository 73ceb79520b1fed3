import { getLocales, type Locale } from "expo-localization";

import { getDeviceLocale } from "./deviceLocale";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

function setLocale(locale: Partial<Locale>): void {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
}

it("formats by the device's region, not the language's", () => {
  setLocale({ languageTag: "en-US", languageCode: "en", regionCode: "IN", decimalSeparator: "." });

  expect(getDeviceLocale().languageTag).toBe("en-IN");
});

it("replaces a tag that disagrees with the device's decimal separator", () => {
  setLocale({ languageCode: "en", regionCode: "US", decimalSeparator: "," });

  expect(getDeviceLocale().languageTag).toBe("de");
});

it("replaces a tag that formats with non-Latin digits", () => {
  setLocale({ languageCode: "ar", regionCode: "EG", decimalSeparator: "٫" });

  expect(getDeviceLocale()).toMatchObject({ languageTag: "en", decimalSeparator: "." });
});

it("replaces a tag that Intl rejects", () => {
  setLocale({ languageCode: "en", regionCode: "US@posix", decimalSeparator: "." });

  expect(getDeviceLocale().languageTag).toBe("en");
});

it("defaults to a decimal point when the locale's fields are null", () => {
  setLocale({ languageCode: null, regionCode: null, decimalSeparator: null, currencyCode: null });

  expect(getDeviceLocale()).toEqual({
    languageTag: "en",
    decimalSeparator: ".",
    currencyCode: null,
  });
});
