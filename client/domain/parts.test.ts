import { buildList, buildPurchase, buildTopUp } from "@test/builders";

import { getPeriod } from "./ledger";
import { getPartBreakdown } from "./parts";

const entries = [
  buildPurchase({ amountMinor: 1700, date: "2027-01-05", part: "fun" }),
  buildPurchase({ amountMinor: 470, date: "2027-01-12", part: "fun" }),
  buildTopUp({ amountMinor: 200, date: "2027-01-12", part: "later" }),
  buildTopUp({ amountMinor: 500, date: "2027-01-13" }),
];
const period = getPeriod(buildList(), entries, "2027-01-14");

it("figures each part from its split amount and this period's entries", () => {
  expect(getPartBreakdown(period, entries).parts).toEqual([
    { part: "essentials", availableMinor: 1000, remainingMinor: 1000 },
    { part: "fun", availableMinor: 500, remainingMinor: 30 },
    { part: "later", availableMinor: 700, remainingMinor: 700 },
  ]);
});

it("reports the opening amount and entries without a part as unassigned", () => {
  expect(getPartBreakdown(period, entries).unassignedMinor).toBe(800);
});

it("totals the entries without a part apart from the opening amount and adjustments", () => {
  const allEntries = [...entries, buildPurchase({ date: "2027-01-13", isAdjustment: true })];

  const breakdown = getPartBreakdown(getPeriod(buildList(), allEntries, "2027-01-14"), allEntries);

  expect(breakdown.unassignedEntriesMinor).toBe(500);
});
