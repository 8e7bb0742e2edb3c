import { createBackupContext, JPEG_BASE64 } from "@test/backups";
import { buildList, buildPurchase, LIST_ID } from "@test/builders";
import { MockStorage } from "@test/MockStorage";
import { createSeededStorage } from "@test/stores";

import { listDeleted } from "../actions";
import { commitActions, openJournalStore } from "../journalStore";
import type { BackupContext } from "./backupContext";
import { removeUnusedPhotos } from "./photoCleanup";
import { RECOVERY_FILE_NAME, writeSnapshot } from "./snapshots";

const ALL_REFS = ["cover.jpg", "entry.jpg", "unused.jpg"];
const USED_REFS = ["cover.jpg", "entry.jpg"];

async function openJournal() {
  const storage = await createSeededStorage({
    lists: [buildList({ coverType: "photo", coverRef: "cover.jpg" })],
    entries: [buildPurchase({ photoRefs: ["entry.jpg"] })],
  });
  const context = await createBackupContext(storage);
  for (const photoRef of ALL_REFS) await context.photoStore.writeBase64(photoRef, JPEG_BASE64);
  return context;
}

async function listPhotoRefs({ photoStore }: BackupContext) {
  return (await photoStore.listPhotos()).map(({ photoRef }) => photoRef);
}

it("removes only the photos that nothing refers to", async () => {
  const context = await openJournal();

  await removeUnusedPhotos(context);

  expect(await listPhotoRefs(context)).toEqual(USED_REFS);
});

it.each([RECOVERY_FILE_NAME, "undo-1.json"])(
  "keeps the photos that %s refers to",
  async (fileName) => {
    const context = await openJournal();
    await writeSnapshot(context, fileName);
    await context.store.dispatch(commitActions([listDeleted(LIST_ID)]));

    await removeUnusedPhotos(context);

    expect(await listPhotoRefs(context)).toEqual(USED_REFS);
  },
);

it("keeps the photos of an undo file after the clock advances a year", async () => {
  const context = await openJournal();
  await writeSnapshot(context, "undo-1.json");
  await context.store.dispatch(commitActions([listDeleted(LIST_ID)]));
  context.clock.setNow(new Date(2028, 0, 14, 12));

  await removeUnusedPhotos(context);

  expect(await listPhotoRefs(context)).toEqual(USED_REFS);
});

it("removes nothing while a snapshot is unreadable", async () => {
  const context = await openJournal();
  await context.fileStore.writeDocument(RECOVERY_FILE_NAME, "{");

  await expect(removeUnusedPhotos(context)).rejects.toMatchObject({ code: "truncated" });

  expect(await listPhotoRefs(context)).toEqual(ALL_REFS);
});

it("removes nothing while storage is empty", async () => {
  const context = { ...(await openJournal()), store: await openJournalStore(new MockStorage()) };

  await removeUnusedPhotos(context);

  expect(await listPhotoRefs(context)).toEqual(ALL_REFS);
});
