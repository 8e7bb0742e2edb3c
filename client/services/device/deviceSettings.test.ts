import { Dimensions } from "react-native";

import { deviceSettings } from "./deviceSettings";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const { getLocales, getCalendars } =
  jest.requireMock<Record<string, jest.Mock>>("expo-localization");
const GERMAN_LOCALE = {
  languageTag: "de-DE",
  decimalSeparator: ",",
  digitGroupingSeparator: ".",
  currencyCode: "EUR",
};

beforeEach(() => getCalendars.mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]));

it("reads the first locale, with weekdays numbered from 0", () => {
  getLocales.mockReturnValue([GERMAN_LOCALE, { languageTag: "en-US" }]);

  expect(deviceSettings.getLocale()).toEqual({
    languageTag: "de-DE",
    decimalSeparator: ",",
    groupSeparator: ".",
    currency: "EUR",
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

it("supplies defaults for the fields that are null", () => {
  getLocales.mockReturnValue([
    { languageTag: "en", decimalSeparator: null, digitGroupingSeparator: null, currencyCode: null },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(deviceSettings.getLocale()).toEqual({
    languageTag: "en",
    decimalSeparator: ".",
    groupSeparator: "",
    currency: "USD",
    firstWeekday: 1,
    uses24HourClock: false,
  });
});

it("replaces an unsupported currency code", () => {
  getLocales.mockReturnValue([{ ...GERMAN_LOCALE, currencyCode: "XXX" }]);

  expect(deviceSettings.getLocale().currency).toBe("USD");
});

it("reads the window's font scale", () => {
  jest
    .spyOn(Dimensions, "get")
    .mockReturnValueOnce({ width: 390, height: 844, scale: 3, fontScale: 1.3 });

  expect(deviceSettings.getFontScale()).toBe(1.3);
});
