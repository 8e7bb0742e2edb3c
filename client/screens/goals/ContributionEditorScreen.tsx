import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Keypad } from "@/components/Keypad";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Goal } from "@/domain/schemas/goal";
import { useAmountTextUpdater } from "@/hooks/useAmountTextUpdater";
import type { RootStackParamList, RootStackScreenProps } from "@/navigation/routes";

import { ContributionFields } from "./ContributionFields";
import { MissingGoalScreen } from "./MissingGoalScreen";
import { useContributionForm } from "./useContributionForm";
import { useGoal, useGoalContributions } from "./useGoals";

const TYPE_OPTIONS = [
  { value: "deposit", label: "Add money" },
  { value: "withdrawal", label: "Take out" },
] as const;
const SUBMIT_LABELS = { deposit: "Add to goal", withdrawal: "Take out of goal" };

function ContributionEditor({
  goal,
  contributionId,
  type,
}: { goal: Goal } & RootStackParamList["ContributionEditor"]): ReactElement {
  const { contributions } = useGoalContributions(goal.id);
  // Read once, so that the form keeps its record while a deletion is committed or rolled back.
  const [savedContribution] = useState(() => contributions.find(({ id }) => id === contributionId));
  const form = useContributionForm(goal, savedContribution, type);
  const { draft, updateDraft } = form;
  const updateAmountText = useAmountTextUpdater(updateDraft);

  return (
    <Screen
      title={goal.name}
      kind="editor"
      gap="sm"
      headerActions={
        savedContribution && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Delete amount"
            onPress={form.confirmDelete}
          />
        )
      }
      footer={
        <>
          <Keypad currency={goal.currency} onChangeText={updateAmountText} />
          <Button
            label={savedContribution ? "Save changes" : SUBMIT_LABELS[draft.type]}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel="Add or take out"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(selectedType) => updateDraft({ type: selectedType })}
      />
      <ContributionFields form={form} />
    </Screen>
  );
}

export function ContributionEditorScreen({
  route: { params },
}: RootStackScreenProps<"ContributionEditor">): ReactElement {
  const goal = useGoal(params.goalId);
  return goal ? <ContributionEditor goal={goal} {...params} /> : <MissingGoalScreen />;
}
