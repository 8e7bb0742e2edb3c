import type { BackupContext } from "./backupContext";

/**
 * An empty file that exists only while the lock is off, and outlives storage. Turning the lock on is
 * a deletion, which needs no free space, and a marker that could not be written means "on".
 */
const LOCK_MARKER_FILE_NAME = "lock-disabled";

export async function updateLockMarker({ store, fileStore }: BackupContext): Promise<void> {
  if (store.getCommittedState().settings.lockEnabled)
    await fileStore.deleteDocument(LOCK_MARKER_FILE_NAME);
  else await fileStore.writeDocument(LOCK_MARKER_FILE_NAME, "");
}

export async function isLockDisabled({ fileStore }: BackupContext): Promise<boolean> {
  return (await fileStore.listDocuments()).includes(LOCK_MARKER_FILE_NAME);
}
