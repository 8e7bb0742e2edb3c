import { useEffect, useState } from "react";

import { showToast } from "@/components/Toast";
import { findPendingRecovery, type PendingRecovery } from "@/store/backup/recovery";

import { useBackupContext } from "../backup/useBackupContext";

export type { PendingRecovery };

interface RecoveryCheck {
  /** Undefined until the first check has finished, and null if the app can open. */
  pendingRecovery: PendingRecovery | null | undefined;
  refreshRecovery: () => void;
}

export function usePendingRecovery(): RecoveryCheck {
  const context = useBackupContext();
  const [retryCount, setRetryCount] = useState(0);
  const [pendingRecovery, setPendingRecovery] = useState<RecoveryCheck["pendingRecovery"]>(() =>
    context.store.getLoadStatus() === "loaded" ? null : undefined,
  );

  useEffect(() => {
    let isCurrent = true;
    void findPendingRecovery(context).then((recovery) => {
      if (!isCurrent) return;
      setPendingRecovery(recovery);
      if (recovery && retryCount > 0) showToast({ tone: "info", message: "It still didn’t open." });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, retryCount]);

  return { pendingRecovery, refreshRecovery: () => setRetryCount((count) => count + 1) };
}
