import { buildGoal, buildJournal, buildList, buildPurchase } from "@test/builders";

import { describeJournal, formatLastBackup } from "./backupText";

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

it("lists the contents of a journal", () => {
  const journal = buildJournal({
    lists: [buildList()],
    entries: [buildPurchase(), buildPurchase()],
    goals: [buildGoal()],
  });

  expect(describeJournal(journal, 3)).toBe("1 list, 2 entries, 1 goal and 3 photos");
});
