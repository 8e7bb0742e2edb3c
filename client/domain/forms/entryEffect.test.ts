import { buildList, buildPurchase, buildTopUp, US_LOCALE } from "@test/builders";

import { getListSummary } from "../ledger";
import { getEntryEffect } from "./entryEffect";
import type { Entry } from "../schemas/entry";

function getEffect(entry: Entry, list = buildList(), lastAdjustmentDate: string | null = null) {
  const today = "2027-01-14";
  const context = {
    list,
    jars: [],
    baseEntry: entry,
    isNew: true,
    jarBalances: {},
    lastAdjustmentDate,
    today,
    locale: US_LOCALE,
  };
  return getEntryEffect(entry, getListSummary(list, [], today), context);
}

it("adds a top-up to the remaining and daily amounts", () => {
  expect(getEffect(buildTopUp({ amountMinor: 500, date: "2027-01-14" })).message).toBe(
    "Makes $45.00, or $11.25 a day",
  );
});

it("warns when a purchase overspends the list", () => {
  expect(getEffect(buildPurchase({ amountMinor: 4100, date: "2027-01-14" }))).toEqual({
    message: "Leaves you $1.00 over",
    isWarning: true,
  });
});

it("counts a purchase in an earlier period with carry-over on", () => {
  expect(getEffect(buildPurchase({ amountMinor: 400, date: "2027-01-05" })).message).toBe(
    "Leaves $36.00, or $9.00 a day",
  );
});

it("leaves the current period unchanged by an earlier purchase with carry-over off", () => {
  const effect = getEffect(buildPurchase({ date: "2027-01-05" }), buildList({ carryOver: false }));

  expect(effect.message).toBe("Counts in 4–10 Jan, so this week stays the same");
});

it("warns that a later wallet match may cover a backdated purchase", () => {
  const effect = getEffect(buildPurchase({ date: "2027-01-12" }), buildList(), "2027-01-13");

  expect(effect).toEqual({
    message: "Your wallet match on 13 Jan may already cover this",
    isWarning: true,
  });
});
