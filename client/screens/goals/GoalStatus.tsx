import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { describeGoalProgress } from "@/domain/format/goalText";

import type { GoalWithProgress } from "./useGoals";

const APPEARANCE_BY_STATUS = {
  active: { icon: null, color: "textSecondary", variant: "caption" },
  reached: { icon: "check-circle", color: "success", variant: "captionStrong" },
  overdue: { icon: "clock", color: "warning", variant: "captionStrong" },
} as const;

export function GoalStatus({ goal, progress }: GoalWithProgress): ReactElement {
  const today = useToday();
  const locale = useLocale();
  const { icon, color, variant } = APPEARANCE_BY_STATUS[progress.status];

  return (
    <HStack gap="sm">
      {icon && <Icon name={icon} size={16} color={color} />}
      <VStack fill>
        <AppText variant={variant} color={color}>
          {describeGoalProgress(goal, progress, today, locale)}
        </AppText>
      </VStack>
    </HStack>
  );
}
