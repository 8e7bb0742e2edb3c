/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildList } from "@test/builders";

import {
  addDays,
  addMonths,
  addYears,
  countDays,
  getMonthRange,
  getWeekday,
  getWeekStart,
  toIsoDate,
  toLocalNoon,
} from "./dates";
import { formatLongDate } from "./format/dateFormat";
import { getListSummary } from "./ledger";

declare function setTimeZone(timeZone: string): void;

const CLOCK_CHANGE_DATES = [
  "2027-03-14",
  "2027-03-28",
  "2027-04-04",
  "2027-09-05",
  "2027-10-31",
  "2027-11-07",
];

describe.each([
  ["America/Los_Angeles", 480],
  ["America/Santiago", 180],
  ["UTC", 0],
  ["Europe/Berlin", -60],
  ["Australia/Lord_Howe", -660],
  ["Pacific/Kiritimati", -840],
])("in %s", (timeZone, januaryOffset) => {
  beforeAll(() => setTimeZone(timeZone));

  it("runs with that zone's offset", () => {
    expect(new Date(2027, 0, 8).getTimezoneOffset()).toBe(januaryOffset);
  });

  it("reads the local day at both ends of the day", () => {
    expect(toIsoDate(new Date(2027, 0, 8, 0, 0))).toBe("2027-01-08");
    expect(toIsoDate(new Date(2027, 0, 8, 23, 59))).toBe("2027-01-08");
  });

  it("converts clock-change days to an instant and back", () => {
    expect(CLOCK_CHANGE_DATES.map((date) => toIsoDate(toLocalNoon(date)))).toEqual(
      CLOCK_CHANGE_DATES,
    );
  });

  it("counts days across a clock change", () => {
    expect(countDays({ startDate: "2027-03-01", endDate: "2027-04-30" })).toBe(61);
  });

  it("adds days across a clock change", () => {
    expect(addDays("2027-09-01", 90)).toBe("2027-11-30");
  });

  it("finds the weekday", () => {
    expect(getWeekday("2027-01-08")).toBe(5);
  });

  it("formats a date without shifting it", () => {
    expect(formatLongDate("2027-01-08", "2027-01-08")).toBe("Friday 8 January");
  });

  it.each(["2027-03-08", "2027-03-22", "2027-11-01"])(
    "has seven days left on Monday %s",
    (today) => {
      expect(getListSummary(buildList(), [], today).remainingDayCount).toBe(7);
    },
  );
});

it("clamps 29 February in a common year", () => {
  expect(addYears("2028-02-29", 1)).toBe("2029-02-28");
});

it("subtracts months across a year boundary", () => {
  expect(addMonths("2027-01", -2)).toBe("2026-11");
});

it("ends February on the 29th in a leap year", () => {
  expect(getMonthRange("2028-02")).toEqual({ startDate: "2028-02-01", endDate: "2028-02-29" });
});

it.each([
  [0, "2027-01-10"],
  [1, "2027-01-04"],
  [6, "2027-01-09"],
])("starts the week of Sunday 10 January on weekday %i", (firstWeekday, expected) => {
  expect(getWeekStart("2027-01-10", firstWeekday)).toBe(expected);
});
