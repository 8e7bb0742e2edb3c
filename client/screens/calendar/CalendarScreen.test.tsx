import { screen } from "@testing-library/react-native";

import { buildId, buildList, buildPurchase, SECOND_LIST_ID } from "@test/builders";
import { expectNoText, expectText, getControl, press, typeAmount } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const YEN_LIST_ID = buildId(3);
const JOURNAL = {
  lists: [
    buildList(),
    buildList({ id: SECOND_LIST_ID, name: "Games", startDate: "2026-11-02" }),
    buildList({
      id: YEN_LIST_ID,
      name: "Tokyo",
      currency: "JPY",
      archived: true,
      archivedDate: "2027-01-13",
    }),
  ],
  entries: [
    buildPurchase({ amountMinor: 250, note: "Bus" }),
    buildPurchase({ listId: SECOND_LIST_ID, amountMinor: 400, note: "Skin" }),
    buildPurchase({ listId: SECOND_LIST_ID, amountMinor: 999, note: "Gems", date: "2026-11-20" }),
    buildPurchase({ listId: YEN_LIST_ID, amountMinor: 800, note: "Ramen" }),
  ],
};

async function openCalendar(options: RenderOptions = {}) {
  const app = await renderApp({ journal: JOURNAL, ...options });
  await app.navigate("Tabs", { screen: "Calendar" });
  return app;
}

it("adds an entry on the tapped day and shows it on return", async () => {
  await openCalendar();

  await press(/^Tuesday 12 January/, "Add an entry on Tuesday 12 January");
  await typeAmount("3.2");
  await press("Save purchase");

  expect(getControl("Tuesday 12 January, $3.20 spent")).toBeChecked();
  expectText("−$3.20");
  expectText("$5.70 spent in January.");
});

it("combines only the lists of one currency", async () => {
  await openCalendar();

  await press(/^List,/, "All USD lists", /^Tuesday 5 January/);

  expectText("$6.50 spent in January.");
  expectText("Skin");
  expectNoText("Ramen");
});

it("shows an archived list's entries without a way to add one", async () => {
  await openCalendar();

  await press(/^List,/, /^Tokyo/, /^Tuesday 5 January/);

  expectText("Ramen");
  expect(screen.queryByRole("button", { name: /^Add an entry/ })).toBeNull();
});

it("follows today into a new month", async () => {
  const app = await openCalendar({ today: "2027-01-31" });

  await app.setToday("2027-02-01");

  expect(getControl("Monday 1 February, today, reset day")).toBeChecked();
});

it("returns to the same year of Year in View on Back", async () => {
  await renderApp({ journal: JOURNAL, options: { Plus: "active" }, route: ["YearInView"] });
  await press(/^List,/, "Games", "Previous year", "November, $9.99 spent");

  await press("Back");

  expectText("$9.99 spent in 2026.");
});

it("opens on the list and the month that were tapped in Year in View", async () => {
  const app = await openCalendar({ options: { Plus: "active" } });
  await press(/^List,/, "All USD lists");
  await app.navigate("YearInView");

  await press(/^List,/, "Games", "Previous year", "November, $9.99 spent");

  expectText("$9.99 spent in Nov 2026.");
  expect(getControl("List, Games")).toBeOnTheScreen();
});
