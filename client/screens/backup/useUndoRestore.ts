import { useCallback, useEffect, useState } from "react";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useToday } from "@/context/TodayContext";
import { describeJournal, formatCreationDate } from "@/domain/backup/backupText";
import { undoRestore } from "@/store/backup/restore";
import { readSnapshot, UNDO_FILE_NAME } from "@/store/backup/snapshots";

import { useBackupContext } from "./useBackupContext";

interface UndoRestore {
  canUndo: boolean;
  refreshCanUndo: () => Promise<void>;
  confirmUndo: () => Promise<void>;
}

export function useUndoRestore(): UndoRestore {
  const context = useBackupContext();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const [canUndo, setCanUndo] = useState(false);

  const refreshCanUndo = useCallback(
    () =>
      context.fileStore
        .getModificationTime(UNDO_FILE_NAME)
        .then((time) => setCanUndo(time !== null)),
    [context],
  );
  useEffect(() => void refreshCanUndo(), [refreshCanUndo]);

  async function confirmUndo(): Promise<void> {
    const snapshot = await readSnapshot(context, UNDO_FILE_NAME).catch(() => null);
    if (!snapshot) {
      showToast({ tone: "error", message: "The journal from before the restore didn’t open." });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: "Undo the restore?",
      message: `You’ll get back your journal from ${formatCreationDate(snapshot, today)}: ${describeJournal(snapshot.journal)}.\n\nAnything you added since then will be gone, so back up first if you want to keep it.`,
      confirmLabel: "Undo",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoRestore(context, snapshot);
    setCanUndo(false);
    showToast({ message: "Restore undone" });
  }

  return { canUndo, refreshCanUndo, confirmUndo };
}
