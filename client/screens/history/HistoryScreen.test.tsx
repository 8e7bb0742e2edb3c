import { buildList, buildPurchase, buildTopUp, LIST_ID } from "@test/builders";
import { expectText, fillField, pickDate, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const SEARCH_LABEL = "Search a note or amount";
const ENTRIES = [
  buildPurchase({ note: "Snack", amountMinor: 150, part: "fun", date: "2027-01-05" }),
  buildPurchase({ note: "Bus", amountMinor: 250, date: "2027-01-12" }),
  buildPurchase({ isAdjustment: true, amountMinor: 900, date: "2027-01-13" }),
  buildTopUp({ note: "Gift", amountMinor: 500, date: "2027-01-13" }),
];

function openHistory(entries = ENTRIES) {
  return renderApp({
    journal: { lists: [buildList()], entries },
    route: ["History", { listId: LIST_ID }],
  });
}

it("explains a list without entries", async () => {
  await openHistory([]);

  expectText("Nothing written down yet.");
});

it.each([
  ["Type, any", "Top-up", "1 match, $5.00 topped up."],
  ["Part, any", "Fun", "1 match, $1.50 spent."],
  ["Dates, any", "Last 7 days, 8–14 Jan", "3 matches, $2.50 spent."],
])("totals the results after pressing %j and %j", async (chipLabel, optionLabel, expected) => {
  await openHistory();

  await press(chipLabel, optionLabel);

  expectText(expected);
});

it("filters by a custom date range", async () => {
  await openHistory();
  await press("Dates, any", "Pick dates", /^To,/);
  await pickDate("2027-01-12");

  await press("Use these dates");

  expectText("1 match, $2.50 spent.");
});

it("resets a search without matches", async () => {
  await openHistory();
  await fillField(SEARCH_LABEL, "skateboard");

  await press("Show everything");

  expectText("4 entries, $4.00 spent.");
});

it("keeps the search while a result is edited", async () => {
  await openHistory();
  await fillField(SEARCH_LABEL, "bus");

  await press(/^Bus,/, "Delete digit", "5", "Save purchase");

  expectText("1 match, $2.55 spent.");
});
