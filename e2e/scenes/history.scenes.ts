import { buildList, LIST_ID } from "@test/builders";

import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

function openHistory(app: AppDriver) {
  return app.navigate("History", { listId: LIST_ID });
}

defineScene("history-all", { sample: "Typical" }, openHistory);
defineScene("history-empty", { journal: { lists: [buildList()] } }, openHistory);
defineScene("history-filtered", { sample: "Typical" }, async (app) => {
  await openHistory(app);
  await app.press("Part, any", "Fun", "Dates, any", /^This month/);
  await app.fillField("Search a note or amount", "snack");
});
defineScene("history-no-matches", { sample: "Typical" }, async (app) => {
  await openHistory(app);
  await app.fillField("Search a note or amount", "skateboard");
});
