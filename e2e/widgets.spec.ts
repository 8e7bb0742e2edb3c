import { buildList, buildPurchase, LIST_ID, SECOND_LIST_ID } from "@test/builders";

import { expect, test } from "./support/fixtures";
import { getWidget, openWidgetConfiguration, showLauncher } from "./support/launcher";

const JOURNAL = {
  lists: [buildList(), buildList({ id: SECOND_LIST_ID, name: "Bus fare", allowanceMinor: 750 })],
  entries: [buildPurchase({ amountMinor: 1700, date: "2027-01-05" })],
};

test("acceptance 8: with the lock on, the widget says Locked and opens the lock screen", async ({
  app,
  page,
}) => {
  await app.launch({ journal: JOURNAL });
  await app.navigate("Settings");
  await app.press(/^App lock/);
  await expect(app.getControl(/^App lock/)).toBeChecked();
  await app.setOption("Authentication", "canceled");

  await showLauncher(app, [LIST_ID]);
  await expect(getWidget(app, 1)).toHaveText("Locked");

  await getWidget(app, 1).click();
  await expect(page.getByRole("heading")).toHaveText(["Tuckjar is locked."]);

  await app.setOption("Authentication", "success");
  await app.press("Unlock");
  await expect(page.getByRole("heading", { name: "Pocket money" })).toBeVisible();
});

test("two widgets show the two lists that were chosen for them", async ({ app }) => {
  await app.launch({ journal: JOURNAL });
  await showLauncher(app);

  await openWidgetConfiguration(app, 1);
  await app.press("Bus fare", "Show this list");
  await openWidgetConfiguration(app, 2);
  await app.press("Pocket money", "Show this list");

  await expect(getWidget(app, 1)).toContainText("Bus fare$15.00");
  await expect(getWidget(app, 2)).toContainText("Pocket money$23.00");
});

test("a widget shows Monday's allowance while the app stays closed", async ({ app }) => {
  await app.launch({ journal: JOURNAL, now: "2027-01-10T21:00" });
  await showLauncher(app, [LIST_ID]);
  await expect(app.getControl("Pocket money, $3.00 left, 1 day left")).toBeVisible();

  await app.press("Quit the app", "Next day");

  await expect(app.getControl("Pocket money, $23.00 left, 7 days left, $3.28 a day")).toBeVisible();
});

test("the + starts the app on Add entry, and the saved purchase reaches the widget", async ({
  app,
}) => {
  await app.launch({ journal: JOURNAL });
  await showLauncher(app, [LIST_ID, LIST_ID, SECOND_LIST_ID]);

  await app.press("Quit the app", "Add entry to Bus fare");
  await app.typeAmount("2.5");
  await app.press("Save purchase");
  await expect(app.getControl(/^Bus fare, \$12\.50 left/)).toBeVisible();

  await showLauncher(app);
  await expect(getWidget(app, 3)).toContainText("$12.50");
});
