import { useCallback, useEffect, useState } from "react";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useOptionPicker } from "@/components/useOptionPicker";
import type { Snapshot } from "@/domain/backup/backupParser";
import { describeJournal } from "@/domain/backup/backupText";
import { replaceJournal } from "@/store/backup/restore";
import { listUndoFiles } from "@/store/backup/snapshots";
import { readUndoSnapshots } from "@/store/backup/undoFiles";

import { useBackupContext } from "./useBackupContext";
import { useTimestampFormat } from "./useTimestampFormat";

interface UndoRestore {
  canUndo: boolean;
  refreshCanUndo: () => Promise<void>;
  confirmUndo: () => Promise<void>;
}

export function useUndoRestore(): UndoRestore {
  const context = useBackupContext();
  const formatTimestamp = useTimestampFormat();
  const requestConfirmation = useConfirm();
  const pickOption = useOptionPicker();
  const [canUndo, setCanUndo] = useState(false);

  const refreshCanUndo = useCallback(
    () => listUndoFiles(context).then((fileNames) => setCanUndo(fileNames.length > 0)),
    [context],
  );
  useEffect(() => void refreshCanUndo(), [refreshCanUndo]);

  async function pickSnapshot(snapshots: Snapshot[]): Promise<Snapshot | null> {
    if (snapshots.length === 1) return snapshots[0];
    const pickedIndex = await pickOption({
      title: "Go back to which journal?",
      options: snapshots.map(({ createdAt, journal }, index) => ({
        value: index,
        label: formatTimestamp(createdAt),
        description: describeJournal(journal),
      })),
    });
    return pickedIndex === null ? null : snapshots[pickedIndex];
  }

  async function confirmUndo(): Promise<void> {
    const snapshots = await readUndoSnapshots(context);
    if (snapshots.length === 0) {
      showToast({ tone: "error", message: "The journal from before the restore didn’t open." });
      return;
    }
    const snapshot = await pickSnapshot(snapshots);
    if (!snapshot) return;
    const isConfirmed = await requestConfirmation({
      title: "Undo the restore?",
      message: `You’ll get back your journal from ${formatTimestamp(snapshot.createdAt)}, with ${describeJournal(snapshot.journal)}.\n\nThe journal you have now is kept. To switch back to it, use Undo restore again.`,
      confirmLabel: "Undo",
    });
    if (!isConfirmed) return;
    await replaceJournal(context, snapshot.journal);
    showToast({ message: "Restore undone" });
    await refreshCanUndo();
  }

  return { canUndo, refreshCanUndo, confirmUndo };
}
