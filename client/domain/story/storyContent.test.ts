import { buildPurchase, buildTopUp } from "@test/builders";
import { buildReport } from "@test/reports";

import { getStorySentences } from "./storyContent";

function buildSentences(...reportArguments: Parameters<typeof buildReport>) {
  const { report, context } = buildReport(...reportArguments);
  return getStorySentences(report, context);
}

it("tells what came in, what went out and on which weekday, without adjustments", () => {
  const entries = [
    buildPurchase({ amountMinor: 250, date: "2027-01-05" }),
    buildPurchase({ amountMinor: 680, date: "2027-01-09" }),
    buildTopUp({ amountMinor: 500 }),
    buildTopUp({ amountMinor: 900, isAdjustment: true }),
  ];

  expect(buildSentences({ entries })).toEqual([
    "You got $40.00 in allowance and $5.00 in top-ups.",
    "You spent $9.30 on 2 purchases.",
    "More went out on Saturdays than on any other day of the week.",
  ]);
});

it("counts no allowance that arrived before the range", () => {
  expect(buildSentences({}, { startDate: "2027-01-05", endDate: "2027-01-10" })).toEqual([
    "No new money came in.",
    "You didn’t write down any purchases.",
  ]);
});

it("names no weekday when two are tied", () => {
  const entries = [buildPurchase({ date: "2027-01-05" }), buildPurchase({ date: "2027-01-06" })];

  expect(buildSentences({ entries })).toEqual([
    "You got $40.00 in allowance.",
    "You spent $2.00 on 2 purchases.",
  ]);
});
