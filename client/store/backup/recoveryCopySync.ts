import type { AppLifecycle } from "@/services/appLifecycle";

import type { JournalStore } from "../journalStore";
import type { RootState } from "../rootReducer";
import type { BackupContext } from "./backupContext";
import { updateLockMarker } from "./lockMarker";
import { RECOVERY_FILE_NAME, writeSnapshot } from "./snapshots";

/** Returns a function that calls `writeFile` if the selected value changed or the last call failed. */
function createFileRefresher(
  store: JournalStore,
  selectValue: (state: RootState) => unknown,
  writeFile: () => Promise<void>,
): () => void {
  let writtenValue: unknown = null;
  return () => {
    const value = selectValue(store.getCommittedState());
    if (store.getLoadStatus() !== "loaded" || value === writtenValue) return;
    writtenValue = value;
    writeFile().catch(() => {
      writtenValue = null;
    });
  };
}

/** Keeps the recovery copy and the lock marker current. Returns the function that stops it. */
export function startRecoveryCopySync(
  context: BackupContext,
  appLifecycle: AppLifecycle,
): () => void {
  const { store, fileStore } = context;
  const refreshCopy = createFileRefresher(
    store,
    (state) => state,
    () => writeSnapshot(context, RECOVERY_FILE_NAME),
  );
  const refreshLockMarker = createFileRefresher(
    store,
    (state) => state.settings.lockEnabled,
    () => updateLockMarker(context),
  );

  refreshLockMarker();
  fileStore.listDocuments().then(
    (fileNames) => {
      if (!fileNames.includes(RECOVERY_FILE_NAME)) refreshCopy();
    },
    // Leaving the app writes the copy in any case.
    () => undefined,
  );

  const unsubscribeFromLifecycle = appLifecycle.subscribe((lifecycleState) => {
    refreshLockMarker();
    if (lifecycleState === "background") refreshCopy();
  });
  const unsubscribeFromStore = store.subscribeToCommits(() => {
    refreshLockMarker();
    if (appLifecycle.getState() !== "active") refreshCopy();
  });
  return () => {
    unsubscribeFromLifecycle();
    unsubscribeFromStore();
  };
}
