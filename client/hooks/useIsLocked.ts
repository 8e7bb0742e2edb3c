import { use } from "react";

import { IsLockedContext } from "@/context/LockContext";

/** Returns true while the calling component is behind the lock screen. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
