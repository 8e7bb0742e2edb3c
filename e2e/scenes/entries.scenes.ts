import { buildId, LIST_ID } from "@test/builders";

import { ARCHIVED_LIST_ID } from "../../dev/samples/edgeCaseJournal";
import { defineScene } from "../support/scenes";

const ADD_ENTRY = "Add entry to Pocket money";

defineScene("entry-purchase", { sample: "Typical" }, (app) =>
  app.press(ADD_ENTRY, /^Repeat Snack \$1.50/),
);
defineScene("entry-first", { sample: "Edge cases" }, (app) =>
  app.press(/^Add entry to Summer/, "Save purchase"),
);
defineScene("entry-note", { sample: "Typical" }, (app) => app.press(ADD_ENTRY, "Note"));
defineScene("entry-transfer-too-large", { sample: "Typical" }, (app) =>
  app.press(ADD_ENTRY, "Transfer", "9", "9"),
);
defineScene("entry-edit", { sample: "Typical" }, (app) =>
  app.press(/^Pocket money,/, /^Dog walking/),
);
defineScene("entry-overspent-save-failed", { sample: "Typical" }, async (app) => {
  await app.setOption("Storage", "writes fail");
  await app.press(ADD_ENTRY, "3", "0", "Save purchase");
  await app.page.getByRole("status").waitFor();
});
defineScene("entry-deleted", { sample: "Typical" }, (app) =>
  app.navigate("EntryEditor", { listId: LIST_ID, entryId: buildId(99_999) }),
);
defineScene("entry-archived-list", { sample: "Edge cases" }, (app) =>
  app.navigate("EntryEditor", { listId: ARCHIVED_LIST_ID }),
);

defineScene("check-purchase-fits", { sample: "Typical" }, (app) => app.press("Can I buy it?", "6"));
defineScene("check-purchase-over", { sample: "Edge cases" }, async (app) => {
  await app.press("Can I buy it?");
  await app.typeAmount("2000000");
});

defineScene("match-wallet", { sample: "Typical" }, async (app) => {
  await app.navigate("MatchWallet", { listId: LIST_ID });
  await app.typeAmount("7.30");
});
