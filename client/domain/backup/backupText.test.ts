import { buildGoal, buildJournal, buildList, buildPurchase } from "@test/builders";

import { describeJournal, formatLastBackup, formatTimestamp } from "./backupText";

it.each([
  [null, "Not yet"],
  ["2027-01-14", "Today"],
  ["2027-01-13", "Yesterday"],
  ["2027-01-11", "3 days ago"],
  ["2026-11-02", "2 Nov 2026"],
  ["2027-01-15", "15 Jan"],
])("formats the last backup date %s", (date, expected) => {
  expect(formatLastBackup(date, "2027-01-14")).toBe(expected);
});

it.each([
  [false, "13 Jan at 3:05 pm"],
  [true, "13 Jan at 15:05"],
])("formats a timestamp in local time when uses24HourClock is %s", (uses24HourClock, expected) => {
  const timestamp = new Date(2027, 0, 13, 15, 5).toISOString();

  expect(formatTimestamp(timestamp, "2027-01-14", uses24HourClock)).toBe(expected);
});

it("lists the contents of a journal", () => {
  const journal = buildJournal({
    lists: [buildList()],
    entries: [buildPurchase(), buildPurchase()],
    goals: [buildGoal()],
  });

  expect(describeJournal(journal, 3)).toBe("1 list, 2 entries, 1 goal and 3 photos");
});
