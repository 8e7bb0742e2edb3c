import type { UnknownAction } from "@reduxjs/toolkit";
import { useCallback, useRef, useState } from "react";

import { playLightHaptic } from "@/components/haptics";
import { showToast } from "@/components/Toast";
import { commitActions } from "@/store/journalStore";

import { useAppDispatch } from "./useAppStore";

/** Resolves with true once the actions are on disk. */
type CommitChanges = (actions: readonly UnknownAction[]) => Promise<boolean>;

/** Returns a function that commits actions as one transaction, and shows a toast if that fails. */
export function useCommit(): CommitChanges {
  const dispatch = useAppDispatch();

  return useCallback(
    async (actions) => {
      try {
        await dispatch(commitActions(actions));
        return true;
      } catch {
        showToast({
          tone: "error",
          message: "That didn’t save. Check that your phone has free space, then try again.",
        });
        return false;
      }
    },
    [dispatch],
  );
}

/** `useCommit` for a form's button. A call made while another is in flight resolves with false. */
export function useSave(): { saveChanges: CommitChanges; isSaving: boolean } {
  const commitChanges = useCommit();
  const isInFlight = useRef(false);
  const [isSaving, setIsSaving] = useState(false);

  async function saveChanges(actions: readonly UnknownAction[]): Promise<boolean> {
    if (isInFlight.current) return false;
    isInFlight.current = true;
    setIsSaving(true);
    const isSaved = await commitChanges(actions);
    isInFlight.current = false;
    setIsSaving(false);
    if (isSaved) playLightHaptic();
    return isSaved;
  }

  return { saveChanges, isSaving };
}
