import { useNavigation } from "@react-navigation/native";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useToday } from "@/context/TodayContext";
import { resumeBill, skipOccurrence, type BillOccurrence } from "@/domain/bills";
import { formatShortDate } from "@/domain/format/dateFormat";
import { getListStatus } from "@/domain/ledger";
import { useActiveLists } from "@/hooks/useLists";
import { useSave } from "@/hooks/useSave";
import { useUndoOffer } from "@/hooks/useUndoOffer";
import { billDeleted, billSaved } from "@/store/slices/bills";

import { useBillListPicker } from "./useBillListPicker";

export interface BillActions {
  recordPayment: () => Promise<void>;
  skipPayment: () => Promise<void>;
  openEditor: () => void;
  togglePause: () => Promise<void>;
  confirmDelete: () => Promise<void>;
}

export function useBillActions(occurrence: BillOccurrence): BillActions {
  const { bill, dueDate } = occurrence;
  const navigation = useNavigation();
  const today = useToday();
  const lists = useActiveLists();
  const offerUndo = useUndoOffer();
  const { saveChanges } = useSave();
  const requestConfirmation = useConfirm();
  const pickList = useBillListPicker();

  async function advanceSchedule(message: string): Promise<void> {
    if (!(await saveChanges([billSaved(skipOccurrence(occurrence))]))) return;
    offerUndo(message, [billSaved(bill)]);
  }

  function openPaymentEditor(listId: string): void {
    const { id: billId, amountMinor, name: note } = bill;
    navigation.navigate("EntryEditor", {
      listId,
      preset: { amountMinor, note, billId, billDueDate: dueDate },
    });
  }

  async function recordPayment(): Promise<void> {
    if (bill.listId !== null) return openPaymentEditor(bill.listId);

    const choice = await pickList({
      lists: lists.filter(
        (list) => list.currency === bill.currency && getListStatus(list, today) === "active",
      ),
      noListDescription: "Just mark it as paid",
    });
    if (choice === "none") await advanceSchedule("Marked as paid");
    else if (choice) openPaymentEditor(choice.id);
  }

  async function togglePause(): Promise<void> {
    const changedBill = bill.active ? { ...bill, active: false } : resumeBill(bill, today);
    if (await saveChanges([billSaved(changedBill)]))
      showToast({ message: bill.active ? "Bill paused" : "Bill resumed" });
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this bill?",
      message: `Payments you recorded for ${bill.name} stay in your history.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges([billDeleted(bill.id)])))
      showToast({ message: "Bill deleted" });
  }

  return {
    recordPayment,
    skipPayment: () => advanceSchedule(`Skipped ${formatShortDate(dueDate, today)}`),
    openEditor: () => navigation.navigate("BillEditor", { billId: bill.id }),
    togglePause,
    confirmDelete,
  };
}
