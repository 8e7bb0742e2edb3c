import fc from "fast-check";

import { addDays, listDates } from "@/domain/dates";
import { getListSummary } from "@/domain/ledger";
import { ledgerArbitrary, listArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { buildList, buildPurchase } from "@test/builders";

import { aggregateEntries } from "./aggregateEntries";

it("preserves each day's summary across start dates, settings changes and future entries", () => {
  const property = fc.property(
    ledgerArbitrary,
    listArbitrary,
    fc.nat(800),
    fc.nat(60),
    ({ list: baseList, entries, today }, oldSettings, changeOffset, pastDayCount) => {
      const endDate = addDays(baseList.startDate, changeOffset);
      const list = { ...baseList, settingsHistory: [{ ...oldSettings, endDate }] };
      const startDate = addDays(today, -pastDayCount);
      const range = { startDate, endDate: addDays(startDate, 40) };

      const totals = aggregateEntries(list, entries, range);

      expect(listDates(range).map((date) => getListSummary(list, totals, date))).toEqual(
        listDates(range).map((date) => getListSummary(list, entries, date)),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it("reduces 10,000 earlier purchases to one total", () => {
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildPurchase({ amountMinor: 3, date: addDays("2017-01-02", index % 3650) }),
  );

  const totals = aggregateEntries(buildList({ startDate: "2017-01-02" }), entries, {
    startDate: "2027-01-13",
    endDate: "2027-03-15",
  });

  expect(totals).toMatchObject([{ type: "purchase", amountMinor: 30_000 }]);
});
