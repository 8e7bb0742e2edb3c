import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import type { Snapshot } from "@/domain/backup/backupParser";
import { describeJournal } from "@/domain/backup/backupText";
import { useAuthenticate } from "@/hooks/useAuthenticate";
import type { BackupContext } from "@/store/backup/backupContext";
import {
  eraseJournal,
  findPendingRecovery,
  overwriteJournal,
  recoverFromBackup,
  type PendingRecovery,
} from "@/store/backup/recovery";
import { getJournalStore } from "@/store/storeRegistry";

import { useBackupContext } from "../backup/useBackupContext";
import { useBackupPicker } from "../backup/useBackupPicker";
import { useTimestampFormat } from "../backup/useTimestampFormat";
import { ERROR_MESSAGE_BY_RESULT } from "../lock/authenticationMessages";

interface RecoveryActions {
  retryLoad: () => Promise<void>;
  restoreCopy: (snapshot: Snapshot) => Promise<void>;
  restoreFile: () => Promise<void>;
  resetJournal: () => Promise<void>;
}

interface LockSetting {
  lockEnabled: boolean;
}

/** A write over the journal that the user has confirmed. */
type RecoveryWrite = (context: BackupContext, lockSetting: LockSetting) => Promise<void>;

export function useRecoveryActions(
  onRetryLoad: () => Promise<void>,
  onRecovered: () => void,
): RecoveryActions {
  const renderedContext = useBackupContext();
  const formatTimestamp = useTimestampFormat();
  const requestConfirmation = useConfirm();
  const authenticateUser = useAuthenticate();
  const pickBackup = useBackupPicker();

  /** A retried load replaces the store that this render received. */
  async function getCurrentContext(): Promise<BackupContext> {
    return { ...renderedContext, store: await getJournalStore(renderedContext.storage) };
  }

  /** Reads the journal and its copy again. Resolves with null if the app opens as a result. */
  async function reloadRecovery(): Promise<PendingRecovery | null> {
    await onRetryLoad();
    const recovery = await findPendingRecovery(await getCurrentContext());
    if (!recovery) showToast({ message: "Your journal opened, just as you left it" });
    return recovery;
  }

  /** Resolves with the lock setting for the recovered journal, or null if authentication fails. */
  async function verifyOwner(recovery: PendingRecovery): Promise<LockSetting | null> {
    if (!recovery.requiresAuthentication) return { lockEnabled: false };
    const result = await authenticateUser("Confirm it’s you");
    const message = ERROR_MESSAGE_BY_RESULT[result];
    if (message) showToast({ tone: "error", message });
    if (result === "unavailable") return { lockEnabled: false };
    return result === "success" ? { lockEnabled: true } : null;
  }

  /** A read failure can be transient, so the load is retried before the dialogs and after them. */
  async function runRecovery(
    confirmWrite: (hasCopy: boolean) => Promise<RecoveryWrite | null>,
    successMessage: string,
  ): Promise<void> {
    const recovery = await reloadRecovery();
    const lockSetting = recovery && (await verifyOwner(recovery));
    if (!lockSetting) return;
    const writeJournal = await confirmWrite(
      recovery.recoveryCopy !== null || recovery.isCopyUnreadable,
    );
    if (!writeJournal || !(await reloadRecovery())) return;

    await writeJournal(await getCurrentContext(), lockSetting);
    showToast({ message: successMessage });
    onRecovered();
  }

  async function confirmCopy({ createdAt, journal }: Snapshot): Promise<RecoveryWrite | null> {
    const isConfirmed = await requestConfirmation({
      title: "Use the spare copy?",
      message: `It’s from ${formatTimestamp(createdAt)} and holds ${describeJournal(journal)}. Anything you added after it was made won’t be there.`,
      confirmLabel: "Restore",
    });
    return isConfirmed
      ? (context, lockSetting) => overwriteJournal(context, journal, lockSetting)
      : null;
  }

  async function confirmFile(hasCopy: boolean): Promise<RecoveryWrite | null> {
    const backup = await pickBackup(
      `It replaces the journal that didn’t open.${hasCopy ? " The spare copy is kept under Undo restore in Settings." : ""}`,
    );
    return backup && ((context, lockSetting) => recoverFromBackup(context, backup, lockSetting));
  }

  async function confirmErase(hasCopy: boolean): Promise<RecoveryWrite | null> {
    const isConfirmed = await requestConfirmation({
      title: "Erase it and start again?",
      message: `This erases every list, entry, goal and photo in Tuckjar${hasCopy ? ", and the spare copy too" : ""}. It can’t be undone. Backup files you saved aren’t touched.`,
      confirmLabel: "Erase everything",
      isDestructive: true,
    });
    return isConfirmed ? eraseJournal : null;
  }

  return {
    async retryLoad() {
      if (await reloadRecovery()) showToast({ tone: "info", message: "It still didn’t open." });
    },
    restoreCopy: (snapshot) => runRecovery(() => confirmCopy(snapshot), "Your journal is back"),
    restoreFile: () => runRecovery(confirmFile, "Backup restored"),
    resetJournal: () => runRecovery(confirmErase, "Journal erased"),
  };
}
