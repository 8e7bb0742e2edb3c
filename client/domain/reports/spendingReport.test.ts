import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList, buildNote, buildPurchase, buildTopUp, buildTransfer } from "@test/builders";
import { buildReport } from "@test/reports";

import { sumValues } from "../arithmetic";
import { addDays, countDays } from "../dates";
import { pickSettings } from "../listSettings";
import { PARTS } from "../schemas/entry";
import { sumSpending } from "../spending";

it("counts no top-up, transfer, note or adjustment as spending", () => {
  const purchase = buildPurchase({ amountMinor: 250 });
  const adjustment = buildPurchase({ amountMinor: 900, date: "2027-01-06", isAdjustment: true });

  const { report } = buildReport({
    entries: [purchase, adjustment, buildTopUp(), buildTransfer(), buildNote()],
  });

  expect(report).toMatchObject({
    spentMinor: 250,
    purchaseCount: 1,
    dailyAverageMinor: 23,
    noSpendDayCount: 10,
    largestPurchase: purchase,
  });
});

it("divides a range at the reset weekday and flags the partial weeks", () => {
  const { report } = buildReport({
    list: buildList({ startDate: "2027-01-01" }),
    entries: [
      buildPurchase({ amountMinor: 100, date: "2027-01-03" }),
      buildPurchase({ amountMinor: 300, date: "2027-01-11" }),
    ],
  });

  expect(report.buckets).toEqual([
    { startDate: "2027-01-01", endDate: "2027-01-03", spentMinor: 100, isPartial: true },
    { startDate: "2027-01-04", endDate: "2027-01-10", spentMinor: 0, isPartial: false },
    { startDate: "2027-01-11", endDate: "2027-01-14", spentMinor: 300, isPartial: true },
  ]);
});

it.each([
  ["2027-01-08", 7, "day"],
  ["2027-01-07", 2, "week"],
  ["2026-01-19", 52, "week"],
  ["2022-01-15", 61, "month"],
])("divides the days since %s into %i buckets of a %s", (startDate, bucketCount, bucketUnit) => {
  const { report } = buildReport({ list: buildList({ startDate }) });

  expect([report.buckets.length, report.bucketUnit]).toEqual([bucketCount, bucketUnit]);
});

it.each([
  ["a constant weekly allowance", buildList(), 2000],
  ["no allowance", buildList({ allowanceMinor: 0 }), null],
  ["a fortnightly allowance", buildList({ interval: "fortnightly" }), null],
  [
    "a raise within the range",
    buildList({
      allowanceMinor: 2500,
      settingsHistory: [{ ...pickSettings(buildList()), endDate: "2027-01-10" }],
    }),
    null,
  ],
])("sets weeklyAllowanceMinor for %s", (_description, list, expected) => {
  expect(buildReport({ list }).report.weeklyAllowanceMinor).toBe(expected);
});

it("has buckets that cover the range, and buckets and parts that total its spending", () => {
  const dateArbitrary = fc.nat(1000).map((dayOffset) => addDays("2027-01-04", dayOffset));
  const entryArbitrary = fc
    .record({
      date: dateArbitrary,
      amountMinor: fc.integer({ min: 1, max: 100_000 }),
      part: fc.constantFrom(...PARTS, null),
      isAdjustment: fc.boolean(),
    })
    .map((fields) => buildPurchase(fields));

  fc.assert(
    fc.property(
      fc.array(entryArbitrary),
      fc.tuple(dateArbitrary, dateArbitrary),
      (entries, dates) => {
        const [startDate, endDate] = [...dates].sort();
        const range = { startDate, endDate };
        const { buckets, parts } = buildReport({ entries, today: "2030-01-01" }, range).report;

        expect(sumValues(buckets.map(countDays))).toBe(countDays(range));
        expect(sumValues(buckets.map((bucket) => bucket.spentMinor))).toBe(
          sumSpending(entries, range),
        );
        expect(sumValues(parts.map((part) => part.spentMinor))).toBe(sumSpending(entries, range));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
