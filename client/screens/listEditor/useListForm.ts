import { useNavigation } from "@react-navigation/native";

import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { hasErrors } from "@/domain/forms/fieldValidation";
import {
  createList,
  createListDraft,
  createNewListDraft,
  resolveListDraft,
  type ListDraft,
  type ResolvedListDraft,
} from "@/domain/forms/listDraft";
import { applySettingsEdit, movesPeriodBoundaries } from "@/domain/listChanges";
import type { MoneyList } from "@/domain/schemas/list";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDraft, type UpdateDraft } from "@/hooks/useDraft";
import { useListEntries } from "@/hooks/useListEntries";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSettings } from "@/hooks/useSettings";
import { COVER_NAMES } from "@/illustrations/covers";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";

import { useTimingPrompt } from "./useTimingPrompt";
import { useSaveList } from "../shared/useSaveList";

export interface ListForm extends ResolvedListDraft {
  /** Undefined for a new list. */
  savedList: MoneyList | undefined;
  draft: ListDraft;
  updateDraft: UpdateDraft<ListDraft>;
  isCurrencyFixed: boolean;
  canPin: boolean;
  isSubmitted: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

export function useListForm(savedList: MoneyList | undefined): ListForm {
  const navigation = useNavigation();
  const today = useToday();
  const locale = useLocale();
  const identity = useRecordIdentity();
  const listId = savedList?.id ?? identity.id;
  const lists = useAppSelector((state) => state.lists);
  const hasBills = useAppSelector((state) => state.bills.some((bill) => bill.listId === listId));
  const entries = useListEntries(listId);
  const { pinnedListId } = useSettings();
  const { saveList, isSaving } = useSaveList();
  const askTiming = useTimingPrompt();
  const finishEditing = useFinishEditing();

  const { draft, updateDraft, isDirty, isSubmitted, handleSubmit } = useDraft(() =>
    savedList
      ? createListDraft(savedList, pinnedListId === listId, today, locale)
      : createNewListDraft(lists, COVER_NAMES[lists.length % COVER_NAMES.length], today, locale),
  );
  useDiscardGuard(isDirty);

  const resolvedDraft = resolveListDraft(draft, entries.at(0)?.date ?? null, today, locale);
  const { details, edit, errors } = resolvedDraft;

  const submitForm = handleSubmit(async () => {
    if (hasErrors(errors)) return;
    const timing = savedList ? await askTiming({ ...savedList, ...details }, edit) : "now";
    if (timing === null) return;

    const editedList = savedList
      ? { ...applySettingsEdit(savedList, edit, timing, today), ...details }
      : createList(identity, resolvedDraft);

    if (savedList && movesPeriodBoundaries(savedList, edit, today)) {
      navigation.navigate("ResetPreview", { editedList, listEditor: { isPinned: draft.isPinned } });
    } else if (await saveList(editedList, draft.isPinned)) {
      finishEditing();
    }
  });

  return {
    ...resolvedDraft,
    savedList,
    draft,
    updateDraft,
    // Entries, bills and superseded allowances are all stored in the currency's minor units.
    isCurrencyFixed: entries.length > 0 || hasBills || Boolean(savedList?.settingsHistory.length),
    canPin: lists.some((list) => list.id !== listId && !list.archived),
    isSubmitted,
    isSaving,
    submitForm,
  };
}
