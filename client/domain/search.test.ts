import { buildNote, buildPurchase, buildTopUp, buildTransfer } from "@test/builders";

import { getEntryTotals, searchEntries, type EntryFilters } from "./search";

const USD_OPTIONS = { currency: "USD", decimalSeparator: "." };
const entries = [
  buildPurchase({ note: "Snack", amountMinor: 150, part: "fun", date: "2027-01-05" }),
  buildPurchase({ note: "Café snacks", amountMinor: 1250, part: "essentials", date: "2027-01-06" }),
  buildPurchase({ note: "Bus 12", amountMinor: 250, date: "2027-01-07" }),
  buildTopUp({ note: "Gift", amountMinor: 1200, date: "2027-01-08" }),
  buildNote({ note: "Idea (maybe)", date: "2027-01-09" }),
];

function findNotes(query: string, filters: EntryFilters = {}) {
  return searchEntries(entries, { query, ...USD_OPTIONS, ...filters }).map(({ note }) => note);
}

describe("searchEntries", () => {
  it("returns every entry for a blank query", () => {
    expect(findNotes("  ")).toHaveLength(5);
  });

  it("matches a substring in any letter case", () => {
    expect(findNotes("SNACK ")).toEqual(["Snack", "Café snacks"]);
  });

  it("ignores accents", () => {
    expect(findNotes("cafe")).toEqual(["Café snacks"]);
  });

  it("requires every word, in any order", () => {
    expect(findNotes("snack cafe")).toEqual(["Café snacks"]);
  });

  it("treats regular expression syntax as text", () => {
    expect(findNotes("(")).toEqual(["Idea (maybe)"]);
  });

  it.each(["12.5", "12,50", "$12.50", "−$12.50"])("matches the amount %s", (query) => {
    expect(findNotes(query)).toEqual(["Café snacks"]);
  });

  it("matches a number against both notes and amounts", () => {
    expect(findNotes("12")).toEqual(["Bus 12", "Gift"]);
  });

  it("does not match a note entry by its amount of 0", () => {
    expect(findNotes("0")).toEqual([]);
  });

  it("filters by type", () => {
    expect(findNotes("", { type: "topup" })).toEqual(["Gift"]);
  });

  it("includes both bounds of a date range", () => {
    const range = { startDate: "2027-01-06", endDate: "2027-01-07" };

    expect(findNotes("", { range })).toEqual(["Café snacks", "Bus 12"]);
  });

  it("combines a query with a part", () => {
    expect(findNotes("snack", { part: "fun" })).toEqual(["Snack"]);
  });

  it("matches the new note of an entry that was edited after a search", () => {
    const options = { query: "pretzel", ...USD_OPTIONS };
    searchEntries(entries, options);

    expect(searchEntries([{ ...entries[0], note: "Pretzel" }], options)).toHaveLength(1);
  });
});

describe("getEntryTotals", () => {
  it("counts no transfer, note or adjustment as spending", () => {
    const totals = getEntryTotals([
      ...entries,
      buildTransfer({ amountMinor: 400 }),
      buildPurchase({ isAdjustment: true }),
      buildTopUp({ isAdjustment: true }),
    ]);

    expect(totals).toEqual({ spentMinor: 1650, topUpMinor: 1200, transferredMinor: 400 });
  });
});
