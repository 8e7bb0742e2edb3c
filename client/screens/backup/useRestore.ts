import { showToast } from "@/components/Toast";
import { restoreBackup } from "@/store/backup/restore";
import { selectJournal } from "@/store/selectors";

import { useBackupContext } from "./useBackupContext";
import { useBackupPicker } from "./useBackupPicker";

/** Returns a function that restores a file of the user's choice, and resolves with whether it did. */
export function useRestore(): () => Promise<boolean> {
  const context = useBackupContext();
  const pickBackup = useBackupPicker();

  return async () => {
    const backup = await pickBackup(selectJournal(context.store.getState()));
    if (!backup) return false;
    await restoreBackup(context, backup);
    showToast({ message: "Backup restored" });
    return true;
  };
}
