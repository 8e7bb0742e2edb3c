import type { Locale } from "@/domain/locale";

export interface DeviceSettings {
  getLocale(): Locale;
  /** The user's text size, where 1 is the default. */
  getFontScale(): number;
}
