import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { useToday } from "@/context/TodayContext";
import { buildCsv } from "@/domain/csv";
import { buildFileName } from "@/domain/fileNames";
import { useAppStore } from "@/hooks/useAppStore";
import { useAllLists } from "@/hooks/useLists";
import { useShareFile } from "@/hooks/useShareFile";
import { selectList, selectListEntries, selectListJars } from "@/store/selectors";

import { useTargetListPicker } from "../shared/useListPicker";

/** Returns a function that asks for a list and opens the share sheet with its CSV file. */
export function useCsvExport(): () => Promise<void> {
  const store = useAppStore();
  const { fileStore } = useServices();
  const today = useToday();
  const lists = useAllLists();
  const pickTargetList = useTargetListPicker();
  const shareFile = useShareFile();

  return async () => {
    if (lists.length === 0) {
      showToast({ tone: "info", message: "There’s no list to export yet. Create one on Home." });
      return;
    }
    const listId = await pickTargetList(lists);
    const state = store.getState();
    const list = selectList(state, listId ?? undefined);
    if (!list) return;

    const fileName = buildFileName([list.name, list.currency, today], "csv");
    const file = await fileStore.createExportFile(fileName, "csv");
    await file.appendText(
      buildCsv(list, selectListJars(state, list.id), selectListEntries(state, list.id)),
    );
    await shareFile(file);
  };
}
