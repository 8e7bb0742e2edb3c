import { format } from "date-fns/format";

import { listWeekdays } from "./dates";
import { formatWeekday } from "./format/dateFormat";

export const DEFAULT_REMINDER_TIME = "18:00";

/** Constant, because a notification is visible on the phone's lock screen. */
export const REMINDER_CONTENT = {
  title: "Spent anything today?",
  body: "Jot it down while you still remember.",
};

/** The key is the concatenation of the weekdays in ascending order. */
const LABEL_BY_WEEKDAYS = new Map([
  ["", "No days picked"],
  ["06", "Weekends"],
  ["12345", "Weekdays"],
  ["0123456", "Every day"],
]);

/** `time` is `HH:mm`. */
export function parseTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(":").map(Number);
  return { hour, minute };
}

/** Returns `time` on a fixed date that has no daylight saving transition. */
export function toReferenceDate(time: string): Date {
  const { hour, minute } = parseTime(time);
  return new Date(2026, 0, 15, hour, minute);
}

export function toIsoTime(instant: Date): string {
  return format(instant, "HH:mm");
}

/** Returns "18:00" or "6:00 pm". */
export function formatTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : format(toReferenceDate(time), "h:mm aaa");
}

/** Returns a label such as "Weekdays", or "Mon, Wed, Sun" in the order of the user's week. */
export function formatReminderDays(days: readonly number[], firstWeekday: number): string {
  const orderedDays = listWeekdays(firstWeekday).filter((weekday) => days.includes(weekday));
  return (
    LABEL_BY_WEEKDAYS.get([...orderedDays].sort().join("")) ??
    orderedDays.map((weekday) => formatWeekday(weekday, "EEE")).join(", ")
  );
}
