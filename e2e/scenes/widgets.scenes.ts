import { buildId, buildList, buildPurchase, LIST_ID, SECOND_LIST_ID } from "@test/builders";

import { ARCHIVED_LIST_ID, NOT_STARTED_LIST_ID } from "../../dev/samples/edgeCaseJournal";
import { openWidgetConfiguration, showLauncher } from "../support/launcher";
import { defineScene } from "../support/scenes";

const TYPICAL_LIST_IDS = [LIST_ID, SECOND_LIST_ID, SECOND_LIST_ID];

defineScene("widgets-typical", { sample: "Typical" }, (app) => showLauncher(app, TYPICAL_LIST_IDS));
defineScene("widgets-edge-cases", { sample: "Edge cases", settings: { theme: "mint" } }, (app) =>
  showLauncher(app, [LIST_ID, SECOND_LIST_ID, LIST_ID]),
);
defineScene("widgets-inactive-lists", { sample: "Edge cases" }, (app) =>
  showLauncher(app, [NOT_STARTED_LIST_ID, ARCHIVED_LIST_ID, NOT_STARTED_LIST_ID]),
);
defineScene(
  "widgets-overspent-removed-and-unconfigured",
  { journal: { lists: [buildList()], entries: [buildPurchase({ amountMinor: 4100 })] } },
  (app) => showLauncher(app, [LIST_ID, buildId(999)]),
);
defineScene("widgets-locked", { sample: "Typical", settings: { lockEnabled: true } }, (app) =>
  showLauncher(app, TYPICAL_LIST_IDS),
);
defineScene("widgets-out-of-date", { sample: "Typical" }, async (app) => {
  await showLauncher(app, TYPICAL_LIST_IDS);
  await app.press("Quit the app");
  // This is also the day of the longest quote.
  await app.setNow("2027-04-17T12:00");
});

defineScene("widget-configuration", { sample: "Edge cases" }, async (app) => {
  await showLauncher(app);
  await openWidgetConfiguration(app, 1);
});
defineScene("widget-configuration-no-lists", { journal: {} }, async (app) => {
  await showLauncher(app);
  await openWidgetConfiguration(app, 1);
});

defineScene("widget-help-android", { sample: "Typical" }, (app) => app.navigate("WidgetHelp"));
defineScene("widget-help-ios-no-lists", { journal: {}, options: { "Widget help": "ios" } }, (app) =>
  app.navigate("WidgetHelp"),
);
