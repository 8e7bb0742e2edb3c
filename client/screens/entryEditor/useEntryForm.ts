import { useMemo, useState } from "react";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { getKindLabel } from "@/domain/format/entryText";
import {
  createBlankEntry,
  createEntryDraft,
  resolveEntryDraft,
  type EntryContext,
  type EntryDraft,
  type EntryErrors,
  type EntryPreset,
} from "@/domain/forms/entryDraft";
import { getEntryEffect, type EntryEffect } from "@/domain/forms/entryEffect";
import { hasErrors } from "@/domain/forms/fieldValidation";
import { getJarBalances } from "@/domain/jars";
import { getListSummary } from "@/domain/ledger";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useDraft, type UpdateDraft } from "@/hooks/useDraft";
import { useListEntries } from "@/hooks/useListEntries";
import { useListJars } from "@/hooks/useListJars";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSave } from "@/hooks/useSave";
import { useUndoOffer } from "@/hooks/useUndoOffer";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { entryDeleted, entrySaved } from "@/store/slices/entries";

export interface EntryForm extends EntryContext {
  draft: EntryDraft;
  updateDraft: UpdateDraft<EntryDraft>;
  /** The list's entries without the one in the form. */
  otherEntries: readonly Entry[];
  errors: EntryErrors;
  effect: EntryEffect;
  isSubmitted: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
  confirmDelete: () => Promise<void>;
}

export function useEntryForm(
  list: MoneyList,
  savedEntry: Entry | undefined,
  preset?: EntryPreset,
): EntryForm {
  const today = useToday();
  const locale = useLocale();
  const entries = useListEntries(list.id);
  const jars = useListJars(list.id);
  const identity = useRecordIdentity();
  const { saveChanges, isSaving } = useSave();
  const offerUndo = useUndoOffer();
  const requestConfirmation = useConfirm();
  const finishEditing = useFinishEditing();

  const isNew = savedEntry === undefined;
  const [baseEntry] = useState(
    () => savedEntry ?? createBlankEntry({ ...identity, listId: list.id, date: today }, preset),
  );
  const { draft, updateDraft, isDirty, isSubmitted, handleSubmit } = useDraft(() =>
    createEntryDraft({ list, jars, baseEntry, isNew }, entries),
  );
  useDiscardGuard(isDirty);

  // None of these depends on the amount, so a key press does not traverse the entries.
  const otherEntries = useMemo(
    () => entries.filter(({ id }) => id !== baseEntry.id),
    [entries, baseEntry],
  );
  const summary = useMemo(
    () => getListSummary(list, otherEntries, today),
    [list, otherEntries, today],
  );
  const jarBalances = useMemo(
    () => getJarBalances(list, jars, otherEntries, draft.date),
    [list, jars, otherEntries, draft.date],
  );
  const lastAdjustmentDate = useMemo(
    () => otherEntries.findLast((other) => other.isAdjustment)?.date ?? null,
    [otherEntries],
  );

  const context = { list, jars, baseEntry, isNew, jarBalances, lastAdjustmentDate, today, locale };
  const { entry, errors } = resolveEntryDraft(draft, context);

  const submitForm = handleSubmit(async () => {
    if (hasErrors(errors) || !(await saveChanges([entrySaved(entry)]))) return;
    showToast({ message: `${getKindLabel(entry)} saved` });
    finishEditing();
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this entry?",
      message: "Your list will add up as if it never happened.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await saveChanges([entryDeleted(baseEntry)]))) return;
    offerUndo("Entry deleted", [entrySaved(baseEntry)]);
    finishEditing();
  }

  return {
    ...context,
    draft,
    updateDraft,
    otherEntries,
    errors,
    effect: getEntryEffect(entry, summary, context),
    isSubmitted,
    isSaving,
    submitForm,
    confirmDelete,
  };
}
