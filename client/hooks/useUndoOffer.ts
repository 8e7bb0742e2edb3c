import type { UnknownAction } from "@reduxjs/toolkit";

import { showToast } from "@/components/Toast";

import { useCommit } from "./useSave";

/** Returns a function that shows `message` with an Undo button. A failed undo is offered again. */
export function useUndoOffer(): (message: string, undoActions: readonly UnknownAction[]) => void {
  const commitChanges = useCommit();

  return (message, undoActions) => {
    const action = { label: "Undo", onPress: commitUndo };
    async function commitUndo(): Promise<void> {
      if (await commitChanges(undoActions)) return;
      showToast({
        tone: "error",
        message: "That didn’t save. Check your phone’s free space.",
        action,
      });
    }
    showToast({ message, action });
  };
}
