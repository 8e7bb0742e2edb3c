import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useToday } from "@/context/TodayContext";
import type { Snapshot } from "@/domain/backup/backupParser";
import { describeJournal, formatCreationDate } from "@/domain/backup/backupText";
import { useAuthenticate } from "@/hooks/useAuthenticate";
import { eraseJournal, recoverFromBackup, recoverFromCopy } from "@/store/backup/recovery";

import { useBackupContext } from "../backup/useBackupContext";
import { useBackupPicker } from "../backup/useBackupPicker";
import { ERROR_MESSAGE_BY_RESULT } from "../lock/authenticationMessages";

interface RecoveryActions {
  restoreCopy: (snapshot: Snapshot) => Promise<void>;
  restoreFile: () => Promise<void>;
  confirmErase: () => Promise<void>;
}

export function useRecoveryActions(
  recoveryCopy: Snapshot | null,
  onRecovered: () => void,
): RecoveryActions {
  const context = useBackupContext();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const authenticateUser = useAuthenticate();
  const pickBackup = useBackupPicker();

  /** The lock setting is lost with the journal, so only the copy can show that the lock was off. */
  async function verifyOwner(): Promise<boolean> {
    if (recoveryCopy?.lockEnabled === false) return true;
    const result = await authenticateUser("Confirm it’s you");
    const message = ERROR_MESSAGE_BY_RESULT[result];
    if (message) showToast({ tone: "error", message });
    return result === "success" || result === "unavailable";
  }

  async function restoreCopy(snapshot: Snapshot): Promise<void> {
    if (!(await verifyOwner())) return;
    const isConfirmed = await requestConfirmation({
      title: "Use the spare copy?",
      message: `It’s from ${formatCreationDate(snapshot, today)} and holds ${describeJournal(snapshot.journal)}. Anything you added after it was made won’t be there.`,
      confirmLabel: "Restore",
    });
    if (!isConfirmed) return;
    await recoverFromCopy(context, snapshot);
    showToast({ message: "Your journal is back" });
    onRecovered();
  }

  async function restoreFile(): Promise<void> {
    if (!(await verifyOwner())) return;
    const backup = await pickBackup(recoveryCopy?.journal);
    if (!backup) return;
    await recoverFromBackup(context, backup, recoveryCopy);
    showToast({ message: "Backup restored" });
    onRecovered();
  }

  async function confirmErase(): Promise<void> {
    if (!(await verifyOwner())) return;
    const isConfirmed = await requestConfirmation({
      title: "Erase it and start again?",
      message: `This erases every list, entry, goal and photo in Tuckjar${recoveryCopy ? ", and the spare copy too" : ""}. It can’t be undone. Backup files you saved aren’t touched.`,
      confirmLabel: "Erase everything",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseJournal(context);
    showToast({ message: "Journal erased" });
    onRecovered();
  }

  return { restoreCopy, restoreFile, confirmErase };
}
