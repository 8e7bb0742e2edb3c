import { useEffect, useState } from "react";
import type { WidgetConfigurationScreenProps } from "react-native-android-widget";

import { useServices } from "@/context/ServicesContext";

import type { ListSnapshot } from "../snapshotSchema";
import { handleWidgetTask } from "./handleWidgetTask";
import { readBindings, readSnapshot, writeBinding } from "./widgetStorage";

interface WidgetConfiguration {
  /** Null while loading. */
  lists: ListSnapshot[] | null;
  selectedListId: string | undefined;
  errorMessage: string | null;
  selectList: (listId: string) => void;
  saveSelection: () => Promise<void>;
}

export function useWidgetConfiguration({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): WidgetConfiguration {
  const { storage, clock } = useServices();
  const [lists, setLists] = useState<ListSnapshot[] | null>(null);
  const [listId, setListId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { widgetId } = widgetInfo;
  const selectedListId = (lists?.find(({ id }) => id === listId) ?? lists?.at(0))?.id;

  useEffect(() => {
    async function loadChoices(): Promise<void> {
      const snapshot = await readSnapshot(storage);
      // The binding only preselects a list, so the screen works without it.
      const bindings = await readBindings(storage).catch(() => null);
      setListId(bindings?.get(widgetId));
      setLists(snapshot?.lists.filter(({ isArchived }) => !isArchived) ?? []);
    }
    void loadChoices();
  }, [storage, widgetId]);

  async function saveSelection(): Promise<void> {
    try {
      if (selectedListId) await writeBinding(storage, widgetId, selectedListId);
      // Android sends no update after a configuration.
      await handleWidgetTask(
        { storage, clock },
        { widgetAction: "WIDGET_UPDATE", widgetInfo, renderWidget },
      );
      setResult("ok");
    } catch {
      setErrorMessage("That didn’t save. Check that your phone has free space, then try again.");
    }
  }

  return { lists, selectedListId, errorMessage, selectList: setListId, saveSelection };
}
