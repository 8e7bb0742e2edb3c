import fc from "fast-check";

import { ledgerArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList, buildNote, buildPurchase, buildTopUp, buildTransfer } from "@test/builders";

import { sumValues } from "./arithmetic";
import { checkPurchase, getListSummary } from "./ledger";
import { listPeriodRanges } from "./periods";

it.each([
  {
    description: "a weekly list started on a Wednesday",
    list: buildList({ startDate: "2027-01-13" }),
    entries: [],
    today: "2027-01-13",
    period: { startDate: "2027-01-13", endDate: "2027-01-17" },
    figures: { remainingMinor: 2000, remainingDayCount: 5, dailyAmountMinor: 400 },
  },
  {
    description: "a fortnightly list",
    list: buildList({ interval: "fortnightly", startDate: "2027-01-13" }),
    entries: [],
    today: "2027-01-18",
    period: { startDate: "2027-01-18", endDate: "2027-01-31" },
    figures: { remainingMinor: 4000, remainingDayCount: 14, dailyAmountMinor: 285 },
  },
  {
    description: "a monthly list started after its reset day",
    list: buildList({ interval: "monthly", resetMonthDay: 28, startDate: "2027-01-31" }),
    entries: [],
    today: "2027-02-28",
    period: { startDate: "2027-02-28", endDate: "2027-03-27" },
    figures: { remainingMinor: 4000, remainingDayCount: 28, dailyAmountMinor: 142 },
  },
  {
    description: "a yearly list started on 29 February",
    list: buildList({ interval: "yearly", startDate: "2028-02-29" }),
    entries: [],
    today: "2029-02-28",
    period: { startDate: "2029-02-28", endDate: "2030-02-27" },
    figures: { remainingMinor: 4000, remainingDayCount: 365, dailyAmountMinor: 10 },
  },
  {
    description: "a list that resets every 10 days",
    list: buildList({ interval: "custom", customDays: 10 }),
    entries: [],
    today: "2027-01-14",
    period: { startDate: "2027-01-14", endDate: "2027-01-23" },
    figures: { remainingMinor: 4000, remainingDayCount: 10, dailyAmountMinor: 400 },
  },
  {
    description: "a daily list",
    list: buildList({ interval: "daily" }),
    entries: [],
    today: "2027-01-06",
    period: { startDate: "2027-01-06", endDate: "2027-01-06" },
    figures: { remainingMinor: 6000, remainingDayCount: 1, dailyAmountMinor: 6000 },
  },
  {
    description: "money carried over",
    list: buildList(),
    entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
    today: "2027-01-11",
    period: { startDate: "2027-01-11", endDate: "2027-01-17" },
    figures: { remainingMinor: 2300, remainingDayCount: 7, dailyAmountMinor: 328 },
  },
  {
    description: "carry-over turned off",
    list: buildList({ carryOver: false }),
    entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
    today: "2027-01-11",
    period: { startDate: "2027-01-11", endDate: "2027-01-17" },
    figures: { remainingMinor: 2000, remainingDayCount: 7, dailyAmountMinor: 285 },
  },
  {
    description: "several periods without entries",
    list: buildList(),
    entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
    today: "2027-02-01",
    period: { startDate: "2027-02-01", endDate: "2027-02-07" },
    figures: { remainingMinor: 8300, remainingDayCount: 7, dailyAmountMinor: 1185 },
  },
  {
    description: "an overspent period",
    list: buildList(),
    entries: [buildPurchase({ amountMinor: 2100, date: "2027-01-05" })],
    today: "2027-01-08",
    period: { startDate: "2027-01-04", endDate: "2027-01-10" },
    figures: { remainingMinor: -100, remainingDayCount: 3, dailyAmountMinor: -34 },
  },
  {
    description: "a negative balance carried over",
    list: buildList(),
    entries: [buildPurchase({ amountMinor: 2100, date: "2027-01-05" })],
    today: "2027-01-11",
    period: { startDate: "2027-01-11", endDate: "2027-01-17" },
    figures: { remainingMinor: 1900, remainingDayCount: 7, dailyAmountMinor: 271 },
  },
])("summarizes $description", ({ list, entries, today, period, figures }) => {
  expect(getListSummary(list, entries, today)).toMatchObject({ ...period, ...figures });
});

it("holds no money before the start date", () => {
  const summary = getListSummary(buildList({ startDate: "2027-02-01" }), [], "2027-01-14");

  expect(summary).toMatchObject({
    status: "notStarted",
    startDate: "2027-02-01",
    remainingMinor: 0,
  });
});

it("counts an entry dated after today in its own period", () => {
  const entries = [buildPurchase({ amountMinor: 500, date: "2027-01-11" })];

  expect(getListSummary(buildList(), entries, "2027-01-10").remainingMinor).toBe(2000);
  expect(getListSummary(buildList(), entries, "2027-01-11").remainingMinor).toBe(3500);
});

it("ignores notes and transfers", () => {
  const entries = [buildNote(), buildTransfer({ amountMinor: 400 })];

  expect(getListSummary(buildList(), entries, "2027-01-05")).toMatchObject({
    remainingMinor: 2000,
    spentMinor: 0,
  });
});

it("adds top-ups", () => {
  expect(
    getListSummary(buildList(), [buildTopUp({ amountMinor: 550 })], "2027-01-05").remainingMinor,
  ).toBe(2550);
});

it("counts an adjustment in the remaining amount but not as spending", () => {
  const entries = [buildPurchase({ amountMinor: 300, isAdjustment: true })];

  expect(getListSummary(buildList(), entries, "2027-01-05")).toMatchObject({
    remainingMinor: 1700,
    spentMinor: 0,
    adjustmentMinor: -300,
  });
});

it("checks a purchase against the same number of days", () => {
  const summary = getListSummary(buildList(), [], "2027-01-07");

  expect(checkPurchase(summary, 600)).toEqual({ remainingMinor: 1400, dailyAmountMinor: 350 });
});

it("with carry-over, holds allowances plus top-ups less purchases", () => {
  fc.assert(
    fc.property(ledgerArbitrary, ({ list, entries, today }) => {
      const periodCount = listPeriodRanges(list, {
        startDate: list.startDate,
        endDate: today,
      }).length;
      const sumByType = (type: string) =>
        sumValues(entries.filter((entry) => entry.type === type).map((entry) => entry.amountMinor));

      const summary = getListSummary({ ...list, carryOver: true }, entries, today);

      expect(summary.remainingMinor).toBe(
        periodCount * list.allowanceMinor + sumByType("topup") - sumByType("purchase"),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
