import { formatReminderDays, formatTime, toIsoTime, toReferenceDate } from "./reminders";

it.each([
  ["00:05", "12:05 am"],
  ["12:00", "12:00 pm"],
  ["18:30", "6:30 pm"],
])("formats %s as %s on a 12-hour clock", (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

it("keeps the leading zero on a 24-hour clock", () => {
  expect(formatTime("07:05", true)).toBe("07:05");
});

it.each(["00:00", "02:30", "23:59"])("converts %s to a date and back", (time) => {
  expect(toIsoTime(toReferenceDate(time))).toBe(time);
});

it.each([
  [[], "No days picked"],
  [[6, 0], "Weekends"],
  [[1, 2, 3, 4, 5], "Weekdays"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
  [[0, 3, 1], "Mon, Wed, Sun"],
  [[2, 2], "Tue"],
])("labels the weekdays %j as %s in a week that starts on Monday", (days, expected) => {
  expect(formatReminderDays(days, 1)).toBe(expected);
});
