import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsLocked } from "./useIsLocked";

/** Has the screen reader speak `message` whenever it changes, unless the app is locked. */
export function useAnnouncement(message: string | null): void {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
