import { useEffect, useRef } from "react";

import { useExternalActivity } from "./useExternalActivity";
import { useIsLocked } from "./useIsLocked";

/**
 * Returns a function that opens the share sheet and resolves with whether it opened. Writing a file
 * takes seconds, and the sheet must not open over the lock or after the calling screen has closed.
 */
export function useShareFile(): (file: { share(): Promise<void> }) => Promise<boolean> {
  const runExternalActivity = useExternalActivity();
  const isLocked = useIsLocked();
  const canShare = useRef(false);

  useEffect(() => {
    canShare.current = !isLocked;
    return () => {
      canShare.current = false;
    };
  }, [isLocked]);

  return async (file) => {
    if (!canShare.current) return false;
    await runExternalActivity(() => file.share());
    return true;
  };
}
