import { createContext } from "react";

import type { LockSession } from "./LockSession";

export const LockSessionContext = createContext<LockSession | null>(null);

/** True for the content behind the lock screen, and false for the lock screen itself. */
export const IsLockedContext = createContext(false);
