import { buildList } from "@test/builders";

import { expect, test } from "./support/fixtures";

test("acceptance 5: moving 4.00 between jars changes neither remaining nor spending", async ({
  app,
}) => {
  await app.launch({ journal: { lists: [buildList({ startDate: "2027-01-11" })] } });
  await app.press(/^Pocket money,/, "Jars", /^Three jars/, "Save jars");
  await expect(app.getLabeled("Spend jar, $10.00")).toBeVisible();
  await expect(app.getLabeled("Save jar, $6.00")).toBeVisible();

  await app.press("Move money", "4", "Save transfer");

  await expect(app.getLabeled("Spend jar, $6.00")).toBeVisible();
  await expect(app.getLabeled("Save jar, $10.00")).toBeVisible();
  await app.press("Back");
  await app.expectText("$20.00");
  await app.expectText("$0.00 spent this week");
});
