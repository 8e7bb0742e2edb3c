import { useCallback } from "react";

import type { Settings } from "@/domain/schemas/settings";
import { settingsChanged } from "@/store/slices/settings";

import { useAppSelector } from "./useAppStore";
import { useCommit } from "./useSave";

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

/** Returns a function that commits `changes` and resolves with whether that succeeded. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const commitChanges = useCommit();
  return useCallback((changes) => commitChanges([settingsChanged(changes)]), [commitChanges]);
}
