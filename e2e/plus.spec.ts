import { buildList } from "@test/builders";

import { test } from "./support/fixtures";

test("a bought subscription and a paid bill are there after an offline restart", async ({
  app,
}) => {
  await app.launch({ journal: { lists: [buildList()] } });
  await app.press(/^Plus tools/, /^Bill Planner/, "See Plus", /^Start Plus/, "Continue");
  await app.press("Add a bill");
  await app.fillField("Name", "Phone credit");
  await app.fillField("Amount", "5");
  await app.press("Save bill", "Record as paid, Phone credit", "Save purchase");
  await app.expectText("Purchase saved");

  await app.setOption("Store", "offline");
  await app.restart();
  await app.press(/^Plus tools/, "Bill Planner, What’s due, and when");

  await app.expectText("Phone credit is due 14 Feb.");
});
