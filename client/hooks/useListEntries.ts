import type { Entry } from "@/domain/schemas/entry";
import { selectListEntries } from "@/store/selectors";

import { useFocusedSelector } from "./useFocusedSelector";

/** Returns the list's entries, oldest first. */
export function useListEntries(listId: string): readonly Entry[] {
  return useFocusedSelector((state) => selectListEntries(state, listId));
}
