import {
  buildList,
  buildPurchase,
  buildThreeJars,
  buildTransfer,
  LIST_ID,
  SAVE_JAR_ID,
  SPEND_JAR_ID,
} from "@test/builders";
import { expectText, fillField, getControl, pickDate, press, typeAmount } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const list = buildList({ startDate: "2027-01-11" });
const jarJournal = { lists: [{ ...list, jarPlan: "three" as const }], jars: buildThreeJars() };
const snack = buildPurchase({ note: "Snack", amountMinor: 150, part: "fun", date: "2027-01-12" });

function openEditor(journal: RenderOptions["journal"] = {}, entryId?: string) {
  return renderApp({
    journal: { lists: [list], ...journal },
    route: ["EntryEditor", { listId: LIST_ID, entryId }],
  });
}

describe("adding", () => {
  it("logs a purchase with two taps from Home besides its digits", async () => {
    const app = await renderApp({ journal: { lists: [list] } });

    await press("Add entry to Pocket money");
    await typeAmount("3.2");
    await press("Save purchase");

    expect((await app.readJournal()).entries).toMatchObject([
      { type: "purchase", amountMinor: 320, date: "2027-01-14" },
    ]);
    expectText("$16.80");
  });

  it("shows the effect while typing", async () => {
    await openEditor();

    await typeAmount("6");

    expectText("Leaves $14.00, or $3.50 a day");
  });

  it("repeats a recent purchase from its chip", async () => {
    const app = await openEditor({ entries: [snack] });

    await press("Repeat Snack $1.50", "Save purchase");

    expect((await app.readJournal()).entries[1]).toMatchObject({
      note: "Snack",
      amountMinor: 150,
      part: "fun",
      date: "2027-01-14",
    });
  });

  it("saves a note with amount 0 after an amount was typed", async () => {
    const app = await openEditor();

    await press("5", "Note");
    await fillField("Note", " Lent my calculator ");
    await press("Save note");

    expect((await app.readJournal()).entries).toMatchObject([
      { type: "note", amountMinor: 0, note: "Lent my calculator" },
    ]);
  });

  it("rejects an amount of 0", async () => {
    await openEditor();

    await press("0", "Save purchase");

    expectText("The amount needs to be more than 0.");
  });

  it("names the limit for an amount above it", async () => {
    await openEditor();

    await typeAmount("100000000");

    expectText("The most you can enter is $99,999,999.99.");
  });

  it("keeps the form after a failed save, and stores the retry once", async () => {
    const app = await openEditor();
    await app.setOption("Storage", "writes fail");
    await press("5", "Save purchase");
    expectText(/^That didn’t save/);

    await app.setOption("Storage", "works");
    await press("Save purchase");

    expect((await app.readJournal()).entries).toMatchObject([{ amountMinor: 500 }]);
  });

  it("moves the list's start date through the preview for an earlier day", async () => {
    const app = await openEditor();
    await press("5", "Date, Today");
    await pickDate("2027-01-09");

    await press("See what changes", "Save", "Save purchase");

    expect(await app.readJournal()).toMatchObject({
      lists: [{ startDate: "2027-01-09" }],
      entries: [{ date: "2027-01-09", amountMinor: 500 }],
    });
  });
});

describe("leaving", () => {
  it("closes an untouched form at once", async () => {
    const app = await openEditor();

    await press("Close");

    expect(app.getRouteName()).toBe("Home");
  });

  it("keeps a changed form on request", async () => {
    await openEditor();

    await press("5", "Close", "Keep editing");

    expectText("$5");
  });

  it("keeps a draft while the date moves back before the list's start", async () => {
    const app = await openEditor({ lists: [buildList({ startDate: "2027-01-14" })] });
    await press("5");

    await app.setToday("2027-01-13");

    expectText("$5");
  });

  it("discards a changed form on request", async () => {
    const app = await openEditor();

    await press("5", "Close", "Discard changes");

    expect(app.getRouteName()).toBe("Home");
  });
});

describe("editing", () => {
  it("does not count the edited entry twice in the effect", async () => {
    await openEditor({ entries: [snack] }, snack.id);

    expectText("Leaves $18.50, or $4.62 a day");
  });

  it("deletes after confirmation", async () => {
    const app = await openEditor({ entries: [snack] }, snack.id);

    await press("Delete entry", "Delete");

    expect((await app.readJournal()).entries).toEqual([]);
  });

  it("undoes a deletion", async () => {
    const app = await openEditor({ entries: [snack] }, snack.id);

    await press("Delete entry", "Delete", "Undo");

    expect((await app.readJournal()).entries).toEqual([snack]);
  });

  it("offers the undo again after it fails", async () => {
    const app = await openEditor({ entries: [snack] }, snack.id);
    await press("Delete entry", "Delete");
    await app.setOption("Storage", "writes fail");
    await press("Undo");

    await app.setOption("Storage", "works");
    await press("Undo");

    expect((await app.readJournal()).entries).toEqual([snack]);
  });

  it("keeps a stored date that is after today", async () => {
    const app = await openEditor({ entries: [{ ...snack, date: "2027-01-15" }] }, snack.id);

    await press("Essentials", "Save purchase");

    expect((await app.readJournal()).entries).toMatchObject([
      { date: "2027-01-15", part: "essentials" },
    ]);
  });
});

describe("with jars", () => {
  it("preselects the last-used jar", async () => {
    await openEditor({ ...jarJournal, entries: [{ ...snack, jarId: SAVE_JAR_ID }] });

    expect(getControl("Save jar")).toBeOnTheScreen();
  });

  it("warns about an overspent jar and still saves", async () => {
    const app = await openEditor(jarJournal);
    await typeAmount("11");
    expectText("Leaves $9.00, with Spend $1.00 over");

    await press("Save purchase");

    expect((await app.readJournal()).entries).toMatchObject([
      { amountMinor: 1100, jarId: SPEND_JAR_ID },
    ]);
  });

  it("shares a top-up across the jars", async () => {
    const app = await openEditor(jarJournal);

    await press("Top-up", "5", "Save top-up");

    expect((await app.readJournal()).entries[0].allocations).toMatchObject([
      { amountMinor: 250 },
      { amountMinor: 150 },
      { amountMinor: 100 },
    ]);
  });

  it("refuses a transfer larger than its jar and names the jar's balance", async () => {
    const app = await openEditor(jarJournal);

    await press("Transfer", "1", "1", "Save transfer");

    expectText("Spend only holds $10.00.");
    expect((await app.readJournal()).entries).toEqual([]);
  });

  it("checks an edited transfer without counting it", async () => {
    const transfer = buildTransfer({ amountMinor: 900, date: "2027-01-12" });
    const app = await openEditor({ ...jarJournal, entries: [transfer] }, transfer.id);

    await press("Delete digit", "1", "0", "Save transfer");

    expect((await app.readJournal()).entries).toMatchObject([{ amountMinor: 1000 }]);
  });
});
