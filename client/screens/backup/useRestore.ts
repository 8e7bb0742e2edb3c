import { showToast } from "@/components/Toast";
import { describeJournal } from "@/domain/backup/backupText";
import { hasRecords } from "@/domain/backup/collections";
import type { Journal } from "@/domain/schemas/journal";
import { restoreBackup } from "@/store/backup/restore";
import { MAX_UNDO_FILE_COUNT } from "@/store/backup/undoFiles";
import { selectJournal } from "@/store/selectors";

import { useBackupContext } from "./useBackupContext";
import { useBackupPicker } from "./useBackupPicker";

function describeReplacement(currentJournal: Journal): string {
  if (!hasRecords(currentJournal)) return "App lock, widgets and Plus are set up on each phone.";
  return `It replaces what’s here now: ${describeJournal(currentJournal)}. You can undo your last ${MAX_UNDO_FILE_COUNT} restores in Settings.`;
}

/** Returns a function that restores a file of the user's choice, and resolves with whether it did. */
export function useRestore(): () => Promise<boolean> {
  const context = useBackupContext();
  const pickBackup = useBackupPicker();

  return async () => {
    const backup = await pickBackup(describeReplacement(selectJournal(context.store.getState())));
    if (!backup) return false;
    await restoreBackup(context, backup);
    showToast({ message: "Backup restored" });
    return true;
  };
}
