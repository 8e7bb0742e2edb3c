import { BackupError } from "@/domain/backup/backupError";
import { parseBackup, type Backup, type Snapshot } from "@/domain/backup/backupParser";
import { hasRecords } from "@/domain/backup/collections";
import { MAX_BACKUP_BYTES } from "@/domain/limits";
import type { PickedFile } from "@/services/fileStore";

import { journalReplaced } from "../actions";
import { commitActions } from "../journalStore";
import { selectJournal } from "../selectors";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";
import { UNDO_FILE_NAME, writeSnapshot } from "./snapshots";
import { settingsChanged } from "../slices/settings";

/** Rejects with a `BackupError` unless `file` is a valid backup. An oversized file is not read. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  const text = await file.readText().catch(() => Promise.reject(new BackupError("unreadable")));
  return parseBackup(text, SCHEMA_VERSIONING);
}

/** Never overwrites a file, so the current journal keeps its photos if a later step fails. */
export async function writeMissingPhotos(
  { photoStore }: BackupContext,
  { photos }: Backup,
): Promise<void> {
  const storedRefs = new Set((await photoStore.listPhotos()).map(({ photoRef }) => photoRef));
  for (const [photoRef, base64] of photos) {
    if (!storedRefs.has(photoRef)) await photoStore.writeBase64(photoRef, base64);
  }
}

/** The commit is the last step, so a failure at any step leaves one complete journal. */
export async function restoreBackup(context: BackupContext, backup: Backup): Promise<void> {
  const { store } = context;
  await writeMissingPhotos(context, backup);
  if (hasRecords(selectJournal(store.getCommittedState())))
    await writeSnapshot(context, UNDO_FILE_NAME);
  await store.dispatch(
    commitActions([
      journalReplaced(backup.journal),
      settingsChanged({ onboardingCompleted: true }),
    ]),
  );
}

export async function undoRestore(
  { store, fileStore }: BackupContext,
  undoSnapshot: Snapshot,
): Promise<void> {
  await store.dispatch(commitActions([journalReplaced(undoSnapshot.journal)]));
  // The undo has succeeded. A file that remains is removed when it expires.
  await fileStore.deleteDocument(UNDO_FILE_NAME).catch(() => undefined);
}
