import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BalanceText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Celebration } from "@/components/Celebration";
import { Chip, ChipGroup } from "@/components/Chip";
import { Cover } from "@/components/Cover";
import { VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { GoalStatus } from "./GoalStatus";
import { MilestoneTrack } from "./MilestoneTrack";
import type { GoalWithProgress } from "./useGoals";

interface ProgressCardProps extends GoalWithProgress {
  isJustReached?: boolean;
  onEdit: () => void;
}

export function ProgressCard({
  goal,
  progress,
  isJustReached,
  onEdit,
}: ProgressCardProps): ReactElement {
  const { formatAmount } = useMoneyFormat(goal.currency);

  return (
    <Card isPadded={false}>
      <Cover source={goal} height={132} shape="banner" />
      <VStack gap="sm" style={styles.figures}>
        <VStack accessible>
          <BalanceText amountMinor={progress.savedMinor} currency={goal.currency} variant="hero" />
          <AppText color="textSecondary">
            {progress.percent}% of {formatAmount(goal.targetMinor)}
          </AppText>
        </VStack>
        <MilestoneTrack progress={progress} />
        <GoalStatus goal={goal} progress={progress} />
        {progress.status === "overdue" && (
          <ChipGroup>
            <Chip icon="calendar" label="Pick a new date" onPress={onEdit} />
          </ChipGroup>
        )}
      </VStack>
      {isJustReached && progress.status === "reached" && <Celebration />}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { padding: SPACING.lg } });
