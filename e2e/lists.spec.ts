import { buildList, buildPurchase } from "@test/builders";

import { expect, test } from "./support/fixtures";

test("acceptance 1: a fresh install shows the empty state and no lists", async ({ app }) => {
  await app.launch();

  await app.press("Skip");

  await app.expectText("An empty jar is a good start.");
  await expect(app.getControl(/^Add entry/)).toHaveCount(0);
});

test("acceptance 2: a list saves only when its split matches the allowance", async ({ app }) => {
  await app.launch({ journal: {} });
  await app.press("Create a list");
  await app.fillField("Allowance", "20.00");
  await app.fillField("Essentials amount", "10");
  await app.fillField("Fun amount", "6");
  await app.fillField("Later amount", "5");

  await app.expectText("That adds up to $21.00. Take off $1.00.");
  await expect(app.getControl("Save list")).toBeDisabled();

  await app.fillField("Fun amount", "5");
  await app.press("Save list");

  await expect(app.getControl(/^Pocket money, \$20\.00 left/)).toBeVisible();
});

test("acceptance 3: a list created on Wednesday with a Monday reset ends on Sunday", async ({
  app,
}) => {
  await app.launch({ now: "2027-01-13T12:00", journal: {} });
  await app.press("Create a list");
  await app.fillField("Allowance", "20");

  await app.press("Monday", "Save list", /^Pocket money,/);

  await app.expectText("Left · 13–17 Jan");
  await app.expectText("$4.00 a day for 5 days");
});

test("acceptance 6: saving a new reset weekday matches its preview and keeps entry dates", async ({
  app,
}) => {
  const entries = [
    buildPurchase({ note: "Bus", amountMinor: 250, date: "2027-01-11" }),
    buildPurchase({ note: "Lunch", amountMinor: 240, date: "2027-01-13" }),
  ];
  await app.launch({ journal: { lists: [buildList()], entries } });

  await app.press(/^Pocket money,/, "Edit list", "Wednesday", "Save list");
  await expect(app.getLabeled("Now, 11–17 Jan, $35.10")).toBeVisible();
  await expect(app.getLabeled("After, 13–19 Jan, $55.10")).toBeVisible();
  await app.expectText("One more $20.00 allowance is counted this way.");

  await app.press("Save");
  await app.expectText("Left · 13–19 Jan");
  await app.expectText("$55.10");

  await app.press("Earlier period");
  await app.expectText("Mon 11 Jan");
});

for (const { carryOver, expected } of [
  { carryOver: true, expected: "$23.00" },
  { carryOver: false, expected: "$20.00" },
]) {
  test(`acceptance 7: with carryOver ${carryOver}, 3.00 left opens the next week at ${expected}`, async ({
    app,
  }) => {
    const journal = {
      lists: [buildList({ carryOver })],
      entries: [buildPurchase({ amountMinor: 1700 })],
    };
    await app.launch({ now: "2027-01-10T12:00", journal });
    await app.expectText("You have $3.00 for today.");

    await app.setNow("2027-01-11T08:00");

    await app.expectText(expected);
  });
}

test("Home rolls over at midnight while it is open", async ({ app }) => {
  await app.launch({ now: "2027-01-10T12:00", journal: { lists: [buildList()] } });
  await app.expectText("Sunday 10 January");

  await app.setNow("2027-01-10T23:59:58");

  await app.expectText("Monday 11 January");
  await app.expectText("$40.00");
});
