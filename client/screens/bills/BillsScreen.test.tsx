import { screen } from "@testing-library/react-native";

import type { Bill } from "@/domain/schemas/bill";
import { BILL_ID, buildBill, buildList, buildPurchase, LIST_ID } from "@test/builders";
import {
  expectNoText,
  expectText,
  fillField,
  pickDate,
  press,
  typeAmount,
} from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const BILL_ROW = /^Phone credit, /;
const RECORD_AS_PAID = "Record as paid, Phone credit";

function renderBills(bills: Bill[], overrides?: RenderOptions) {
  return renderApp({
    journal: { lists: [buildList()], bills },
    options: { Plus: "active" },
    route: ["Bills"],
    ...overrides,
  });
}

async function fillNewBill() {
  await press("Add a bill");
  await fillField("Name", "Game pass");
  await fillField("Amount", "4,99");
}

describe("the editor", () => {
  it("creates a bill in the first list", async () => {
    const app = await renderBills([]);
    await fillNewBill();
    await press(/^Next due/);
    await pickDate("2027-01-31");

    await press("Save bill");

    expect((await app.readJournal()).bills).toMatchObject([
      { name: "Game pass", amountMinor: 499, listId: LIST_ID, dueDay: 31, repeat: "monthly" },
    ]);
  });

  it("names the missing fields", async () => {
    await renderBills([]);

    await press("Add a bill", "Save bill");

    expectText("Give it a name.");
    expectText("Type an amount.");
  });

  it("shows an edited schedule in the planner", async () => {
    await renderBills([buildBill()]);

    await press(BILL_ROW, "Edit bill", "Weekly", "Save bill");

    expectText("Every Saturday · Pocket money");
  });

  it("keeps the draft while Plus ends and returns", async () => {
    const app = await renderBills([]);
    await fillNewBill();

    await app.setOption("Plus", "ended");
    await press("See Plus", /^Start Plus/, "Continue");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Game pass");
  });
});

describe("Record as paid", () => {
  it("saves a purchase for the due date", async () => {
    const app = await renderBills([buildBill()]);

    await press(RECORD_AS_PAID, "Save purchase");

    expect((await app.readJournal()).entries).toMatchObject([
      {
        amountMinor: 500,
        note: "Phone credit",
        date: "2027-01-14",
        billId: BILL_ID,
        billDueDate: "2027-01-16",
      },
    ]);
  });

  it("asks which list paid a bill that has none", async () => {
    await renderBills([buildBill({ listId: null })]);

    await press(RECORD_AS_PAID, "Pocket money", "Save purchase");

    expectText("Phone credit is due 16 Feb.");
  });

  it("advances a bill that no list paid without saving an entry", async () => {
    const app = await renderBills([buildBill({ listId: null })]);

    await press(RECORD_AS_PAID, /^No list/);

    expect(await app.readJournal()).toMatchObject({
      entries: [],
      bills: [{ firstDueDate: "2027-02-16" }],
    });
  });
});

it("skips an overdue date", async () => {
  await renderBills([buildBill()], { today: "2027-01-20" });

  await press(BILL_ROW, /^Skip this one/);

  expectText("Phone credit is due 16 Feb.");
});

it("undoes a skip", async () => {
  await renderBills([buildBill()], { today: "2027-01-20" });

  await press(BILL_ROW, /^Skip this one/, "Undo");

  expectText("Phone credit was due 16 Jan.");
});

it("pauses a bill", async () => {
  const app = await renderBills([buildBill()]);

  await press(BILL_ROW, "Pause bill");

  expect((await app.readJournal()).bills).toMatchObject([{ active: false }]);
});

it("keeps the payments of a deleted bill", async () => {
  const entries = [buildPurchase({ billId: BILL_ID, billDueDate: "2027-01-16" })];
  const app = await renderBills([], {
    journal: { lists: [buildList()], bills: [buildBill()], entries },
  });

  await press(BILL_ROW, "Delete bill", "Delete");

  expect(await app.readJournal()).toMatchObject({
    bills: [],
    entries: [{ billId: null, billDueDate: "2027-01-16" }],
  });
});

it("shows bills without any action once Plus has ended", async () => {
  await renderBills([buildBill()], { options: { Plus: "ended" } });

  expectText("Phone credit");
  expect(screen.queryByRole("button", { name: /Phone credit|Add a bill/ })).toBeNull();
});

describe("Check purchase", () => {
  const route: RenderOptions["route"] = ["CheckPurchase", { listId: LIST_ID }];

  it("warns when a purchase leaves too little for a bill before the reset", async () => {
    await renderBills([buildBill()], { route });

    await typeAmount("36");

    expectText(
      "Phone credit ($5.00) is due before your next allowance. That would put you $1.00 over.",
    );
  });

  it("omits a bill that is due on the reset day", async () => {
    await renderBills([buildBill({ dueDay: 18, firstDueDate: "2027-01-18" })], { route });

    expectNoText(/Phone credit/);
  });
});

it("subtracts a bill in the forecast", async () => {
  await renderBills([buildBill()], { route: ["Forecast"] });

  await press("7 days");

  expectText("$55.00");
  expectText("Lowest point: $35.00 on 16 Jan");
});
