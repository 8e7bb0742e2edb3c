import { buildList } from "@test/builders";

import { expect, test } from "./support/fixtures";

const journal = { lists: [buildList({ startDate: "2027-01-11" })] };

test("a first list and its purchase are there after a restart", async ({ app }) => {
  await app.launch();
  await app.press("Next");
  await app.getLabeled("Page 2 of 3").waitFor();
  await app.press("Next", "Create first list");
  await app.fillField("Allowance", "20");
  await app.press("Save list");

  await app.press("Add entry to Pocket money");
  await app.typeAmount("3.2");
  await app.press("Save purchase");
  await app.expectText("Purchase saved");
  await app.restart();

  await app.expectText("$16.80");
});

test("acceptance 4: checking 6.00 against 20.00 and 4 days shows 5.00 now and 3.50 after", async ({
  app,
}) => {
  await app.launch({ journal });

  await app.press("Can I buy it?", "6");

  await app.expectText(/^4 days left\./);
  await expect(app.getLabeled("A day now, $5.00")).toBeVisible();
  await expect(app.getLabeled("A day after, $3.50")).toBeVisible();
});

test("a double tap on Save stores one entry and closes one screen", async ({ app }) => {
  await app.launch({ journal });
  await app.press(/^Pocket money,/, "Add entry", "5");

  await app.getControl("Save purchase").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await app.expectText("Left · 11–17 Jan");
  await app.expectText("$15.00");
});
