import { BILL_ID, buildBill, US_LOCALE } from "@test/builders";

import { createBillDraft, resolveBillDraft, type BillDraft } from "./billDraft";

const savedOccurrence = {
  bill: buildBill({ dueDay: 31, firstDueDate: "2027-01-31" }),
  dueDate: "2027-02-28",
};

function resolveChanges(changes: Partial<BillDraft>) {
  return resolveBillDraft(
    { ...createBillDraft(savedOccurrence, US_LOCALE), ...changes },
    { billId: BILL_ID, savedOccurrence, today: "2027-02-10", locale: US_LOCALE },
  );
}

it("keeps a due day of 31 when the bill is renamed in February", () => {
  expect(resolveChanges({ name: " Data " }).bill).toMatchObject({
    name: "Data",
    dueDay: 31,
    firstDueDate: "2027-01-31",
  });
});

it("restarts the schedule at a changed date", () => {
  expect(resolveChanges({ dueDate: "2027-02-15" }).bill).toMatchObject({
    dueDay: 15,
    firstDueDate: "2027-02-15",
  });
});

it("starts a changed repeat at the displayed date", () => {
  expect(resolveChanges({ repeat: "weekly" }).bill.firstDueDate).toBe("2027-02-28");
});

it("reads an amount with a symbol and a decimal comma", () => {
  expect(resolveChanges({ amountText: "$12,50" }).bill.amountMinor).toBe(1250);
});

it.each<[Partial<BillDraft>, object]>([
  [{ name: "  " }, { name: "Give it a name." }],
  [{ amountText: "0" }, { amount: "The amount needs to be more than 0." }],
  [{ amountText: "5.50", currency: "JPY" }, { amount: "JPY has no decimals. Use a whole number." }],
  [{ dueDate: "1999-12-31" }, { dueDate: "Pick a date in 2000 or later." }],
  [{ dueDate: "2032-02-11" }, { dueDate: "Pick a date in the next 5 years." }],
])("rejects %j", (changes, expectedErrors) => {
  expect(resolveChanges(changes).errors).toMatchObject(expectedErrors);
});
