import type { PropsWithChildren, ReactNode } from "react";

import { RecoveryScreen } from "./RecoveryScreen";
import { useFileMaintenance } from "./useFileMaintenance";
import { usePendingRecovery } from "./usePendingRecovery";

function MaintainedJournal({ children }: PropsWithChildren): ReactNode {
  useFileMaintenance();
  return children;
}

/** Renders `children`, and maintains the app's files, only when the journal is safe to write to. */
export function RecoveryGate({
  onRetryLoad,
  children,
}: PropsWithChildren<{ onRetryLoad: () => Promise<void> }>): ReactNode {
  const { pendingRecovery, finishRecovery } = usePendingRecovery();

  if (pendingRecovery === undefined) return null;
  if (pendingRecovery === null) return <MaintainedJournal>{children}</MaintainedJournal>;
  return (
    <RecoveryScreen
      recovery={pendingRecovery}
      onRetryLoad={onRetryLoad}
      onRecovered={finishRecovery}
    />
  );
}
