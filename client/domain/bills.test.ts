import { BILL_ID, buildBill, buildPurchase, buildTopUp } from "@test/builders";

import {
  getBillDueDates,
  getPaidDueDates,
  getPayableDueDate,
  resumeBill,
  skipOccurrence,
} from "./bills";

const TODAY = "2027-01-14";

function buildPaidDueDates(...dueDates: string[]) {
  return getPaidDueDates(
    dueDates.map((billDueDate) => buildPurchase({ billId: BILL_ID, billDueDate })),
  );
}

describe("getBillDueDates", () => {
  it("clamps each month alone: 31 Jan, 28 Feb, 31 Mar", () => {
    const bill = buildBill({ dueDay: 31, firstDueDate: "2027-01-31" });

    expect(getBillDueDates(bill, "2027-01-01", "2027-03-31")).toEqual([
      "2027-01-31",
      "2027-02-28",
      "2027-03-31",
    ]);
  });

  it("takes a weekly bill's weekday from firstDueDate and includes both bounds", () => {
    const bill = buildBill({ repeat: "weekly", firstDueDate: "2026-12-05" });

    expect(getBillDueDates(bill, "2027-01-16", "2027-01-30")).toEqual([
      "2027-01-16",
      "2027-01-23",
      "2027-01-30",
    ]);
  });

  it("returns a yearly bill to 29 February in each leap year", () => {
    const bill = buildBill({ repeat: "yearly", dueDay: 29, firstDueDate: "2028-02-29" });

    expect(getBillDueDates(bill, "2030-03-01", "2032-12-31")).toEqual(["2031-02-28", "2032-02-29"]);
  });

  it("omits a date earlier in the month of startDate", () => {
    expect(getBillDueDates(buildBill(), "2027-01-17", "2027-02-28")).toEqual(["2027-02-16"]);
  });

  it("has no date before firstDueDate", () => {
    expect(getBillDueDates(buildBill(), "2026-01-01", "2027-01-31")).toEqual(["2027-01-16"]);
  });

  it("has no date while the bill is paused", () => {
    expect(getBillDueDates(buildBill({ active: false }), "2027-01-01", "2027-12-31")).toEqual([]);
  });
});

describe("getPayableDueDate", () => {
  it.each([
    ["the next date before the first one is due", "2027-01-14", [], "2027-01-16"],
    ["an unpaid date that has passed", "2027-01-20", [], "2027-01-16"],
    ["only the latest of several unpaid dates", "2027-04-20", [], "2027-04-16"],
    ["today in preference to an older unpaid date", "2027-02-16", [], "2027-02-16"],
    ["the next date once the previous one is paid", "2027-01-20", ["2027-01-16"], "2027-02-16"],
    ["the date after two early payments", "2027-01-14", ["2027-01-16", "2027-02-16"], "2027-03-16"],
  ])("returns %s", (_description, today, paidDates, expectedDate) => {
    expect(getPayableDueDate(buildBill(), buildPaidDueDates(...paidDates), today)).toBe(
      expectedDate,
    );
  });

  it("ignores a payment that was edited into a top-up", () => {
    const paidDueDates = getPaidDueDates([
      buildTopUp({ billId: BILL_ID, billDueDate: "2027-01-16" }),
    ]);

    expect(getPayableDueDate(buildBill(), paidDueDates, TODAY)).toBe("2027-01-16");
  });
});

it("keeps the due day when a skip lands on a clamped date", () => {
  const bill = buildBill({ dueDay: 31, firstDueDate: "2027-01-31" });

  const skippedBill = skipOccurrence({ bill, dueDate: "2027-01-31" });

  expect(getBillDueDates(skippedBill, "2027-01-01", "2027-03-31")).toEqual([
    "2027-02-28",
    "2027-03-31",
  ]);
});

it("makes no date of a pause overdue on resuming", () => {
  const bill = resumeBill(buildBill({ active: false }), "2027-03-20");

  expect(getPayableDueDate(bill, buildPaidDueDates(), "2027-03-20")).toBe("2027-04-16");
});
