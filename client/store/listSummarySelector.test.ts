import fc from "fast-check";

import { addDays } from "@/domain/dates";
import { getListSummary } from "@/domain/ledger";
import { pickSettings } from "@/domain/listSettings";
import { ledgerArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList, buildPurchase } from "@test/builders";
import { buildRootState } from "@test/stores";

import { selectListSummary } from "./listSummarySelector";

it("equals the summary of the individual entries on any date", () => {
  fc.assert(
    fc.property(ledgerArbitrary, fc.nat(90), ({ list, entries, today }, dayOffset) => {
      const date = addDays(today, -dayOffset);

      expect(selectListSummary(buildRootState({ entries }), list, date)).toEqual(
        getListSummary(list, entries, date),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it("counts only part of the month in which the carry-over chain starts", () => {
  const list = buildList({
    settingsHistory: [{ ...pickSettings(buildList({ carryOver: false })), endDate: "2027-01-17" }],
  });
  const state = buildRootState({
    entries: [
      buildPurchase({ amountMinor: 700, date: "2027-01-10" }),
      buildPurchase({ amountMinor: 300, date: "2027-01-11" }),
    ],
  });

  expect(selectListSummary(state, list, "2027-02-01").remainingMinor).toBe(7700);
});
