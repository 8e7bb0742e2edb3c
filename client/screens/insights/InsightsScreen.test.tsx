import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildList,
  buildNote,
  buildPurchase,
  buildThreeJars,
  buildTopUp,
  buildTransfer,
  LIST_ID,
} from "@test/builders";
import { expectText, fillField, getControl, pickDate, press, typeAmount } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const PURCHASES = [
  buildPurchase({ amountMinor: 1700, date: "2027-01-05", part: "fun" }),
  buildPurchase({ amountMinor: 250, date: "2027-01-12", part: "essentials" }),
];

function openInsights(entries = PURCHASES) {
  return renderApp({
    journal: { lists: [buildList()], entries },
    route: ["Tabs", { screen: "Insights" }],
  });
}

it("shows the same spending total on List detail, Calendar and Insights", async () => {
  const date = "2027-01-12";
  const app = await renderApp({
    journal: {
      lists: [buildList({ startDate: "2027-01-11", jarPlan: "three" })],
      jars: buildThreeJars(),
      entries: [
        buildPurchase({ date, amountMinor: 320, part: "fun" }),
        buildPurchase({ date: "2027-01-13", amountMinor: 245 }),
        buildPurchase({ date, amountMinor: 700, isAdjustment: true }),
        buildTransfer({ date, amountMinor: 400 }),
        buildTopUp({ date, amountMinor: 500 }),
        buildNote({ date }),
      ],
    },
    route: ["ListDetail", { listId: LIST_ID }],
  });
  expectText("$5.65 spent this week");

  await press("Back");
  await app.navigate("Tabs", { screen: "Calendar" });
  expectText("$5.65 spent in January.");

  await app.navigate("Tabs", { screen: "Insights" });
  expectText("$5.65 spent this week. Fun took the most.");
});

it("charts a first purchase on return from the editor", async () => {
  await openInsights([]);

  await press("Add a purchase");
  await typeAmount("4");
  await press("Save purchase");

  expectText(/^\$4\.00 spent since 4 Jan/);
});

it("lets a screen reader step through the weeks", async () => {
  await openInsights();
  const chart = screen.getByRole("adjustable", { name: /^Spending over 2 weeks/ });

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(chart).toHaveAccessibilityValue({ text: "4–10 Jan: $17.00" });
});

describe("picked dates", () => {
  it("cannot end before they start", async () => {
    await openInsights();
    await press(/^Dates,/, "Pick dates", /^From,/);
    await pickDate("2027-01-10");

    await press(/^To,/);
    await fillField("Pick a date", "2027-01-09");

    expect(getControl("Done")).toBeDisabled();
  });

  it("move their end along with a later start", async () => {
    await openInsights();
    await press(/^Dates,/, "Pick dates", /^To,/);
    await pickDate("2027-01-06");

    await press(/^From,/);
    await pickDate("2027-01-12");
    await press("Use these dates");

    expectText("$2.50 spent on 12 Jan. Essentials took it all.");
  });
});
