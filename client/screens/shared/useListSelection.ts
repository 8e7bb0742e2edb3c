import { useMemo } from "react";

import type { MoneyList } from "@/domain/schemas/list";
import { useAllLists } from "@/hooks/useLists";

export interface ListSelection {
  /** The active lists in Home order, then the archived lists. */
  lists: MoneyList[];
  selectedList: MoneyList;
}

/** Selects the list with `listId`, or the first list if there is no such list. Null without lists. */
export function useListSelection(listId: string | undefined): ListSelection | null {
  const lists = useAllLists();

  return useMemo(() => {
    if (lists.length === 0) return null;
    return { lists, selectedList: lists.find(({ id }) => id === listId) ?? lists[0] };
  }, [lists, listId]);
}
