import type { Entry } from "@/domain/schemas/entry";
import type { RootState } from "@/store/rootReducer";
import { selectListEntries } from "@/store/selectors";

import { useFocusedSelector } from "./useFocusedSelector";

/** Returns the list's entries, oldest first. */
export function useListEntries(listId: string): readonly Entry[] {
  return useFocusedSelector((state) => selectListEntries(state, listId));
}

/** Returns the entries of every list, by list id and then by month. */
export function useEntriesByList(): RootState["entries"] {
  return useFocusedSelector((state) => state.entries);
}
