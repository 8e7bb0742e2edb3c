import { buildGoal, buildList } from "@test/builders";

import { test } from "./support/fixtures";

test("a reached goal survives a restart and leaves the list unchanged", async ({ app }) => {
  await app.launch({
    journal: { lists: [buildList({ startDate: "2027-01-11" })], goals: [buildGoal()] },
  });
  await app.navigate("Tabs", { screen: "Goals" });

  await app.press("Add money to Headphones", "8", "0", "Add to goal");
  await app.expectText("Headphones: you made it.");
  await app.restart();

  await app.expectText("$80 saved");
  await app.expectText("$20.00");
});
