import { showToast } from "@/components/Toast";
import type { MoneyList } from "@/domain/schemas/list";
import { useSave } from "@/hooks/useSave";
import { useSettings } from "@/hooks/useSettings";
import { listSaved } from "@/store/slices/lists";
import { settingsChanged } from "@/store/slices/settings";

interface ListSaver {
  /** `isPinned` defaults to the list's current state. */
  saveList: (list: MoneyList, isPinned?: boolean) => Promise<boolean>;
  isSaving: boolean;
}

export function useSaveList(): ListSaver {
  const { pinnedListId } = useSettings();
  const { saveChanges, isSaving } = useSave();

  async function saveList(list: MoneyList, isPinned = pinnedListId === list.id): Promise<boolean> {
    const otherPinnedListId = pinnedListId === list.id ? null : pinnedListId;
    const isSaved = await saveChanges([
      listSaved(list),
      settingsChanged({ pinnedListId: isPinned ? list.id : otherPinnedListId }),
    ]);
    if (isSaved) showToast({ message: "List saved" });
    return isSaved;
  }

  return { saveList, isSaving };
}
