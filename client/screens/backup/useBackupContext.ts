import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppStore } from "@/hooks/useAppStore";
import type { BackupContext } from "@/store/backup/backupContext";

export function useBackupContext(): BackupContext {
  const store = useAppStore();
  const { clock, fileStore, photoStore } = useServices();
  return useMemo(
    () => ({ store, clock, fileStore, photoStore }),
    [store, clock, fileStore, photoStore],
  );
}
