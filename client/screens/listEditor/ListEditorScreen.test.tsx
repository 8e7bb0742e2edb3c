import { screen } from "@testing-library/react-native";

import { buildList, buildPurchase, LIST_ID, SECOND_LIST_ID } from "@test/builders";
import { expectText, fillField, getControl, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

describe("a new list", () => {
  function openEditor(options?: RenderOptions["options"]) {
    return renderApp({ journal: {}, options, route: ["ListEditor"] });
  }

  it("needs only an amount", async () => {
    const app = await openEditor();

    await fillField("Allowance", "20.01");
    await press("Save list");

    expect((await app.readJournal()).lists).toMatchObject([
      {
        name: "Pocket money",
        interval: "weekly",
        startDate: "2027-01-14",
        carryOver: true,
        splitEssentialsMinor: 1000,
        splitFunMinor: 600,
        splitLaterMinor: 401,
      },
    ]);
  });

  it("takes its currency and decimal separator from the region", async () => {
    const app = await openEditor({ Region: "Germany" });

    await fillField("Allowance", "80,50");
    await press("Monthly", "Save list");

    expect((await app.readJournal()).lists).toMatchObject([
      { currency: "EUR", allowanceMinor: 8050, resetMonthDay: 1, resetWeekday: null },
    ]);
  });

  it("names the cause of an invalid amount and keeps the text", async () => {
    await openEditor();

    await fillField("Allowance", "2o");
    await press("Save list");

    expectText("Use numbers only, with no letters or other symbols.");
    expect(screen.getByLabelText("Allowance")).toHaveDisplayValue("2o");
  });

  it("blocks percentages that do not total 100", async () => {
    await openEditor();
    await fillField("Allowance", "20");

    await press("Percent");
    await fillField("Fun percent", "35");

    expectText("That adds up to 105%. Take off 5%.");
    expect(getControl("Save list")).toBeDisabled();
  });
});

describe("an existing list", () => {
  function openEditor(journal: RenderOptions["journal"] = {}, listId = LIST_ID) {
    return renderApp({
      journal: { lists: [buildList()], ...journal },
      route: ["ListEditor", { listId }],
    });
  }

  it("applies a raise from this week by default", async () => {
    await openEditor();
    await fillField("Allowance", "25");
    await press("Save list");
    expect(getControl("From this week, $45.00 today")).toBeChecked();

    await press("Save change");

    expectText("$45.00");
  });

  async function openWithPendingRaise() {
    const app = await openEditor();
    await fillField("Allowance", "25");
    await press("Save list", /^From the next allowance/, "Save change");
    await app.navigate("ListEditor", { listId: LIST_ID });
    return app;
  }

  it("shows a pending change", async () => {
    await openWithPendingRaise();

    expectText("$25.00 a week");
  });

  it("cancels a pending change", async () => {
    const app = await openWithPendingRaise();

    await press("Cancel this change");

    expect((await app.readJournal()).lists).toEqual([buildList()]);
  });

  it("leaves the list unchanged when the reset preview is canceled", async () => {
    const app = await openEditor();

    await press("Wednesday", "Save list", "Cancel");

    expect(getControl("Wednesday")).toBeChecked();
    expect((await app.readJournal()).lists).toEqual([buildList()]);
  });

  it("makes the currency read-only once there is an entry", async () => {
    await openEditor({ entries: [buildPurchase()] });

    await press("Currency, USD, fixed");

    expectText(/^A list keeps its currency/);
  });

  it("pins the list to the top of Home", async () => {
    await openEditor(
      { lists: [buildList(), buildList({ id: SECOND_LIST_ID, allowanceMinor: 400 })] },
      SECOND_LIST_ID,
    );

    await press("Always first on Home", "Save list");

    expectText("You have $2.00 a day until Monday.");
  });

  it("moves an archived list to the archived section of Home", async () => {
    await openEditor();

    await press("Archive list", "Archive");

    expectText("Archived lists");
    expect(getControl("Pocket money, $40.00")).toBeOnTheScreen();
  });

  it("deletes the list with its entries after confirmation", async () => {
    const app = await openEditor({ entries: [buildPurchase()] });

    await press("Delete list", "Delete");

    expect(await app.readJournal()).toMatchObject({ lists: [], entries: [] });
    expect(app.getRouteName()).toBe("Home");
  });
});
