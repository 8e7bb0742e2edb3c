import fc from "fast-check";

import { getBackupByteCount } from "@/domain/backup/backupSerializer";
import type { Journal } from "@/domain/schemas/journal";
import { ledgerArbitrary, PROPERTY_OPTIONS } from "@test/arbitraries";
import { createBackupContext, createPickedFile, JPEG_BASE64, readFixture } from "@test/backups";
import { BILL_ID, buildId, buildList, buildPurchase } from "@test/builders";
import { createSeededStorage, readStoredJournal } from "@test/stores";

import { writeBackupFile } from "./backupExport";
import { readBackupFile, restoreBackup } from "./restore";
import { SAMPLE_NAMES, SAMPLES } from "../../../dev/samples";

const PHOTO_JOURNAL = {
  lists: [buildList({ name: "東京" })],
  entries: [buildPurchase({ photoRefs: ["a.jpg", "b.jpg", "c.jpg"] })],
};

async function openJournal(journal: Partial<Journal>, photos: Record<string, string> = {}) {
  const settings = { lockEnabled: true, plusActive: true };
  const context = await createBackupContext(await createSeededStorage(journal, { settings }));
  for (const [photoRef, base64] of Object.entries(photos))
    await context.photoStore.writeBase64(photoRef, base64);
  return context;
}

async function exportText(context: Awaited<ReturnType<typeof openJournal>>, includesPhotos = true) {
  await (await writeBackupFile(context, { includesPhotos }))?.share();
  return context.fileStore.sharedFiles[0].text;
}

async function expectRoundTrip(journal: Partial<Journal>) {
  const source = await openJournal(journal);
  const destination = await createBackupContext();

  await restoreBackup(
    destination,
    await readBackupFile(createPickedFile(await exportText(source))),
  );

  expect(await readStoredJournal(destination.storage)).toEqual(
    await readStoredJournal(source.storage),
  );
}

it("restores any exported journal to the same state", async () => {
  const { journal } = await readBackupFile(createPickedFile(readFixture("backup-v1.json")));
  const listId = buildId(3);

  await fc.assert(
    fc.asyncProperty(
      ledgerArbitrary,
      fc.string({ unit: "binary" }),
      fc.string(),
      ({ list, entries }, note, coverageNote) =>
        expectRoundTrip({
          ...journal,
          lists: [...journal.lists, { ...list, id: listId, coverageNote }],
          entries: [
            ...journal.entries,
            ...entries.map((entry, index) => ({
              ...entry,
              id: buildId(100 + index),
              listId,
              note,
            })),
          ],
        }),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

it.each(SAMPLE_NAMES)("restores the %s sample to the same state", (name) =>
  expectRoundTrip(SAMPLES[name]("2027-01-14")),
);

it("writes no device setting", async () => {
  expect(await exportText(await openJournal(PHOTO_JOURNAL))).not.toMatch(/lockEnabled|plus/i);
});

it("omits missing, damaged and unreferenced photo files", async () => {
  const context = await openJournal(PHOTO_JOURNAL, {
    "b.jpg": "",
    "c.jpg": JPEG_BASE64,
    "d.jpg": JPEG_BASE64,
  });

  expect(JSON.parse(await exportText(context)).photos).toEqual({ "c.jpg": JPEG_BASE64 });
});

it("counts the missing and damaged photo files", async () => {
  const context = await openJournal(PHOTO_JOURNAL, { "b.jpg": "", "c.jpg": JPEG_BASE64 });

  expect((await writeBackupFile(context, { includesPhotos: true }))?.missingPhotoCount).toBe(2);
});

it("predicts the exact file size", async () => {
  const context = await openJournal(PHOTO_JOURNAL, { "a.jpg": "/9j/4A==", "b.jpg": JPEG_BASE64 });
  const text = await exportText(context);

  const byteCount = getBackupByteCount(text.split("\n")[0], [
    { photoRef: "a.jpg", byteCount: 4 },
    { photoRef: "b.jpg", byteCount: 6 },
  ]);

  expect(byteCount).toBe(Buffer.byteLength(text));
});

it("writes a backup over the size limit only without its photos", async () => {
  const context = await openJournal(PHOTO_JOURNAL);
  context.photoStore.listPhotos = async () => [{ photoRef: "a.jpg", byteCount: 112_500_000 }];

  expect(await writeBackupFile(context, { includesPhotos: true })).toBeNull();
  expect(JSON.parse(await exportText(context, false)).photos).toEqual({});
});

it("exports a payment whose bill no longer exists", async () => {
  const entries = [buildPurchase({ billId: BILL_ID, billDueDate: "2027-01-16" })];
  const text = await exportText(await openJournal({ lists: [buildList()], entries }));

  const { journal } = await readBackupFile(createPickedFile(text));

  expect(journal.entries).toMatchObject([{ billId: null, billDueDate: "2027-01-16" }]);
});

it("does not write a backup that a restore would refuse", async () => {
  const context = await openJournal({ lists: [buildList({ jarPlan: "three" })] });

  await expect(exportText(context)).rejects.toMatchObject({
    detail: "The list “Pocket money” is missing some of its jars.",
  });
});
