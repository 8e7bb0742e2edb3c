import { useMemo, useState, type Dispatch, type SetStateAction } from "react";

import { showToast } from "@/components/Toast";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { createEntry } from "@/domain/entries";
import { validateAmount } from "@/domain/forms/amountValidation";
import { getJarBalances } from "@/domain/jars";
import { getListSummary } from "@/domain/ledger";
import { MAX_AMOUNT_MINOR } from "@/domain/limits";
import type { MoneyList } from "@/domain/schemas/list";
import { getWalletAdjustment, type WalletAdjustment } from "@/domain/walletAdjustment";
import { useListEntries } from "@/hooks/useListEntries";
import { useListJars } from "@/hooks/useListJars";
import { useRecordIdentity } from "@/hooks/useRecordIdentity";
import { useSave } from "@/hooks/useSave";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { entrySaved } from "@/store/slices/entries";

export interface WalletForm {
  amountText: string;
  setAmountText: Dispatch<SetStateAction<string>>;
  remainingMinor: number;
  /** Null while the amount is blank, invalid or equal to `remainingMinor`. */
  adjustment: WalletAdjustment | null;
  errorMessage: string | null;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

export function useWalletForm(list: MoneyList): WalletForm {
  const today = useToday();
  const entries = useListEntries(list.id);
  const jars = useListJars(list.id);
  const identity = useRecordIdentity();
  const { saveChanges, isSaving } = useSave();
  const finishEditing = useFinishEditing();
  const [amountText, setAmountText] = useState("");
  useDiscardGuard(amountText !== "");

  const { remainingMinor, jarBalances } = useMemo(() => {
    const otherEntries = entries.filter(({ id }) => id !== identity.id);
    return {
      remainingMinor: getListSummary(list, otherEntries, today).remainingMinor,
      jarBalances: getJarBalances(list, jars, otherEntries, today),
    };
  }, [list, jars, entries, identity, today]);

  const validation = validateAmount(amountText, list.currency, useLocale(), { allowZero: true });
  const adjustment = validation.errorMessage
    ? null
    : getWalletAdjustment(validation.amountMinor, remainingMinor, jarBalances);
  const isTooLarge = adjustment !== null && adjustment.amountMinor > MAX_AMOUNT_MINOR;

  async function submitForm(): Promise<void> {
    if (adjustment) {
      const entry = createEntry({ ...identity, ...adjustment, listId: list.id, date: today });
      if (!(await saveChanges([entrySaved(entry)]))) return;
    }
    showToast({ message: "Your list matches your wallet" });
    finishEditing();
  }

  return {
    amountText,
    setAmountText,
    remainingMinor,
    adjustment,
    errorMessage: isTooLarge
      ? "That difference is too large for one entry."
      : validation.errorMessage,
    isSaving,
    submitForm,
  };
}
