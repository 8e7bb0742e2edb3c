import { useAppSelector } from "./useAppStore";

export interface PlusState {
  isActive: boolean;
  /** True for a former subscriber. */
  hasEnded: boolean;
  /** The end of the latest paid period, for display only. The store alone decides `isActive`. */
  expiresAt: string | null;
}

/** Returns the last status that the store reported. */
export function usePlus(): PlusState {
  const isActive = useAppSelector((state) => state.settings.plusActive);
  const hasHadPlus = useAppSelector((state) => state.settings.hasHadPlus);
  const expiresAt = useAppSelector((state) => state.settings.plusExpiresAt);
  return { isActive, hasEnded: hasHadPlus && !isActive, expiresAt };
}
