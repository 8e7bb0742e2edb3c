import { sumValues } from "../arithmetic";
import { BackupError } from "./backupError";
import type { Snapshot } from "./backupParser";
import { findIntegrityProblem } from "./journalIntegrity";
import type { Journal } from "../schemas/journal";

// A backup is its head, one line for each photo, and `BACKUP_TAIL`, so it can be written in parts.

export const BACKUP_TAIL = "\n}}\n";

export function serializeSnapshot(snapshot: Snapshot, schemaVersion: number): string {
  return JSON.stringify({ app: "tuckjar", schemaVersion, ...snapshot });
}

/** Clears `billId` where the bill is gone, as it is after the deletion of the bill's own list. */
function unlinkMissingBills(journal: Journal): Journal {
  const billIds = new Set(journal.bills.map(({ id }) => id));
  const entries = journal.entries.map((entry) =>
    entry.billId === null || billIds.has(entry.billId) ? entry : { ...entry, billId: null },
  );
  return { ...journal, entries };
}

/** Returns the text up to the first photo. Throws a `BackupError` if a restore would refuse it. */
export function serializeBackupHead(
  storedJournal: Journal,
  createdAt: string,
  schemaVersion: number,
): string {
  const journal = unlinkMissingBills(storedJournal);
  const problem = findIntegrityProblem(journal);
  if (problem) throw new BackupError("damaged", problem);

  const text = JSON.stringify({ app: "tuckjar", schemaVersion, createdAt, journal, photos: {} });
  return text.slice(0, -"}}".length);
}

export function serializePhoto(photoRef: string, base64: string, photoIndex: number): string {
  return `${photoIndex === 0 ? "" : ","}\n"${photoRef}":"${base64}"`;
}

/** Returns the exact size of the file, without reading any photo. */
export function getBackupByteCount(
  head: string,
  photos: readonly { photoRef: string; byteCount: number }[],
): number {
  const photoLineLengths = photos.map(
    ({ photoRef, byteCount }, index) =>
      serializePhoto(photoRef, "", index).length + 4 * Math.ceil(byteCount / 3),
  );
  return new TextEncoder().encode(head).length + sumValues(photoLineLengths) + BACKUP_TAIL.length;
}
