import { isJpegBase64 } from "@/domain/backup/backupParser";
import {
  BACKUP_TAIL,
  getBackupByteCount,
  serializeBackupHead,
  serializePhoto,
} from "@/domain/backup/backupSerializer";
import { toIsoDate } from "@/domain/dates";
import { buildFileName } from "@/domain/fileNames";
import { MAX_BACKUP_BYTES } from "@/domain/limits";
import { getPhotoRefs } from "@/domain/photoRefs";
import type { ExportFile } from "@/services/fileStore";

import { selectJournal } from "../selectors";
import { SCHEMA_VERSIONING, type BackupContext } from "./backupContext";

export interface BackupFile extends ExportFile {
  /** The number of photos that were to be included, but whose files are missing or damaged. */
  missingPhotoCount: number;
}

/**
 * Writes a backup with one photo in memory at a time, and omits missing or damaged photo files.
 * Resolves with null if the file would exceed `MAX_BACKUP_BYTES`.
 */
export async function writeBackupFile(
  { store, clock, fileStore, photoStore }: BackupContext,
  { includesPhotos }: { includesPhotos: boolean },
): Promise<BackupFile | null> {
  const now = clock.getNow();
  const journal = selectJournal(store.getCommittedState());
  const head = serializeBackupHead(journal, now.toISOString(), SCHEMA_VERSIONING.schemaVersion);
  const photoRefs = getPhotoRefs(journal);
  const storedPhotos = includesPhotos ? await photoStore.listPhotos() : [];
  const photos = storedPhotos.filter(({ photoRef }) => photoRefs.has(photoRef));
  if (getBackupByteCount(head, photos) > MAX_BACKUP_BYTES) return null;

  const fileName = buildFileName(["backup", toIsoDate(now)], "json");
  const file = await fileStore.createExportFile(fileName, "json");
  await file.appendText(head);
  let photoIndex = 0;
  for (const { photoRef } of photos) {
    const base64 = await photoStore.readBase64(photoRef);
    if (base64 !== null && isJpegBase64(base64))
      await file.appendText(serializePhoto(photoRef, base64, photoIndex++));
  }
  await file.appendText(BACKUP_TAIL);
  return { ...file, missingPhotoCount: includesPhotos ? photoRefs.size - photoIndex : 0 };
}
