import { readFileSync } from "node:fs";

import { INDEX_KEY, serializeIndex } from "@/store/persistence/rowFormat";
import { buildList, buildPurchase } from "@test/builders";

import type { AppDriver } from "../support/AppDriver";
import { BACKUP_FIXTURE_PATH, chooseFile, clearStorage, writeRecoveryCopy } from "../support/files";
import { defineScene } from "../support/scenes";

async function pickBackup(app: AppDriver) {
  await app.navigate("Settings");
  await chooseFile(app, "Restore a backup", BACKUP_FIXTURE_PATH);
  await app.expectText("Restore this backup?");
}

/** The restart removes the toast. */
async function confirmAndRestart(app: AppDriver) {
  await app.press("Restore");
  await app.expectText("Backup restored");
  await app.restart();
  await app.navigate("Settings");
}

defineScene("restore-confirmation", { sample: "Typical" }, pickBackup);
defineScene(
  "restore-done",
  { sample: "Typical", settings: { lastBackupDate: "2027-01-11" } },
  async (app) => {
    await pickBackup(app);
    await app.press("Restore");
    await app.expectText("Undo restore");
  },
);
defineScene("restore-undo-confirmation", { sample: "Typical" }, async (app) => {
  await pickBackup(app);
  await confirmAndRestart(app);
  await app.press("Undo restore");
  await app.expectText("Undo the restore?");
});
defineScene("restore-undo-choice", { sample: "Typical" }, async (app) => {
  await pickBackup(app);
  await confirmAndRestart(app);
  await app.setNow("2027-01-15T16:30");
  await chooseFile(app, "Restore a backup", {
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(readFileSync(BACKUP_FIXTURE_PATH, "utf8").replace("Pocket money", "Lunch")),
  });
  await confirmAndRestart(app);
  await app.press("Undo restore");
  await app.expectText("Go back to which journal?");
});
defineScene(
  "backup-missing-photos",
  {
    journal: { lists: [buildList()], entries: [buildPurchase({ photoRefs: ["a.jpg", "b.jpg"] })] },
  },
  async (app) => {
    await app.navigate("Settings");
    await app.press(/^Back up,/);
    await app.expectText("2 photos won’t be in this backup.");
  },
);
defineScene("restore-refused", {}, async (app) => {
  await chooseFile(app, "Restore a backup", {
    name: "list.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("date,type,amount,part,jar,note"),
  });
  await app.expectText("That file won’t work.");
});

defineScene("recovery-missing", { sample: "Typical" }, async (app) => {
  await writeRecoveryCopy(app);
  await clearStorage(app);
  await app.restart();
});
defineScene("recovery-unreadable", { sample: "Typical" }, async (app) => {
  await writeRecoveryCopy(app);
  await app.setOption("Storage", "reads fail");
  await app.restart();
});
defineScene("recovery-copy-unreadable", { sample: "Typical" }, async (app) => {
  await writeRecoveryCopy(app);
  await clearStorage(app);
  await app.setOption("Files", "reads fail");
  await app.restart();
});
defineScene("recovery-newer-version", { sample: "Typical" }, async (app) => {
  await app.page.evaluate(
    ([key, value]) => window.devController.environment.services.storage.setItem(key, value),
    [INDEX_KEY, serializeIndex({ version: 99, pages: [] })],
  );
  await app.restart();
});
defineScene("recovery-start-again", { sample: "Typical" }, async (app) => {
  await app.setOption("Storage", "reads fail");
  await app.restart();
  await app.press(/^Start again/);
});
