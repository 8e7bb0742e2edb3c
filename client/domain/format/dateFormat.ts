import { format } from "date-fns/format";

import {
  addDays,
  getDayOffset,
  getMonth,
  getMonthRange,
  getYear,
  toLocalNoon,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from "../dates";

const REFERENCE_SUNDAY = "2000-01-02";

/** `pattern` is a date-fns format string. */
export function formatDate(date: IsoDate, pattern: string): string {
  return format(toLocalNoon(date), pattern);
}

function formatWithOptionalYear(date: IsoDate, pattern: string, today: IsoDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? pattern : `${pattern} yyyy`);
}

/** Returns "14 Jan", with the year appended outside the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, "d MMM", today);
}

/** Returns "Thu 14 Jan", with the year appended outside the year of `today`. */
export function formatMediumDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, "EEE d MMM", today);
}

/** Returns "Thursday 14 January", with the year appended outside the year of `today`. */
export function formatLongDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, "EEEE d MMMM", today);
}

/** Returns "January", with the year appended outside the year of `today`. */
export function formatMonth(month: IsoMonth, today: IsoDate): string {
  return formatWithOptionalYear(getMonthRange(month).startDate, "MMMM", today);
}

const LABEL_BY_DAY_OFFSET = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** Returns "Today", "Yesterday", "Tomorrow" or the medium date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return LABEL_BY_DAY_OFFSET.get(getDayOffset(today, date)) ?? formatMediumDate(date, today);
}

/** Returns "11–17 Jan" or "28 Feb–27 Mar", without repeating a shared month or year. */
export function formatDateRange({ startDate, endDate }: DateRange, today: IsoDate): string {
  if (startDate === endDate) return formatShortDate(startDate, today);
  if (getYear(startDate) !== getYear(endDate)) {
    return `${formatDate(startDate, "d MMM yyyy")}–${formatDate(endDate, "d MMM yyyy")}`;
  }
  const startPattern = getMonth(startDate) === getMonth(endDate) ? "d" : "d MMM";
  return `${formatDate(startDate, startPattern)}–${formatShortDate(endDate, today)}`;
}

/** `weekday` 0 is Sunday. `pattern` is a date-fns weekday token; the default gives "Monday". */
export function formatWeekday(weekday: number, pattern = "EEEE"): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), pattern);
}
