import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import type { ReadingStatus } from "@/content/steps";

const COLOR_BY_STATE = {
  unread: "textSecondary",
  started: "accent",
  completed: "success",
} as const;

/** The reading time, the current page or the check mark on a guide's or a lesson's card. */
export function ReadingMark({ status }: { status: ReadingStatus }): ReactElement {
  return (
    <HStack gap="xs">
      {status.state === "completed" && <Icon name="check-circle" size={14} color="success" />}
      <AppText variant="label" color={COLOR_BY_STATE[status.state]}>
        {status.label}
      </AppText>
    </HStack>
  );
}
