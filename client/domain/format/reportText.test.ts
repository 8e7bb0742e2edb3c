import { buildList, buildPurchase } from "@test/builders";
import { buildReport } from "@test/reports";

import { formatShare, getReportHeadline, getTrend } from "./reportText";
import { PARTS } from "../schemas/entry";

it.each([
  [[0, 0, 0, 0], "Nothing spent since 4 Jan."],
  [[100, 300, 0, 0], "$4.00 spent since 4 Jan. Fun took the most."],
  [[0, 300, 0, 100], "$4.00 spent since 4 Jan. Fun took the most."],
  [[0, 0, 300, 0], "$3.00 spent since 4 Jan. Later took it all."],
  [[300, 300, 100, 0], "$7.00 spent since 4 Jan. Essentials and Fun tied for the most."],
  [[100, 100, 100, 0], "$3.00 spent since 4 Jan. All three parts tied."],
  [[0, 300, 0, 300], "$6.00 spent since 4 Jan, on 2 purchases."],
  [[0, 0, 0, 300], "$3.00 spent since 4 Jan, on 1 purchase."],
])("getReportHeadline words essentials, fun, later and no part of %j", (amounts, expected) => {
  const entries = amounts
    .map((amountMinor, index) => buildPurchase({ amountMinor, part: PARTS[index] ?? null }))
    .filter((entry) => entry.amountMinor > 0);
  const { report, context } = buildReport({ entries });

  const { prefix, accent, suffix } = getReportHeadline(report, context);

  expect(prefix + accent + suffix).toBe(expected);
});

it.each([
  [0, "0%"],
  [1, "under 1%"],
  [285, "29%"],
  [520, "52%"],
  [999, "over 99%"],
  [1000, "100%"],
])("formatShare words %i of 1000 as %s", (shareMinor, expected) => {
  expect(formatShare(shareMinor, 1000)).toBe(expected);
});

describe("getTrend", () => {
  it("says how many days a partial week has", () => {
    const { report, context } = buildReport({ list: buildList({ startDate: "2027-01-01" }) });

    expect(getTrend(report, context).points.map((point) => point.description)).toEqual([
      "1–3 Jan, 3 days",
      "4–10 Jan",
      "11–14 Jan, 4 days so far",
    ]);
  });

  it("labels five years by month and year", () => {
    const { report, context } = buildReport({ list: buildList({ startDate: "2022-01-01" }) });

    expect(getTrend(report, context).points[0]).toEqual({
      valueMinor: 0,
      axisLabel: "Jan ’22",
      description: "January 2022",
    });
  });

  it("summarizes the length and the highest point", () => {
    const { report, context } = buildReport({ entries: [buildPurchase({ amountMinor: 1700 })] });

    expect(getTrend(report, context).summary).toBe(
      "Spending over 2 weeks. The highest is $17.00, 4–10 Jan.",
    );
  });
});
