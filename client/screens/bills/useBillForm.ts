import { showToast } from "@/components/Toast";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import type { BillOccurrence } from "@/domain/bills";
import {
  createBillDraft,
  createBlankBillDraft,
  resolveBillDraft,
  type BillDraft,
  type BillErrors,
} from "@/domain/forms/billDraft";
import { hasErrors } from "@/domain/forms/fieldValidation";
import type { Bill } from "@/domain/schemas/bill";
import type { MoneyList } from "@/domain/schemas/list";
import { useDraft, type UpdateDraft } from "@/hooks/useDraft";
import { useActiveLists, useList } from "@/hooks/useLists";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSave } from "@/hooks/useSave";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { billSaved } from "@/store/slices/bills";

export interface BillForm {
  draft: BillDraft;
  updateDraft: UpdateDraft<BillDraft>;
  /** The bill that the draft describes. */
  bill: Bill;
  list: MoneyList | undefined;
  errors: BillErrors;
  isSubmitted: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

export function useBillForm(savedOccurrence: BillOccurrence | undefined): BillForm {
  const today = useToday();
  const locale = useLocale();
  const defaultList = useActiveLists().at(0);
  const identity = useRecordIdentity();
  const { saveChanges, isSaving } = useSave();
  const finishEditing = useFinishEditing();
  const { draft, updateDraft, isDirty, isSubmitted, handleSubmit } = useDraft(() =>
    savedOccurrence
      ? createBillDraft(savedOccurrence, locale)
      : createBlankBillDraft(defaultList, today, locale),
  );
  useDiscardGuard(isDirty);

  // The list can be deleted while the form is open, and a bill must not refer to it then.
  const list = useList(draft.listId ?? undefined);
  const { bill, errors } = resolveBillDraft(
    { ...draft, listId: list?.id ?? null },
    { billId: savedOccurrence?.bill.id ?? identity.id, savedOccurrence, today, locale },
  );

  const submitForm = handleSubmit(async () => {
    if (hasErrors(errors) || !(await saveChanges([billSaved(bill)]))) return;
    showToast({ message: "Bill saved" });
    finishEditing();
  });

  return { draft, updateDraft, bill, list, errors, isSubmitted, isSaving, submitForm };
}
