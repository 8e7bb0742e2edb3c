import type { Backup, Snapshot } from "@/domain/backup/backupParser";
import { EMPTY_JOURNAL, hasRecords } from "@/domain/backup/collections";
import type { Journal } from "@/domain/schemas/journal";
import type { Settings } from "@/domain/schemas/settings";

import type { BackupContext } from "./backupContext";
import { isLockDisabled } from "./lockMarker";
import { commitJournal, writeMissingPhotos } from "./restore";
import {
  getNextUndoFileName,
  listSnapshotFiles,
  readSnapshot,
  RECOVERY_FILE_NAME,
} from "./snapshots";
import type { LoadStatus } from "../persistence/StorageEngine";

export interface PendingRecovery {
  loadStatus: Exclude<LoadStatus, "loaded">;
  /** The newest snapshot. Null if there is none or it is unreadable. */
  recoveryCopy: Snapshot | null;
  isCopyUnreadable: boolean;
  /** True unless the lock is known to have been off. */
  requiresAuthentication: boolean;
}

/** Resolves with null if the journal is loaded, or if it is empty and nothing was lost. */
export async function findPendingRecovery(context: BackupContext): Promise<PendingRecovery | null> {
  const loadStatus = context.store.getLoadStatus();
  if (loadStatus === "loaded") return null;

  const requiresAuthentication = !(await isLockDisabled(context).catch(() => false));
  try {
    const [fileName] = await listSnapshotFiles(context);
    const recoveryCopy = fileName ? await readSnapshot(context, fileName) : null;
    // The lock of an empty journal can still be protecting the undo files.
    const isDataLost =
      recoveryCopy !== null && (hasRecords(recoveryCopy.journal) || requiresAuthentication);
    if (loadStatus === "empty" && !isDataLost) return null;
    return { loadStatus, recoveryCopy, isCopyUnreadable: false, requiresAuthentication };
  } catch {
    // An unreadable copy still proves that a journal existed, and the next attempt may read it.
    return { loadStatus, recoveryCopy: null, isCopyUnreadable: true, requiresAuthentication };
  }
}

/** Writes over a journal that failed to load. */
export function overwriteJournal(
  context: BackupContext,
  journal: Journal,
  settings: Partial<Settings>,
): Promise<void> {
  return commitJournal(context, journal, settings, { overwriteUnreadable: true });
}

/**
 * The recovery copy can be newer than `backup`, so it becomes an undo file, even if it is unreadable.
 * If the commit fails, it is still the newest snapshot and is offered again.
 */
export async function recoverFromBackup(
  context: BackupContext,
  backup: Backup,
  settings: Pick<Settings, "lockEnabled">,
): Promise<void> {
  await writeMissingPhotos(context, backup);
  await context.fileStore.renameDocument(RECOVERY_FILE_NAME, await getNextUndoFileName(context));
  await overwriteJournal(context, backup.journal, settings);
}

export async function eraseJournal(context: BackupContext): Promise<void> {
  const fileNames = await listSnapshotFiles(context);
  await overwriteJournal(context, EMPTY_JOURNAL, { onboardingCompleted: false });
  // The erase has succeeded, so a file that cannot be deleted must not report it as failed.
  await Promise.allSettled(fileNames.map((fileName) => context.fileStore.deleteDocument(fileName)));
}
