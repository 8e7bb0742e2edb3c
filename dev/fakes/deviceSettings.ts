import type { Locale } from "@/domain/locale";
import type { DeviceSettings } from "@/services/deviceSettings";

import type { DevOptions } from "../DevOptions";
import { GERMAN_LOCALE, US_LOCALE } from "../samples/builders";

export const REGION_OPTION = "Region";
export const TEXT_SIZE_OPTION = "Text size";

const LOCALES = {
  UK: {
    ...US_LOCALE,
    languageTag: "en-GB",
    currency: "GBP",
    firstWeekday: 1,
    uses24HourClock: true,
  },
  Germany: GERMAN_LOCALE,
  Japan: { ...US_LOCALE, languageTag: "ja-JP", currency: "JPY", uses24HourClock: true },
} satisfies Record<string, Locale>;

const FONT_SCALES = { "130%": 1.3, "200%": 2 };

const US_SETTINGS: DeviceSettings = { getLocale: () => US_LOCALE, getFontScale: () => 1 };

/** Returns `defaults` with the overrides that the dev panel sets. */
export function createFakeDeviceSettings(
  options: DevOptions,
  defaults: DeviceSettings = US_SETTINGS,
): DeviceSettings {
  const getRegion = options.defineOption(REGION_OPTION, ["default", "UK", "Germany", "Japan"]);
  const getTextSize = options.defineOption(TEXT_SIZE_OPTION, ["default", "130%", "200%"]);

  return {
    getLocale() {
      const region = getRegion();
      return region === "default" ? defaults.getLocale() : LOCALES[region];
    },
    getFontScale() {
      const textSize = getTextSize();
      return textSize === "default" ? defaults.getFontScale() : FONT_SCALES[textSize];
    },
  };
}
