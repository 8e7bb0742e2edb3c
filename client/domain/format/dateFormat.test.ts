import { formatDateRange, formatRelativeDate } from "./dateFormat";

const TODAY = "2027-01-14";

it.each([
  ["2027-01-11", "2027-01-17", "11–17 Jan"],
  ["2027-02-28", "2027-03-27", "28 Feb–27 Mar"],
  ["2027-01-14", "2027-01-14", "14 Jan"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026–3 Jan 2027"],
  ["2026-05-04", "2026-05-10", "4–10 May 2026"],
])("formats %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
});

it.each([
  ["2027-01-14", "Today"],
  ["2027-01-13", "Yesterday"],
  ["2027-01-15", "Tomorrow"],
  ["2027-01-11", "Mon 11 Jan"],
  ["2026-12-31", "Thu 31 Dec 2026"],
])("formats %s relative to today as %s", (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});
