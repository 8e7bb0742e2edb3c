import { BackupError } from "@/domain/backup/backupError";
import { parseBackup, type Backup } from "@/domain/backup/backupParser";
import { hasRecords } from "@/domain/backup/collections";
import { MAX_BACKUP_BYTES } from "@/domain/limits";
import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";
import type { PickedFile } from "@/services/fileStore";

import { journalReplaced } from "../actions";
import { commitActions, type CommitOptions } from "../journalStore";
import { selectJournal } from "../selectors";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";
import { getNextUndoFileName, RECOVERY_FILE_NAME, writeSnapshot } from "./snapshots";
import { isJournalStored, pruneUndoFiles } from "./undoFiles";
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

/** Commits `journal` and updates the snapshots. The caller has already saved what it replaces. */
export async function commitJournal(
  context: BackupContext,
  journal: Journal,
  settings: Partial<Settings> = {},
  options?: CommitOptions,
): Promise<void> {
  const actions = [
    journalReplaced(journal),
    settingsChanged({ onboardingCompleted: true, ...settings }),
  ];
  await context.store.dispatch(commitActions(actions, options));
  // The commit has succeeded. Leaving the app retries the copy, and the next restore prunes again.
  await Promise.allSettled([writeSnapshot(context, RECOVERY_FILE_NAME), pruneUndoFiles(context)]);
}

/** Saves the current journal as a new undo file, then commits `journal`. */
export async function replaceJournal(context: BackupContext, journal: Journal): Promise<void> {
  const previousJournal = selectJournal(context.store.getCommittedState());
  const undoFileName = await getNextUndoFileName(context);
  try {
    if (hasRecords(previousJournal)) await writeSnapshot(context, undoFileName);
    await commitJournal(context, journal);
  } catch (error) {
    // A rejected write may have been applied, which makes the undo file the only copy.
    if (await isJournalStored(context, previousJournal))
      await context.fileStore.deleteDocument(undoFileName);
    throw error;
  }
}

/** The photos precede the commit, so a failure at any step leaves one complete journal. */
export async function restoreBackup(context: BackupContext, backup: Backup): Promise<void> {
  await writeMissingPhotos(context, backup);
  await replaceJournal(context, backup.journal);
}
