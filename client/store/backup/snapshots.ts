import { parseSnapshot, type Snapshot } from "@/domain/backup/backupParser";
import { serializeSnapshot } from "@/domain/backup/backupSerializer";

import { selectJournal } from "../selectors";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";

export const RECOVERY_FILE_NAME = "recovery.json";
export const UNDO_FILE_NAME = "undo-restore.json";
export const SNAPSHOT_FILE_NAMES = [RECOVERY_FILE_NAME, UNDO_FILE_NAME];

/** Resolves with null if the file does not exist, and rejects if it is unreadable. */
export async function readSnapshot(
  { fileStore }: BackupContext,
  fileName: string,
): Promise<Snapshot | null> {
  const text = await fileStore.readDocument(fileName);
  return text === null ? null : parseSnapshot(text, SCHEMA_VERSIONING);
}

/** Does nothing unless the journal is loaded, because the initial state must not replace a snapshot. */
export async function writeSnapshot(
  { store, clock, fileStore }: BackupContext,
  fileName: string,
): Promise<void> {
  if (store.getLoadStatus() !== "loaded") return;

  const state = store.getCommittedState();
  const snapshot = {
    createdAt: clock.getNow().toISOString(),
    lockEnabled: state.settings.lockEnabled,
    journal: selectJournal(state),
  };
  await fileStore.writeDocument(
    fileName,
    serializeSnapshot(snapshot, SCHEMA_VERSIONING.schemaVersion),
  );
}
