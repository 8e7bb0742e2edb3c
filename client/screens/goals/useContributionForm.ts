import { StackActions } from "@react-navigation/native";
import { useMemo } from "react";

import { useAlert, useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import {
  createContributionDraft,
  getDeletionError,
  resolveContributionDraft,
  type ContributionDraft,
  type ContributionErrors,
  type ContributionType,
} from "@/domain/forms/contributionDraft";
import { hasErrors } from "@/domain/forms/fieldValidation";
import { getGoalProgress, getSavedAmount, type GoalProgress } from "@/domain/goals";
import type { Goal, GoalContribution } from "@/domain/schemas/goal";
import { useDraft, type UpdateDraft } from "@/hooks/useDraft";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSave } from "@/hooks/useSave";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { contributionDeleted, contributionSaved } from "@/store/slices/contributions";

import { useGoalContributions } from "./useGoals";

export interface ContributionForm {
  goal: Goal;
  draft: ContributionDraft;
  updateDraft: UpdateDraft<ContributionDraft>;
  errors: ContributionErrors;
  /** The goal's progress if the draft were saved. */
  resultingProgress: GoalProgress;
  isSubmitted: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
  confirmDelete: () => Promise<void>;
}

export function useContributionForm(
  goal: Goal,
  savedContribution: GoalContribution | undefined,
  initialType?: ContributionType,
): ContributionForm {
  const today = useToday();
  const locale = useLocale();
  const { contributions, savedMinor } = useGoalContributions(goal.id);
  const identity = useRecordIdentity();
  const { saveChanges, isSaving } = useSave();
  const requestConfirmation = useConfirm();
  const showAlert = useAlert();
  const finishEditing = useFinishEditing();

  const { id } = savedContribution ?? identity;
  const baseContribution = savedContribution ?? {
    id,
    goalId: goal.id,
    amountMinor: 0,
    date: today,
    note: "",
  };
  const { draft, updateDraft, isDirty, isSubmitted, handleSubmit } = useDraft(() =>
    createContributionDraft(baseContribution, goal.currency, initialType),
  );
  useDiscardGuard(isDirty);

  const otherSavedMinor = useMemo(() => {
    const otherContributions = contributions.filter((contribution) => contribution.id !== id);
    return getSavedAmount(goal.id, otherContributions);
  }, [goal.id, contributions, id]);
  const context = { goal, baseContribution, otherSavedMinor, today, locale };
  const { contribution, errors } = resolveContributionDraft(draft, context);
  const resultingProgress = getGoalProgress(
    goal,
    otherSavedMinor + contribution.amountMinor,
    today,
  );

  const submitForm = handleSubmit(async () => {
    if (hasErrors(errors) || !(await saveChanges([contributionSaved(contribution)]))) return;
    if (resultingProgress.status === "reached" && savedMinor < goal.targetMinor) {
      showToast({ message: "You reached your goal" });
      finishEditing(StackActions.popTo("GoalDetail", { goalId: goal.id, isJustReached: true }));
    } else {
      showToast({ message: "Goal updated" });
      finishEditing();
    }
  });

  async function confirmDelete(): Promise<void> {
    const deletionError = getDeletionError(context);
    if (deletionError) {
      await showAlert({
        title: "That would go below zero",
        message: deletionError,
      });
      return;
    }

    const isConfirmed = await requestConfirmation({
      title: "Delete this amount?",
      message: "Your goal will add up as if it never happened.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await saveChanges([contributionDeleted(id)]))) return;
    showToast({ message: "Amount deleted" });
    finishEditing();
  }

  return {
    goal,
    draft,
    updateDraft,
    errors,
    resultingProgress,
    isSubmitted,
    isSaving,
    submitForm,
    confirmDelete,
  };
}
