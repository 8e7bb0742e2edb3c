import { StackActions } from "@react-navigation/native";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { describeGoalProgress } from "@/domain/format/goalText";
import { hasErrors } from "@/domain/forms/fieldValidation";
import {
  createBlankGoal,
  createGoalDraft,
  resolveGoalDraft,
  type GoalDraft,
  type GoalErrors,
} from "@/domain/forms/goalDraft";
import { getGoalProgress } from "@/domain/goals";
import type { Goal } from "@/domain/schemas/goal";
import { useDefaultCurrency } from "@/hooks/useDefaultCurrency";
import { useDraft, type UpdateDraft } from "@/hooks/useDraft";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSave } from "@/hooks/useSave";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { goalDeleted } from "@/store/actions";
import { goalSaved } from "@/store/slices/goals";

import { useGoalContributions } from "./useGoals";

export interface GoalForm {
  draft: GoalDraft;
  updateDraft: UpdateDraft<GoalDraft>;
  errors: GoalErrors;
  /** What meeting the deadline takes. Null without a valid target and deadline. */
  deadlinePreview: string | null;
  isCurrencyFixed: boolean;
  isSubmitted: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
  confirmDelete: () => Promise<void>;
}

export function useGoalForm(savedGoal: Goal | undefined): GoalForm {
  const today = useToday();
  const locale = useLocale();
  const defaultCurrency = useDefaultCurrency();
  const identity = useRecordIdentity();
  const { saveChanges, isSaving } = useSave();
  const requestConfirmation = useConfirm();
  const finishEditing = useFinishEditing();

  const baseGoal = savedGoal ?? createBlankGoal({ ...identity, currency: defaultCurrency });
  const { contributions, savedMinor } = useGoalContributions(baseGoal.id);
  const { draft, updateDraft, isDirty, isSubmitted, handleSubmit } = useDraft(() =>
    createGoalDraft(baseGoal, locale),
  );
  useDiscardGuard(isDirty);

  const { goal, errors } = resolveGoalDraft(draft, baseGoal, today, locale);
  const hasPreview = goal.deadline !== null && !errors.target && !errors.deadline;

  const submitForm = handleSubmit(async () => {
    if (hasErrors(errors) || !(await saveChanges([goalSaved(goal)]))) return;
    showToast({ message: "Goal saved" });
    finishEditing();
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${baseGoal.name}”?`,
      message: "Its history goes with it, and your lists stay the same. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await saveChanges([goalDeleted(baseGoal.id)]))) return;
    showToast({ message: "Goal deleted" });
    finishEditing(StackActions.popToTop());
  }

  return {
    draft,
    updateDraft,
    errors,
    deadlinePreview: hasPreview
      ? describeGoalProgress(goal, getGoalProgress(goal, savedMinor, today), today, locale)
      : null,
    isCurrencyFixed: contributions.length > 0,
    isSubmitted,
    isSaving,
    submitForm,
    confirmDelete,
  };
}
