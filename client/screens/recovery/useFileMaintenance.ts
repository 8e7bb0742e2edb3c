import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { removeUnusedPhotos } from "@/store/backup/photoCleanup";
import { startRecoveryCopySync } from "@/store/backup/recoveryCopySync";

import { useBackupContext } from "../backup/useBackupContext";

/** Must not be mounted while a recovery is pending. */
export function useFileMaintenance(): void {
  const context = useBackupContext();
  const { appLifecycle } = useServices();

  useEffect(() => startRecoveryCopySync(context, appLifecycle), [context, appLifecycle]);

  useEffect(() => {
    // A failure only leaves unused files, which the next launch removes.
    removeUnusedPhotos(context).catch(() => undefined);
  }, [context]);
}
