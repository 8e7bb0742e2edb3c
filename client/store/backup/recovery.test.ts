import { parseBackup } from "@/domain/backup/backupParser";
import { createBackupContext, JPEG_BASE64, readFixture } from "@test/backups";
import { buildJournal, buildList, buildPurchase } from "@test/builders";

import { openJournalStore } from "../journalStore";
import { SCHEMA_VERSIONING } from "./backupContext";
import { removeUnusedPhotos } from "./photoCleanup";
import { eraseJournal, findPendingRecovery, recoverFromBackup } from "./recovery";
import { replaceJournal } from "./restore";
import { listSnapshotFiles } from "./snapshots";
import { readUndoSnapshots } from "./undoFiles";

const BACKUP = parseBackup(readFixture("backup-v1.json"), SCHEMA_VERSIONING);
const SETTINGS = { lockEnabled: true };
const UNDO_JOURNAL = buildJournal({ lists: [buildList({ name: "Replaced" })] });
const LOST_JOURNAL = buildJournal({
  lists: [buildList({ name: "Lost" })],
  entries: [buildPurchase({ photoRefs: ["lost.jpg"] })],
});

/** Opens empty storage beside a recovery copy and an undo file. */
async function openClearedStorage() {
  const context = await createBackupContext();
  await context.photoStore.writeBase64("lost.jpg", JPEG_BASE64);
  await replaceJournal(context, UNDO_JOURNAL);
  await replaceJournal(context, LOST_JOURNAL);
  context.storage.rows.clear();
  return { ...context, store: await openJournalStore(context.storage) };
}

it.each(["work", "reads fail"])(
  "keeps every snapshot through a restore while the Files option is %j",
  async (mode) => {
    const context = await openClearedStorage();
    context.options.setOption("Files", mode);

    await recoverFromBackup(context, BACKUP, SETTINGS);

    context.options.setOption("Files", "work");
    expect(await readUndoSnapshots(context)).toMatchObject([
      { journal: LOST_JOURNAL },
      { journal: UNDO_JOURNAL },
    ]);
  },
);

it("keeps the photos of a recovery copy that was unreadable during a restore", async () => {
  const context = await openClearedStorage();
  context.options.setOption("Files", "reads fail");
  await recoverFromBackup(context, BACKUP, SETTINGS);
  context.options.setOption("Files", "work");

  await removeUnusedPhotos(context);

  expect(await context.photoStore.readBase64("lost.jpg")).toBe(JPEG_BASE64);
});

it("offers the same copy after a restore fails", async () => {
  const context = await openClearedStorage();
  context.storage.failsWrites = true;

  await expect(recoverFromBackup(context, BACKUP, SETTINGS)).rejects.toThrow("write error");

  expect((await findPendingRecovery(context))?.recoveryCopy?.journal).toEqual(LOST_JOURNAL);
});

it("requires authentication if the files cannot be listed", async () => {
  const context = await createBackupContext();
  context.fileStore.listDocuments = () => Promise.reject(new Error("I/O error"));

  expect((await findPendingRecovery(context))?.requiresAuthentication).toBe(true);
});

it("removes every snapshot on an erase", async () => {
  const context = await openClearedStorage();

  await eraseJournal(context);

  expect(await listSnapshotFiles(context)).toEqual([]);
});
