import type { ReactElement } from "react";

import { Button } from "@/components/Button";

import { useExclusiveTask } from "./useExclusiveTask";
import { useRestore } from "./useRestore";

export function RestoreButton({ onRestored }: { onRestored: () => void }): ReactElement {
  const { activeTaskName, runTask } = useExclusiveTask<"restore">();
  const restoreFile = useRestore();

  async function handleRestore(): Promise<void> {
    if (await restoreFile()) onRestored();
  }

  return (
    <Button
      label="Restore a backup"
      variant="text"
      isBusy={activeTaskName === "restore"}
      onPress={() => runTask("restore", handleRestore)}
    />
  );
}
