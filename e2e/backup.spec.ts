import { readFileSync } from "node:fs";

import { LIST_ID, SECOND_LIST_ID } from "@test/builders";

import type { AppDriver } from "./support/AppDriver";
import { BACKUP_FIXTURE_PATH, chooseFile, clearStorage, writeRecoveryCopy } from "./support/files";
import { expect, test } from "./support/fixtures";
import { buildTypicalJournal } from "../dev/samples/typicalJournal";

function readJournal(path: string) {
  return JSON.parse(readFileSync(path, "utf8")).journal;
}

async function downloadBackup(app: AppDriver) {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.press(/^Back up,/)]);
  return download.path();
}

test("acceptance 9: after an export and deleting all lists, a restore returns everything", async ({
  app,
}) => {
  const { progress } = readJournal(BACKUP_FIXTURE_PATH);
  await app.launch({ journal: { ...buildTypicalJournal("2027-01-14"), progress } });
  await app.navigate("Settings");
  const backupPath = await downloadBackup(app);
  for (const listId of [LIST_ID, SECOND_LIST_ID]) {
    await app.navigate("ListEditor", { listId });
    await app.press(/^Delete/, "Delete");
    await expect(app.page.getByText("Save list")).toHaveCount(0);
  }
  await expect(app.getControl("Create a list")).toBeVisible();

  await app.navigate("Settings");
  await chooseFile(app, "Restore a backup", backupPath);
  await app.press("Restore");
  await app.expectText("Backup restored");
  await app.restart();

  await expect(app.getControl(/^Pocket money,/)).toBeVisible();
  await app.navigate("Settings");
  const restoredJournal = readJournal(await downloadBackup(app));
  expect(restoredJournal).toEqual(readJournal(backupPath));
  expect(restoredJournal.entries).toHaveLength(19);
  expect(restoredJournal.progress).toEqual(progress);
});

test("the recovery copy returns a journal that storage lost", async ({ app }) => {
  await app.launch({ sample: "Typical" });
  await writeRecoveryCopy(app);
  await clearStorage(app);
  await app.restart();

  await app.press("Use the spare copy", "Restore");

  await expect(app.getControl(/^Pocket money,/)).toBeVisible();
});
