import { useEffect, useState } from "react";

import { findPendingRecovery, type PendingRecovery } from "@/store/backup/recovery";

import { useBackupContext } from "../backup/useBackupContext";

export type { PendingRecovery };

interface RecoveryCheck {
  /** Undefined until the first check has finished, and null if the app can open. */
  pendingRecovery: PendingRecovery | null | undefined;
  finishRecovery: () => void;
}

/** Checks again whenever a retried load replaces the store. */
export function usePendingRecovery(): RecoveryCheck {
  const context = useBackupContext();
  const [pendingRecovery, setPendingRecovery] = useState<RecoveryCheck["pendingRecovery"]>(() =>
    context.store.getLoadStatus() === "loaded" ? null : undefined,
  );

  useEffect(() => {
    let isCurrent = true;
    void findPendingRecovery(context).then((recovery) => {
      // A recovery can commit while the check is reading the copy.
      if (isCurrent)
        setPendingRecovery(context.store.getLoadStatus() === "loaded" ? null : recovery);
    });
    return () => {
      isCurrent = false;
    };
  }, [context]);

  return { pendingRecovery, finishRecovery: () => setPendingRecovery(null) };
}
