import { parseBackup } from "@/domain/backup/backupParser";
import { getPhotoRefs } from "@/domain/photoRefs";
import { createBackupContext, JPEG_BASE64, readFixture } from "@test/backups";
import { buildJournal, buildList, buildPurchase } from "@test/builders";
import { FAULT_KINDS, STORAGE_PLATFORMS, type StoragePlatform } from "@test/MockStorage";
import { createSeededStorage, readStoredJournal } from "@test/stores";

import { openJournalStore } from "../journalStore";
import { SCHEMA_VERSIONING } from "./backupContext";
import { removeUnusedPhotos } from "./photoCleanup";
import { readBackupFile, replaceJournal, restoreBackup } from "./restore";
import { readSnapshot, RECOVERY_FILE_NAME } from "./snapshots";
import { readUndoSnapshots } from "./undoFiles";

const BACKUP = parseBackup(readFixture("backup-v1.json"), SCHEMA_VERSIONING);
const OLD_JOURNAL = buildJournal({
  lists: [buildList({ name: "Old" })],
  entries: [buildPurchase({ photoRefs: ["old.jpg"] })],
});

async function openOldJournal(platform?: StoragePlatform) {
  const settings = { lockEnabled: true, plusActive: true };
  const context = await createBackupContext(
    await createSeededStorage(OLD_JOURNAL, { platform, settings }),
  );
  await context.photoStore.writeBase64("old.jpg", JPEG_BASE64);
  return context;
}

/** Relaunches, asserts that every photo of the stored journal exists, and returns that journal. */
async function reopenJournal(context: Awaited<ReturnType<typeof openOldJournal>>) {
  await removeUnusedPhotos({ ...context, store: await openJournalStore(context.storage.clone()) });
  const journal = await readStoredJournal(context.storage);
  for (const photoRef of getPhotoRefs(journal))
    expect(await context.photoStore.readBase64(photoRef)).not.toBeNull();
  return journal;
}

it("refuses an oversized file without reading it", async () => {
  const readText = jest.fn();

  await expect(readBackupFile({ byteCount: 150_000_001, readText })).rejects.toMatchObject({
    code: "tooLarge",
  });
  expect(readText).not.toHaveBeenCalled();
});

it("refuses a file that cannot be decoded", async () => {
  const readText = () => Promise.reject(new TypeError("Decoder error"));

  await expect(readBackupFile({ byteCount: 1, readText })).rejects.toMatchObject({
    code: "unreadable",
  });
});

it("keeps the device's lock and Plus status", async () => {
  const context = await openOldJournal();

  await restoreBackup(context, BACKUP);

  expect(context.store.getState().settings).toMatchObject({ lockEnabled: true, plusActive: true });
});

it("does not overwrite a stored photo", async () => {
  const context = await openOldJournal();
  await context.photoStore.writeBase64("drink.jpg", JPEG_BASE64);

  await restoreBackup(context, BACKUP);

  expect(await context.photoStore.readBase64("drink.jpg")).toBe(JPEG_BASE64);
});

it("undoes two restores after a relaunch, with the old photos", async () => {
  const context = await openOldJournal();
  await restoreBackup(context, BACKUP);
  await replaceJournal(context, buildJournal({ lists: [buildList()] }));
  await reopenJournal(context);

  await replaceJournal(context, (await readUndoSnapshots(context))[1].journal);

  expect(await reopenJournal(context)).toEqual(OLD_JOURNAL);
});

it("refreshes the recovery copy", async () => {
  const context = await openOldJournal();

  await restoreBackup(context, BACKUP);

  expect((await readSnapshot(context, RECOVERY_FILE_NAME))?.journal).toEqual(BACKUP.journal);
});

it.each([0, 1])("keeps the old journal if the write of photo %i fails", async (photoIndex) => {
  const context = await openOldJournal();
  const { writeBase64 } = context.photoStore;
  let writeCount = 0;
  context.photoStore.writeBase64 = (...args) =>
    writeCount++ === photoIndex ? Promise.reject(new Error("Disk full")) : writeBase64(...args);

  await expect(restoreBackup(context, BACKUP)).rejects.toThrow("Disk full");

  expect(await reopenJournal(context)).toEqual(OLD_JOURNAL);
});

it("keeps the old journal if the undo file cannot be written", async () => {
  const context = await openOldJournal();
  context.options.setOption("Files", "writes fail");

  await expect(restoreBackup(context, BACKUP)).rejects.toThrow("writes fail");

  expect(await reopenJournal(context)).toEqual(OLD_JOURNAL);
});

describe.each(STORAGE_PLATFORMS)("on %s", (platform) => {
  it.each(FAULT_KINDS)(
    "leaves one complete journal, and one copy of the old journal, after %s at any commit step",
    async (faultKind) => {
      const reference = await openOldJournal(platform);
      await restoreBackup(reference, BACKUP);
      expect(reference.storage.writeStepCount).toBeGreaterThan(2);

      for (let stepIndex = 0; stepIndex < reference.storage.writeStepCount; stepIndex++) {
        const context = await openOldJournal(platform);
        context.storage.injectWriteFault(stepIndex, faultKind);

        const allowedJournals = await restoreBackup(context, BACKUP).then(
          () => [BACKUP.journal],
          () => [BACKUP.journal, OLD_JOURNAL],
        );

        const storedJournal = await reopenJournal(context);
        const undoJournals = (await readUndoSnapshots(context)).map(({ journal }) => journal);
        expect(allowedJournals).toContainEqual(storedJournal);
        expect([[OLD_JOURNAL], [BACKUP.journal, OLD_JOURNAL]]).toContainEqual([
          storedJournal,
          ...undoJournals,
        ]);
      }
    },
  );
});
