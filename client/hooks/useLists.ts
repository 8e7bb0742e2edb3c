import type { MoneyList } from "@/domain/schemas/list";
import { selectActiveLists, selectArchivedLists, selectList } from "@/store/selectors";

import { useAppSelector } from "./useAppStore";

/** Returns the lists that are not archived, in Home order. */
export function useActiveLists(): MoneyList[] {
  return useAppSelector(selectActiveLists);
}

export function useArchivedLists(): MoneyList[] {
  return useAppSelector(selectArchivedLists);
}

export function useList(listId: string | undefined): MoneyList | undefined {
  return useAppSelector((state) => selectList(state, listId));
}
