import { useAlert, useConfirm } from "@/components/ConfirmDialog";
import { useServices } from "@/context/ServicesContext";
import { BackupError } from "@/domain/backup/backupError";
import type { Backup } from "@/domain/backup/backupParser";
import { describeJournal } from "@/domain/backup/backupText";
import { useExternalActivity } from "@/hooks/useExternalActivity";
import { readBackupFile } from "@/store/backup/restore";

import { useTimestampFormat } from "./useTimestampFormat";

/**
 * Returns a function that lets the user pick a backup and confirm it, showing `replacementText`.
 * It resolves with null after a cancellation, or after explaining why the file was refused.
 */
export function useBackupPicker(): (replacementText: string) => Promise<Backup | null> {
  const { fileStore } = useServices();
  const formatTimestamp = useTimestampFormat();
  const requestConfirmation = useConfirm();
  const showAlert = useAlert();
  const runExternalActivity = useExternalActivity();

  function confirmRestore(backup: Backup, replacementText: string): Promise<boolean> {
    const contents = describeJournal(backup.journal, backup.photos.size);
    const description = `It’s from ${formatTimestamp(backup.createdAt)} and holds ${contents}.`;
    return requestConfirmation({
      title: "Restore this backup?",
      message: `${description}\n\n${replacementText}`,
      confirmLabel: "Restore",
    });
  }

  return async (replacementText) => {
    const file = await runExternalActivity(() => fileStore.pickFile());
    if (!file) return null;

    try {
      const backup = await readBackupFile(file);
      return (await confirmRestore(backup, replacementText)) ? backup : null;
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
