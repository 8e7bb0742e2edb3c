import { useAlert, useConfirm } from "@/components/ConfirmDialog";
import { useServices } from "@/context/ServicesContext";
import { useToday } from "@/context/TodayContext";
import { BackupError } from "@/domain/backup/backupError";
import type { Backup } from "@/domain/backup/backupParser";
import { describeJournal, formatCreationDate } from "@/domain/backup/backupText";
import { hasRecords } from "@/domain/backup/collections";
import type { Journal } from "@/domain/schemas/journal";
import { useExternalActivity } from "@/hooks/useExternalActivity";
import { UNDO_RETENTION_DAYS } from "@/store/backup/fileCleanup";
import { readBackupFile } from "@/store/backup/restore";

function describeReplacement(currentJournal: Journal | undefined): string {
  if (!currentJournal) return "It replaces the journal that didn’t open.";
  if (!hasRecords(currentJournal)) return "App lock, widgets and Plus are set up on each phone.";
  return `It replaces what’s here now: ${describeJournal(currentJournal)}. You can undo that in Settings for ${UNDO_RETENTION_DAYS} days.`;
}

/**
 * Returns a function that lets the user pick a backup and confirm that it replaces `currentJournal`.
 * It resolves with null after a cancellation, or after explaining why the file was refused.
 */
export function useBackupPicker(): (currentJournal?: Journal) => Promise<Backup | null> {
  const { fileStore } = useServices();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const showAlert = useAlert();
  const runExternalActivity = useExternalActivity();

  function confirmRestore(backup: Backup, currentJournal?: Journal): Promise<boolean> {
    const contents = describeJournal(backup.journal, backup.photos.size);
    const description = `It’s from ${formatCreationDate(backup, today)} and holds ${contents}.`;
    return requestConfirmation({
      title: "Restore this backup?",
      message: `${description}\n\n${describeReplacement(currentJournal)}`,
      confirmLabel: "Restore",
    });
  }

  return async (currentJournal) => {
    const file = await runExternalActivity(() => fileStore.pickFile());
    if (!file) return null;

    try {
      const backup = await readBackupFile(file);
      return (await confirmRestore(backup, currentJournal)) ? backup : null;
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      await showAlert({
        title: "That file won’t work.",
        message: `${error.userMessage}\n\nNothing on this phone was changed.`,
      });
      return null;
    }
  };
}
