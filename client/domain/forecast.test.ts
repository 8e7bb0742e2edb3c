import {
  BILL_ID,
  buildBill,
  buildList,
  buildPurchase,
  buildTopUp,
  SECOND_LIST_ID,
} from "@test/builders";

import { getPaidDueDates } from "./bills";
import { getForecast } from "./forecast";
import { getListSummary } from "./ledger";
import type { Bill } from "./schemas/bill";
import type { Entry } from "./schemas/entry";

function buildForecast({
  list = buildList(),
  entries = [] as Entry[],
  bills = [] as Bill[],
  today = "2027-01-14",
  dayCount = 7,
}) {
  return getForecast({
    list,
    entries,
    bills,
    paidDueDates: getPaidDueDates(entries),
    today,
    dayCount,
  });
}

describe("on 14 Jan with 18.40 left, 2.00 a day and a 5.00 bill on 16 Jan", () => {
  const bills = [buildBill()];
  const entries = [
    buildPurchase({ amountMinor: 2000, date: "2027-01-05" }),
    buildPurchase({ amountMinor: 200, date: "2027-01-12" }),
    buildTopUp({ amountMinor: 40, date: "2027-01-12" }),
  ];

  it("ends 7 days later at 19.40", () => {
    expect(buildForecast({ entries, bills }).endDay).toMatchObject({
      date: "2027-01-21",
      balanceMinor: 1940,
    });
  });

  it("ends at 12.00 with carry-over off", () => {
    const list = buildList({ carryOver: false });

    expect(buildForecast({ list, entries, bills }).endDay.balanceMinor).toBe(1200);
  });

  it("discards 7.40 at the reset with carry-over off", () => {
    const list = buildList({ carryOver: false });

    expect(buildForecast({ list, entries, bills }).discardedMinor).toBe(740);
  });

  it("is lowest at 7.40 on 17 Jan", () => {
    expect(buildForecast({ entries, bills }).lowestDay).toMatchObject({
      date: "2027-01-17",
      balanceMinor: 740,
    });
  });
});

describe("average spending", () => {
  it("does not drift: 10.00 over 11 days projects 81.81 for 90 days", () => {
    const forecast = buildForecast({
      list: buildList({ allowanceMinor: 0 }),
      entries: [buildTopUp({ amountMinor: 11000 }), buildPurchase({ amountMinor: 1000 })],
      dayCount: 90,
    });

    expect(forecast).toMatchObject({ spendingTotalMinor: 8181, endDay: { balanceMinor: 1819 } });
  });

  it("covers the 28 days that end today", () => {
    const entries = [
      buildPurchase({ amountMinor: 9900, date: "2027-01-31" }),
      buildPurchase({ amountMinor: 2000, date: "2027-02-01" }),
      buildPurchase({ amountMinor: 800, date: "2027-02-28" }),
    ];

    expect(buildForecast({ entries, today: "2027-02-28" }).spendingSample).toEqual({
      dayCount: 28,
      totalMinor: 2800,
      dailyAverageMinor: 100,
    });
  });

  it.each([
    ["2027-01-09", 0],
    ["2027-01-10", 700],
  ])("needs a list of 7 days: on %s it projects %d", (today, expectedMinor) => {
    const entries = [buildPurchase({ amountMinor: 700 })];

    expect(buildForecast({ entries, today }).spendingTotalMinor).toBe(expectedMinor);
  });

  it.each<[string, Partial<Entry>]>([
    ["a bill payment", { billId: BILL_ID, billDueDate: "2027-01-05" }],
    ["the payment of a deleted bill", { billId: null, billDueDate: "2027-01-05" }],
    ["an adjustment", { isAdjustment: true }],
  ])("excludes %s", (_description, fields) => {
    expect(buildForecast({ entries: [buildPurchase(fields)] }).spendingTotalMinor).toBe(0);
  });
});

describe("bills", () => {
  it("subtracts a bill that is due today from today's balance", () => {
    expect(buildForecast({ bills: [buildBill()], today: "2027-01-16" }).days[0].balanceMinor).toBe(
      3500,
    );
  });

  it("subtracts a bill that was paid early only once", () => {
    const payment = buildPurchase({ amountMinor: 500, billId: BILL_ID, billDueDate: "2027-01-16" });

    expect(buildForecast({ bills: [buildBill()], entries: [payment] }).endDay.balanceMinor).toBe(
      5500,
    );
  });

  it("reports an overdue bill without subtracting it", () => {
    expect(buildForecast({ bills: [buildBill()], today: "2027-01-17" })).toMatchObject({
      billTotalMinor: 0,
      overdueBills: [{ dueDate: "2027-01-16" }],
    });
  });

  it("reports a bill with no list without subtracting it", () => {
    expect(buildForecast({ bills: [buildBill({ listId: null })] })).toMatchObject({
      billTotalMinor: 0,
      unlinkedBills: [{ dueDate: "2027-01-16" }],
    });
  });

  it.each<Partial<Bill>>([{ active: false }, { listId: SECOND_LIST_ID }])(
    "ignores a bill with %j",
    (fields) => {
      expect(buildForecast({ bills: [buildBill(fields)] }).endDay.balanceMinor).toBe(6000);
    },
  );

  it("finds the first day below zero", () => {
    expect(
      buildForecast({ bills: [buildBill({ amountMinor: 4001 })] }).firstNegativeDay,
    ).toMatchObject({ date: "2027-01-16", balanceMinor: -1 });
  });
});

describe("resets", () => {
  it("pays a pending raise from the next allowance", () => {
    const list = buildList({
      allowanceMinor: 2500,
      settingsHistory: [{ ...buildList(), endDate: "2027-01-17" }],
    });

    expect(buildForecast({ list }).endDay.balanceMinor).toBe(6500);
  });

  it("has no money before the list starts", () => {
    const { days } = buildForecast({ list: buildList({ startDate: "2027-01-20" }) });

    expect(days.map((day) => day.balanceMinor)).toEqual([0, 0, 0, 0, 0, 0, 2000, 2000]);
  });

  it("matches the ledger on each day across a pending interval change and a future entry", () => {
    const list = buildList({
      interval: "monthly",
      resetWeekday: null,
      resetMonthDay: 1,
      carryOver: false,
      settingsHistory: [{ ...buildList(), endDate: "2027-01-31" }],
    });
    const entries = [buildTopUp({ amountMinor: 300, date: "2027-01-18" })];

    const { days } = buildForecast({ list, entries, today: "2027-01-17", dayCount: 90 });

    expect(days.map((day) => day.balanceMinor)).toEqual(
      days.map(({ date }) => getListSummary(list, entries, date).remainingMinor),
    );
  });
});
