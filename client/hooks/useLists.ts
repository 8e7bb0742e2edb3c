import { useMemo } from "react";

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

/** Returns the active lists in Home order, then the archived lists. */
export function useAllLists(): MoneyList[] {
  const activeLists = useActiveLists();
  const archivedLists = useArchivedLists();
  return useMemo(() => [...activeLists, ...archivedLists], [activeLists, archivedLists]);
}

export function useList(listId: string | undefined): MoneyList | undefined {
  return useAppSelector((state) => selectList(state, listId));
}
