import { BILL_ID, buildBill, buildId, buildList } from "@test/builders";

import { getBillPlan, listUpcomingOccurrences } from "./billPlan";
import { sumOccurrencesByCurrency } from "./bills";

const TODAY = "2027-01-14";
const NO_PAYMENTS = new Map();

it("separates bills due within a week from later ones", () => {
  const bills = [
    buildBill({ id: buildId(32), dueDay: 22, firstDueDate: "2027-01-22" }),
    buildBill({ dueDay: 21, firstDueDate: "2027-01-21" }),
  ];

  expect(getBillPlan(bills, [], NO_PAYMENTS, TODAY)).toMatchObject({
    dueSoon: [{ dueDate: "2027-01-21" }],
    dueLater: [{ dueDate: "2027-01-22" }],
  });
});

it("treats the bill of an archived list as inactive", () => {
  const archivedList = buildList({ archived: true, archivedDate: "2027-01-10" });

  expect(getBillPlan([buildBill()], [archivedList], NO_PAYMENTS, TODAY)).toMatchObject({
    dueSoon: [],
    outstanding: [],
    inactive: [{ bill: { id: BILL_ID } }],
  });
});

it("totals overdue and coming payments per currency", () => {
  const bills = [
    buildBill({ repeat: "weekly", firstDueDate: "2027-01-09" }),
    buildBill({ id: buildId(32), listId: null, currency: "JPY", amountMinor: 300 }),
  ];

  const { outstanding } = getBillPlan(bills, [], NO_PAYMENTS, TODAY);

  expect(sumOccurrencesByCurrency(outstanding)).toEqual([
    { currency: "USD", totalMinor: 3000 },
    { currency: "JPY", totalMinor: 300 },
  ]);
});

it("lists an overdue bill at its next date among the upcoming occurrences", () => {
  const bills = [
    buildBill({ id: buildId(32), dueDay: 9, firstDueDate: "2027-01-09" }),
    buildBill(),
  ];

  const occurrences = listUpcomingOccurrences(getBillPlan(bills, [], NO_PAYMENTS, TODAY), TODAY);

  expect(occurrences.map(({ dueDate }) => dueDate)).toEqual(["2027-01-16", "2027-02-09"]);
});
