import { getPhotoRefs } from "@/domain/photoRefs";
import type { Journal } from "@/domain/schemas/journal";

import { selectJournal } from "../selectors";
import type { BackupContext } from "./backupContext";
import { listSnapshotFiles, readSnapshot } from "./snapshots";

/**
 * Removes the photos that neither the journal nor a snapshot refers to. If a snapshot is unreadable,
 * it rejects before removing any. Call it only at launch, when no draft or undoable deletion can
 * refer to a photo.
 */
export async function removeUnusedPhotos(context: BackupContext): Promise<void> {
  const { store, photoStore } = context;
  if (store.getLoadStatus() !== "loaded") return;

  // Listed first, so that a photo that is added while this runs is not a candidate.
  const unusedRefs = new Set((await photoStore.listPhotos()).map(({ photoRef }) => photoRef));
  const retainPhotos = (journal: Journal): void =>
    getPhotoRefs(journal).forEach((photoRef) => unusedRefs.delete(photoRef));

  if (unusedRefs.size > 0) retainPhotos(selectJournal(store.getCommittedState()));
  if (unusedRefs.size === 0) return;
  for (const fileName of await listSnapshotFiles(context)) {
    const snapshot = unusedRefs.size > 0 && (await readSnapshot(context, fileName));
    if (snapshot) retainPhotos(snapshot.journal);
  }
  for (const photoRef of unusedRefs) await photoStore.deletePhoto(photoRef);
}
