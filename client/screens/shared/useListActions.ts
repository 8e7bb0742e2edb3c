import { StackActions } from "@react-navigation/native";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useToday } from "@/context/TodayContext";
import { archiveList, unarchiveList } from "@/domain/archive";
import { formatCount } from "@/domain/format/text";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";
import { useSave } from "@/hooks/useSave";
import { useFinishEditing } from "@/navigation/editorNavigation";
import { listDeleted } from "@/store/actions";
import { listSaved } from "@/store/slices/lists";

interface ListActions {
  confirmArchive: () => Promise<void>;
  confirmDelete: () => Promise<void>;
  saveUnarchivedList: () => Promise<void>;
}

export function useListActions(list: MoneyList): ListActions {
  const today = useToday();
  const entryCount = useListEntries(list.id).length;
  const requestConfirmation = useConfirm();
  const finishEditing = useFinishEditing();
  const { saveChanges } = useSave();

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive “${list.name}”?`,
      message:
        "It stops counting allowances and moves to the bottom of Home. Its entries stay, and you can bring it back.",
      confirmLabel: "Archive",
    });
    if (!isConfirmed || !(await saveChanges([listSaved(archiveList(list, today))]))) return;
    showToast({ message: "List archived" });
    finishEditing(StackActions.popToTop());
  }

  async function confirmDelete(): Promise<void> {
    const contents =
      entryCount > 0
        ? `Its ${formatCount(entryCount, "entry", "entries")} and any jars and bills go with it. `
        : "";
    const isConfirmed = await requestConfirmation({
      title: `Delete “${list.name}”?`,
      message: `${contents}This can’t be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await saveChanges([listDeleted(list.id)]))) return;
    showToast({ message: "List deleted" });
    finishEditing(StackActions.popToTop());
  }

  async function saveUnarchivedList(): Promise<void> {
    if (await saveChanges([listSaved(unarchiveList(list, today))]))
      showToast({ message: "It’s back on Home" });
  }

  return { confirmArchive, confirmDelete, saveUnarchivedList };
}
