import { getCalendars, getLocales } from "expo-localization";
import { Dimensions } from "react-native";

import { isCurrencyCode } from "@/domain/currencies";

import type { DeviceSettings } from "../deviceSettings";

/** expo-localization numbers weekdays from 1 (Sunday) to 7. */
const LOCALIZATION_MONDAY = 2;

export const deviceSettings: DeviceSettings = {
  getLocale() {
    const [{ languageTag, decimalSeparator, digitGroupingSeparator, currencyCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      decimalSeparator: decimalSeparator ?? ".",
      groupSeparator: digitGroupingSeparator ?? "",
      currency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : "USD",
      firstWeekday: (firstWeekday ?? LOCALIZATION_MONDAY) - 1,
      uses24HourClock: uses24hourClock ?? false,
    };
  },
  getFontScale: () => Dimensions.get("window").fontScale,
};
