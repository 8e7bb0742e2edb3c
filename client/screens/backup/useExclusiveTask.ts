import { useRef, useState } from "react";

import { showToast } from "@/components/Toast";

interface ExclusiveTask<Name> {
  activeTaskName: Name | null;
  /** Does nothing while another task is running. A rejection is shown as a toast. */
  runTask: (name: Name, task: () => Promise<unknown>) => Promise<void>;
}

/** Runs file operations one at a time. */
export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const isRunning = useRef(false);
  const [activeTaskName, setActiveTaskName] = useState<Name | null>(null);

  async function runTask(name: Name, task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveTaskName(name);
    try {
      await task();
    } catch {
      showToast({
        tone: "error",
        message: "That didn’t work. Check that your phone has free space, then try again.",
      });
    }
    isRunning.current = false;
    setActiveTaskName(null);
  }

  return { activeTaskName, runTask };
}
