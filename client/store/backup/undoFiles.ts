import type { Snapshot } from "@/domain/backup/backupParser";
import { hasRecords } from "@/domain/backup/collections";
import { journalSchema, type Journal } from "@/domain/schemas/journal";

import { openJournalStore } from "../journalStore";
import { selectJournal } from "../selectors";
import type { BackupContext } from "./backupContext";
import { listUndoFiles, readSnapshot } from "./snapshots";

export const MAX_UNDO_FILE_COUNT = 5;

/** The schema puts the keys in one order, so equal journals give equal text. */
function toCanonicalJson(journal: Journal): string {
  return JSON.stringify(journalSchema.parse(journal));
}

/** Resolves with the replaced journals that are readable, newest first. */
export async function readUndoSnapshots(context: BackupContext): Promise<Snapshot[]> {
  const fileNames = await listUndoFiles(context);
  const snapshots = await Promise.all(
    fileNames.map((fileName) => readSnapshot(context, fileName).catch(() => null)),
  );
  return snapshots.filter((snapshot) => snapshot !== null);
}

/** Resolves with whether the next launch would load `journal`. It only reads storage. */
export async function isJournalStored(
  { storage }: BackupContext,
  journal: Journal,
): Promise<boolean> {
  const store = await openJournalStore(storage);
  return toCanonicalJson(selectJournal(store.getState())) === toCanonicalJson(journal);
}

/**
 * Removes the undo files that have no records or duplicate the journal or a newer file, and then the
 * oldest beyond `MAX_UNDO_FILE_COUNT`. An unreadable file counts as unique.
 */
export async function pruneUndoFiles(context: BackupContext): Promise<void> {
  const fileNames = await listUndoFiles(context);
  if (fileNames.length === 0) return;

  const retainedTexts = new Set([
    toCanonicalJson(selectJournal(context.store.getCommittedState())),
  ]);
  let retainedFileCount = 0;
  for (const fileName of fileNames) {
    const snapshot = await readSnapshot(context, fileName).catch(() => null);
    let isRedundant = false;
    if (snapshot) {
      const text = toCanonicalJson(snapshot.journal);
      isRedundant = !hasRecords(snapshot.journal) || retainedTexts.has(text);
      retainedTexts.add(text);
    }
    if (!isRedundant && retainedFileCount < MAX_UNDO_FILE_COUNT) retainedFileCount += 1;
    else await context.fileStore.deleteDocument(fileName);
  }
}
