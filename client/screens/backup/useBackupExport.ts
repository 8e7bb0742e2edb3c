import { useAlert, useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useToday } from "@/context/TodayContext";
import { BACKUP_LIMIT_TEXT, BackupError } from "@/domain/backup/backupError";
import { formatCount } from "@/domain/format/text";
import { useChangeSettings } from "@/hooks/useSettings";
import { useShareFile } from "@/hooks/useShareFile";
import { writeBackupFile, type BackupFile } from "@/store/backup/backupExport";

import { useBackupContext } from "./useBackupContext";

/** Returns a function that writes a backup and opens the share sheet. */
export function useBackupExport(): () => Promise<void> {
  const context = useBackupContext();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const showAlert = useAlert();
  const changeSettings = useChangeSettings();
  const shareFile = useShareFile();

  async function explainRefusal(reason: string): Promise<null> {
    await showAlert({
      title: "The backup wasn’t made.",
      message: `${reason} You can still export each list as CSV.`,
    });
    return null;
  }

  async function writeFileWithinLimit(): Promise<BackupFile | null> {
    const completeFile = await writeBackupFile(context, { includesPhotos: true });
    if (completeFile) return completeFile;

    const fileWithoutPhotos = await writeBackupFile(context, { includesPhotos: false });
    if (!fileWithoutPhotos) return explainRefusal(`Your journal is over ${BACKUP_LIMIT_TEXT}.`);
    const isConfirmed = await requestConfirmation({
      title: "Leave the photos out?",
      message: `With photos, this backup would be over ${BACKUP_LIMIT_TEXT}, which is too big to restore. Everything else fits, and your photos stay on this phone.`,
      confirmLabel: "Back up without photos",
    });
    return isConfirmed ? fileWithoutPhotos : null;
  }

  function confirmMissingPhotos(photoCount: number): Promise<boolean> {
    return requestConfirmation({
      title: `${formatCount(photoCount, "photo")} won’t be in this backup.`,
      message: `${photoCount === 1 ? "It’s" : "They’re"} missing or damaged on this phone. Everything else is in there.`,
      confirmLabel: "Back up anyway",
    });
  }

  return async () => {
    const file = await writeFileWithinLimit().catch((error: unknown) =>
      error instanceof BackupError ? explainRefusal(error.detail) : Promise.reject(error),
    );
    if (!file) return;
    if (file.missingPhotoCount > 0 && !(await confirmMissingPhotos(file.missingPhotoCount))) return;
    if (!(await shareFile(file))) return;

    // The share sheet does not report whether the file was saved, so the message does not claim it.
    showToast({
      tone: "info",
      message: "Keep your backup somewhere besides this phone. A new phone needs it.",
    });
    await changeSettings({ lastBackupDate: today });
  };
}
