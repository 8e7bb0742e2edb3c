/** The device's regional conventions. */
export interface Locale {
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  /** ISO 4217 code of the region's currency. */
  currency: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
