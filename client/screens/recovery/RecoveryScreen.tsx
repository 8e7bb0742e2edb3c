import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { HeroScreen } from "@/components/HeroScreen";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import type { PendingRecovery } from "./usePendingRecovery";
import { useRecoveryActions } from "./useRecoveryActions";
import { TaskRow } from "../backup/TaskRow";
import { useExclusiveTask } from "../backup/useExclusiveTask";
import { useTimestampFormat } from "../backup/useTimestampFormat";

interface RecoveryScreenProps {
  recovery: PendingRecovery;
  onRetryLoad: () => Promise<void>;
  onRecovered: () => void;
}

const TEXT_BY_LOAD_STATUS = {
  unreadable: {
    accent: "didn’t open",
    message: "Nothing has been changed or erased.",
  },
  newerVersion: {
    accent: "needs a newer Tuckjar",
    message: "Nothing has been changed or erased. Update the app and it will open again.",
  },
  empty: {
    accent: "went missing",
    message: "Phones sometimes lose an app’s storage.",
  },
};

export function RecoveryScreen({
  recovery: { loadStatus, recoveryCopy, isCopyUnreadable },
  onRetryLoad,
  onRecovered,
}: RecoveryScreenProps): ReactElement {
  const formatTimestamp = useTimestampFormat();
  const isShortWindow = useIsShortWindow();
  const { activeTaskName, runTask } = useExclusiveTask<"retry" | "copy" | "file" | "erase">();
  const { retryLoad, restoreCopy, restoreFile, resetJournal } = useRecoveryActions(
    onRetryLoad,
    onRecovered,
  );
  const { accent, message } = TEXT_BY_LOAD_STATUS[loadStatus];

  const retryAction = {
    label: "Try again",
    isBusy: activeTaskName === "retry",
    onPress: () => runTask("retry", retryLoad),
  };
  const copyAction = recoveryCopy && {
    label: "Use the spare copy",
    isBusy: activeTaskName === "copy",
    onPress: () => runTask("copy", () => restoreCopy(recoveryCopy)),
  };
  // A journal that failed to load can be newer than the copy, so a retry comes first.
  const primaryAction = loadStatus === "empty" && copyAction ? copyAction : retryAction;

  return (
    <HeroScreen
      mascot={loadStatus === "empty" ? { fillRatio: 0 } : { isAsleep: true }}
      bannerRatio={isShortWindow ? 0.16 : 0.3}
      footer={<Button {...primaryAction} />}
    >
      <Headline align="center">
        Your journal <Accent>{accent}</Accent>.
      </Headline>
      <AppText color="textSecondary" align="center">
        {message}
        {recoveryCopy &&
          ` Tuckjar kept a spare copy on ${formatTimestamp(recoveryCopy.createdAt)}.`}
        {isCopyUnreadable && " Tuckjar kept a spare copy, but can’t read it right now."}
      </AppText>
      <RowGroup>
        {copyAction && copyAction !== primaryAction && (
          <TaskRow icon="copy" description="Kept on this phone" {...copyAction} />
        )}
        <TaskRow
          icon="download"
          label="Restore a backup"
          description="From a file you saved"
          isBusy={activeTaskName === "file"}
          onPress={() => runTask("file", restoreFile)}
        />
        <TaskRow
          icon="trash-2"
          label="Start again"
          description="With an empty journal"
          isDestructive
          isBusy={activeTaskName === "erase"}
          onPress={() => runTask("erase", resetJournal)}
        />
      </RowGroup>
    </HeroScreen>
  );
}
