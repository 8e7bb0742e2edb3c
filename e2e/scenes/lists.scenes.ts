import { archiveList, unarchiveList } from "@/domain/archive";
import { buildId, buildList, LIST_ID, SECOND_LIST_ID } from "@test/builders";

import { ARCHIVED_LIST_ID, NOT_STARTED_LIST_ID } from "../../dev/samples/edgeCaseJournal";
import type { AppDriver } from "../support/AppDriver";
import { defineScene } from "../support/scenes";

function openDetail(listId: string) {
  return (app: AppDriver) => app.navigate("ListDetail", { listId });
}

async function requestRaise(app: AppDriver) {
  await app.navigate("ListEditor", { listId: LIST_ID });
  await app.fillField("Allowance", "25");
  await app.press("Save list");
}

defineScene("list-detail", { sample: "Typical" }, openDetail(LIST_ID));
defineScene("list-detail-long", { sample: "Edge cases" }, openDetail(LIST_ID));
defineScene("list-detail-overspent", { sample: "Edge cases" }, openDetail(SECOND_LIST_ID));
defineScene("list-detail-not-started", { sample: "Edge cases" }, openDetail(NOT_STARTED_LIST_ID));
defineScene("list-detail-archived", { sample: "Edge cases" }, openDetail(ARCHIVED_LIST_ID));
defineScene("list-detail-deleted", { sample: "Typical" }, openDetail(buildId(99)));
defineScene("list-detail-breakdown", { sample: "Typical" }, (app) =>
  app.press(/^Pocket money,/, "How it adds up"),
);

defineScene("list-editor-new", { journal: {} }, (app) => app.press("Create a list"));
defineScene("list-editor-long", { sample: "Edge cases" }, (app) =>
  app.navigate("ListEditor", { listId: LIST_ID }),
);
defineScene("list-editor-split-error", { journal: {} }, async (app) => {
  await app.press("Create a list");
  await app.fillField("Allowance", "20");
  await app.fillField("Later amount", "5");
});
defineScene("list-editor-custom", { journal: {}, options: { Region: "Germany" } }, async (app) => {
  await app.press("Create a list", "Other", /^How often/);
  await app.page.getByRole("combobox").selectOption("custom");
  await app.press("Done", "Percent", "Save list");
});
defineScene("list-editor-timing", { sample: "Typical" }, requestRaise);
defineScene("list-editor-pending", { sample: "Typical" }, async (app) => {
  await requestRaise(app);
  await app.press(/^From the next allowance/, "Save change");
  await app.expectText("List saved");
  await app.restart();
  await app.navigate("ListEditor", { listId: LIST_ID });
});
defineScene("list-editor-delete", { sample: "Edge cases" }, async (app) => {
  await app.navigate("ListEditor", { listId: LIST_ID });
  await app.press("Delete list");
});
defineScene("reset-preview", { sample: "Typical" }, async (app) => {
  await app.navigate("ListEditor", { listId: LIST_ID });
  await app.press("Wednesday", "Save list");
});
defineScene("reset-preview-monthly", { sample: "Typical" }, async (app) => {
  await app.navigate("ListEditor", { listId: SECOND_LIST_ID });
  await app.press(/^New allowance on/);
  await app.page.getByRole("combobox").selectOption("10");
  await app.press("Done", "Save list");
});
defineScene(
  "list-detail-allowance-paused",
  { journal: { lists: [unarchiveList(archiveList(buildList(), "2027-01-05"), "2027-01-14")] } },
  (app) => app.press(/^Pocket money,/),
);
