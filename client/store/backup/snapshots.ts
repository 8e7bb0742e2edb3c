import { parseSnapshot, type Snapshot } from "@/domain/backup/backupParser";
import { serializeSnapshot } from "@/domain/backup/backupSerializer";

import { selectJournal } from "../selectors";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";

export const RECOVERY_FILE_NAME = "recovery.json";

/** Undo files are ordered by sequence number, because the device's clock can be wrong. */
const UNDO_FILE_PATTERN = /^undo-(\d+)\.json$/;

function getSequenceNumber(undoFileName: string): number {
  return Number(undoFileName.replace(UNDO_FILE_PATTERN, "$1"));
}

function selectUndoFiles(fileNames: readonly string[]): string[] {
  return fileNames
    .filter((fileName) => UNDO_FILE_PATTERN.test(fileName))
    .sort((first, second) => getSequenceNumber(second) - getSequenceNumber(first));
}

/** Lists the files that hold replaced journals, newest first. */
export async function listUndoFiles({ fileStore }: BackupContext): Promise<string[]> {
  return selectUndoFiles(await fileStore.listDocuments());
}

export async function getNextUndoFileName(context: BackupContext): Promise<string> {
  const [newestFileName] = await listUndoFiles(context);
  return `undo-${newestFileName ? getSequenceNumber(newestFileName) + 1 : 1}.json`;
}

/** Lists the recovery copy and the undo files, newest first. */
export async function listSnapshotFiles(context: BackupContext): Promise<string[]> {
  const fileNames = await context.fileStore.listDocuments();
  return [
    ...fileNames.filter((fileName) => fileName === RECOVERY_FILE_NAME),
    ...selectUndoFiles(fileNames),
  ];
}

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

  const snapshot = {
    createdAt: clock.getNow().toISOString(),
    journal: selectJournal(store.getCommittedState()),
  };
  await fileStore.writeDocument(
    fileName,
    serializeSnapshot(snapshot, SCHEMA_VERSIONING.schemaVersion),
  );
}
