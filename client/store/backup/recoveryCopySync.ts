import type { AppLifecycle } from "@/services/appLifecycle";

import type { RootState } from "../rootReducer";
import type { BackupContext } from "./backupContext";
import { RECOVERY_FILE_NAME, writeSnapshot } from "./snapshots";

/**
 * Refreshes the recovery copy when the user leaves the app, and at once when the lock setting changes,
 * because the copy decides whether a recovery needs authentication. Returns the function that stops it.
 */
export function startRecoveryCopySync(
  context: BackupContext,
  appLifecycle: AppLifecycle,
): () => void {
  const { store } = context;
  let copiedState: RootState | null = null;
  let { lockEnabled } = store.getCommittedState().settings;

  function refreshCopy(): void {
    if (copiedState === store.getCommittedState()) return;
    copiedState = store.getCommittedState();
    writeSnapshot(context, RECOVERY_FILE_NAME).catch(() => {
      // The previous copy is intact, and the next refresh tries again.
      copiedState = null;
    });
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe((lifecycleState) => {
    if (lifecycleState === "background") refreshCopy();
  });
  const unsubscribeFromStore = store.subscribeToCommits(() => {
    if (store.getCommittedState().settings.lockEnabled === lockEnabled) return;
    lockEnabled = !lockEnabled;
    refreshCopy();
  });
  return () => {
    unsubscribeFromLifecycle();
    unsubscribeFromStore();
  };
}
