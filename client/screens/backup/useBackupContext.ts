import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppStore } from "@/hooks/useAppStore";
import type { BackupContext } from "@/store/backup/backupContext";

export function useBackupContext(): BackupContext {
  const store = useAppStore();
  const { storage, clock, fileStore, photoStore } = useServices();
  return useMemo(
    () => ({ store, storage, clock, fileStore, photoStore }),
    [store, storage, clock, fileStore, photoStore],
  );
}
