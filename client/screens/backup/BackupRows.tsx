import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { useToday } from "@/context/TodayContext";
import { formatLastBackup } from "@/domain/backup/backupText";
import { useSettings } from "@/hooks/useSettings";

import { TaskRow } from "./TaskRow";
import { useBackupExport } from "./useBackupExport";
import { useCsvExport } from "./useCsvExport";
import { useExclusiveTask } from "./useExclusiveTask";
import { useRestore } from "./useRestore";
import { useUndoRestore } from "./useUndoRestore";

export function BackupRows(): ReactElement {
  const today = useToday();
  const { lastBackupDate } = useSettings();
  const { activeTaskName, runTask } = useExclusiveTask<"backup" | "restore" | "undo" | "csv">();
  const exportBackup = useBackupExport();
  const exportCsv = useCsvExport();
  const restoreFile = useRestore();
  const { canUndo, refreshCanUndo, confirmUndo } = useUndoRestore();

  return (
    <RowGroup>
      <TaskRow
        icon="upload"
        label="Back up"
        value={formatLastBackup(lastBackupDate, today)}
        isBusy={activeTaskName === "backup"}
        onPress={() => runTask("backup", exportBackup)}
      />
      <TaskRow
        icon="download"
        label="Restore a backup"
        isBusy={activeTaskName === "restore"}
        onPress={() => runTask("restore", () => restoreFile().then(refreshCanUndo))}
      />
      {canUndo && (
        <TaskRow
          icon="rotate-ccw"
          label="Undo restore"
          isBusy={activeTaskName === "undo"}
          onPress={() => runTask("undo", confirmUndo)}
        />
      )}
      <TaskRow
        icon="file-text"
        label="Export a list as CSV"
        isBusy={activeTaskName === "csv"}
        onPress={() => runTask("csv", exportCsv)}
      />
    </RowGroup>
  );
}
