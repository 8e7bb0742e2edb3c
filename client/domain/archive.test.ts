import { buildList } from "@test/builders";

import { archiveList, unarchiveList } from "./archive";
import { getListSummary } from "./ledger";
import { getPendingChange } from "./listChanges";

const archivedList = archiveList(buildList(), "2027-01-13");

it("figures an archived list as of its archive date", () => {
  expect(getListSummary(archivedList, [], "2027-06-01")).toMatchObject({
    status: "archived",
    startDate: "2027-01-11",
    remainingMinor: 4000,
  });
});

it("pays no allowance for the periods that began while archived", () => {
  const list = unarchiveList(archivedList, "2027-02-03");

  expect(getListSummary(list, [], "2027-02-08")).toMatchObject({
    startDate: "2027-02-08",
    endDate: "2027-02-14",
    remainingMinor: 6000,
  });
});

it("restores the list unchanged within the archived period", () => {
  expect(unarchiveList(archivedList, "2027-01-17")).toEqual(buildList());
});

it("pays no first allowance to a list that started while archived", () => {
  const list = unarchiveList(archiveList(buildList(), "2027-01-01"), "2027-01-13");

  expect(getListSummary(list, [], "2027-01-18").remainingMinor).toBe(2000);
});

it("leaves no pending change on a list that started while archived", () => {
  const list = unarchiveList(archiveList(buildList(), "2027-01-01"), "2027-01-13");

  expect(getPendingChange(list, "2027-01-13")).toBeNull();
});
