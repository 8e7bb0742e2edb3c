import type { Backup, Snapshot } from "@/domain/backup/backupParser";
import { serializeSnapshot } from "@/domain/backup/backupSerializer";
import { EMPTY_JOURNAL, hasRecords } from "@/domain/backup/collections";
import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";

import { journalReplaced } from "../actions";
import { commitActions } from "../journalStore";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";
import { writeMissingPhotos } from "./restore";
import { readSnapshot, RECOVERY_FILE_NAME, SNAPSHOT_FILE_NAMES, UNDO_FILE_NAME } from "./snapshots";
import type { LoadStatus } from "../persistence/StorageEngine";
import { settingsChanged } from "../slices/settings";

export interface PendingRecovery {
  loadStatus: Exclude<LoadStatus, "loaded">;
  /** Null if the recovery copy is missing or unreadable. */
  recoveryCopy: Snapshot | null;
}

/** Resolves with null if the journal is loaded, or if it is empty and nothing was lost. */
export async function findPendingRecovery(context: BackupContext): Promise<PendingRecovery | null> {
  const loadStatus = context.store.getLoadStatus();
  if (loadStatus === "loaded") return null;

  try {
    const recoveryCopy = await readSnapshot(context, RECOVERY_FILE_NAME);
    // The lock of an empty journal can still be protecting the undo file.
    const isDataLost =
      recoveryCopy !== null && (hasRecords(recoveryCopy.journal) || recoveryCopy.lockEnabled);
    return loadStatus === "empty" && !isDataLost ? null : { loadStatus, recoveryCopy };
  } catch {
    // An unreadable copy still proves that a journal existed, and the next attempt may read it.
    return { loadStatus, recoveryCopy: null };
  }
}

function overwriteJournal(
  { store }: BackupContext,
  journal: Journal,
  settings: Partial<Settings>,
): Promise<void> {
  const actions = [journalReplaced(journal), settingsChanged(settings)];
  return store.dispatch(commitActions(actions, { overwriteUnreadable: true }));
}

export function recoverFromCopy(
  context: BackupContext,
  { journal, lockEnabled }: Snapshot,
): Promise<void> {
  return overwriteJournal(context, journal, { onboardingCompleted: true, lockEnabled });
}

/** The recovery copy can be newer than `backup`, so it becomes the undo file. */
export async function recoverFromBackup(
  context: BackupContext,
  backup: Backup,
  recoveryCopy: Snapshot | null,
): Promise<void> {
  await writeMissingPhotos(context, backup);
  if (recoveryCopy && hasRecords(recoveryCopy.journal)) {
    const text = serializeSnapshot(recoveryCopy, SCHEMA_VERSIONING.schemaVersion);
    await context.fileStore.writeDocument(UNDO_FILE_NAME, text);
  }
  await overwriteJournal(context, backup.journal, {
    onboardingCompleted: true,
    lockEnabled: recoveryCopy?.lockEnabled ?? false,
  });
}

export async function eraseJournal(context: BackupContext): Promise<void> {
  await overwriteJournal(context, EMPTY_JOURNAL, { onboardingCompleted: false });
  // The erase has succeeded. A snapshot that remains is replaced later, or expires.
  await Promise.allSettled(
    SNAPSHOT_FILE_NAMES.map((name) => context.fileStore.deleteDocument(name)),
  );
}
