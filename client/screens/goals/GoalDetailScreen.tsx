import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { HStack, VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getMilestoneLabel } from "@/domain/format/goalText";
import type { ContributionType } from "@/domain/forms/contributionDraft";
import { getGoalProgress } from "@/domain/goals";
import type { Goal } from "@/domain/schemas/goal";
import type { RootStackScreenProps } from "@/navigation/routes";

import { ContributionList } from "./ContributionList";
import { MissingGoalScreen } from "./MissingGoalScreen";
import { ProgressCard } from "./ProgressCard";
import { useGoal, useGoalContributions } from "./useGoals";

function GoalDetail({
  goal,
  isJustReached,
}: {
  goal: Goal;
  isJustReached?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { contributions, savedMinor } = useGoalContributions(goal.id);
  const progress = getGoalProgress(goal, savedMinor, useToday());
  const editGoal = (): void => navigation.navigate("GoalEditor", { goalId: goal.id });
  const addContribution = (type: ContributionType): void =>
    navigation.navigate("ContributionEditor", { goalId: goal.id, type });

  return (
    <Screen
      title="Goal"
      isScrollable={false}
      headerActions={<IconButton icon="edit-2" accessibilityLabel="Edit goal" onPress={editGoal} />}
      footer={
        <HStack wrap gap="sm">
          {savedMinor > 0 && (
            <Button
              label="Take out"
              variant="secondary"
              fill
              onPress={() => addContribution("withdrawal")}
            />
          )}
          <Button label="Add money" fill onPress={() => addContribution("deposit")} />
        </HStack>
      }
    >
      <ContributionList
        contributions={contributions}
        currency={goal.currency}
        header={
          <VStack gap="lg">
            <Headline>
              {goal.name}: <Accent>{getMilestoneLabel(progress)}</Accent>.
            </Headline>
            <ProgressCard
              goal={goal}
              progress={progress}
              isJustReached={isJustReached}
              onEdit={editGoal}
            />
            <Notice tone="info" message="Money in a goal never changes your lists." />
            <SectionLabel>In and out</SectionLabel>
          </VStack>
        }
      />
    </Screen>
  );
}

export function GoalDetailScreen({
  route: { params },
}: RootStackScreenProps<"GoalDetail">): ReactElement {
  const goal = useGoal(params.goalId);
  return goal ? (
    <GoalDetail goal={goal} isJustReached={params.isJustReached} />
  ) : (
    <MissingGoalScreen />
  );
}
