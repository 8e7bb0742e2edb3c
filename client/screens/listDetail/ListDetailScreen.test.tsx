import { buildList, buildPurchase, LIST_ID } from "@test/builders";
import { expectNoText, expectText, press, typeAmount } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const entries = [
  buildPurchase({ note: "Hoodie", amountMinor: 1700, date: "2027-01-05" }),
  buildPurchase({ note: "Snack", amountMinor: 150, date: "2027-01-14", part: "fun" }),
];

function openDetail(journal: RenderOptions["journal"] = {}, today?: string) {
  return renderApp({
    journal: { lists: [buildList()], entries, ...journal },
    today,
    route: ["ListDetail", { listId: LIST_ID }],
  });
}

it("lists only the current period's entries", async () => {
  await openDetail();

  expectText("Snack");
  expectNoText("Hoodie");
});

it("shows part bars and the line that completes the remaining amount", async () => {
  await openDetail();

  expectText("$3.50 left of $5.00");
  expectText("Plus $3.00 from last week.");
});

it("gives each source in that line its own sign", async () => {
  await openDetail({
    entries: [buildPurchase({ amountMinor: 4000, date: "2027-01-14", isAdjustment: true })],
  });

  expectText("Plus $20.00 from last week, minus $40.00 from matching your wallet.");
});

it("browses to an earlier period", async () => {
  await openDetail();

  await press("Earlier period");

  expectText("Left · 4–10 Jan");
  expectText("Hoodie");
});

it("reaches an entry dated after the current period", async () => {
  await openDetail({}, "2027-01-10");

  await press("Later period");

  expectText("Snack");
});

it("explains how the balance adds up", async () => {
  await openDetail();

  await press("How it adds up");

  ["+$3.00", "+$20.00", "−$1.50", "$21.50"].forEach(expectText);
});

it("matches the wallet without adding to spending", async () => {
  await openDetail({ lists: [buildList({ startDate: "2027-01-13" })], entries: [] }, "2027-01-13");

  await press("Match my wallet");
  await typeAmount("7.30");
  await press("Match it");

  expectText("$1.46 a day for 5 days");
  expectText("$0.00 spent this week");
});

it("warns when a checked purchase does not fit", async () => {
  await openDetail();

  await press("Check purchase", "2", "2");

  expectText("That puts you $0.50 over.");
});

it("records a checked purchase", async () => {
  await openDetail();

  await press("Check purchase", "6", "Record as purchase", "Save purchase");

  expectText("$15.50");
});

it("shows no money before the list starts", async () => {
  await openDetail({ lists: [buildList({ startDate: "2027-02-01" })], entries: [] });

  expectText("Starts on 1 Feb");
  expectNoText("Add entry");
});

it("offers no entry on an archived list until it is unarchived", async () => {
  await openDetail({ lists: [buildList({ archived: true, archivedDate: "2027-01-14" })] });
  expectNoText("Add entry");

  await press("Unarchive");

  expectText("Add entry");
});

it("explains a deleted list", async () => {
  await openDetail({ lists: [], entries: [] });

  expectText("This list is gone.");
});

it("opens Home from a deleted list that is above another tab", async () => {
  const app = await renderApp({ journal: {}, route: ["Tabs", { screen: "Calendar" }] });
  await app.navigate("ListDetail", { listId: LIST_ID });

  await press("Back to Home");

  expect(app.getRouteName()).toBe("Home");
});
