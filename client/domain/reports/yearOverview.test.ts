import { buildPurchase, buildTopUp } from "@test/builders";
import { buildReportContext } from "@test/reports";

import { describePeakMonth, getYearOverview } from "./yearOverview";

it("totals each month's spending within the year", () => {
  const context = buildReportContext({
    entries: [
      buildPurchase({ amountMinor: 250, date: "2027-01-31" }),
      buildTopUp({ date: "2027-02-01" }),
      buildPurchase({ date: "2027-03-01", isAdjustment: true }),
      buildPurchase({ amountMinor: 400, date: "2027-12-31" }),
      buildPurchase({ amountMinor: 900, date: "2028-01-01" }),
    ],
  });

  const { spentMinor, months } = getYearOverview(2027, context);

  expect(months.map((month) => month.spentMinor)).toEqual([250, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 400]);
  expect(spentMinor).toBe(650);
});

it.each([
  [[250], null],
  [[250, 400], "You spent the most in February: $4.00."],
  [[400, 400], "2 months tied for the most, at $4.00 each."],
])("describePeakMonth words monthly totals of %j", (amounts, expected) => {
  const context = buildReportContext({
    entries: amounts.map((amountMinor, index) =>
      buildPurchase({ amountMinor, date: `2027-0${index + 1}-10` }),
    ),
  });

  expect(describePeakMonth(getYearOverview(2027, context), context)).toBe(expected);
});
