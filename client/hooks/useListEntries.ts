import type { Entry } from "@/domain/schemas/entry";
import { selectListEntries } from "@/store/selectors";

import { useAppSelector } from "./useAppStore";

/** Returns the list's entries, oldest first. */
export function useListEntries(listId: string): readonly Entry[] {
  return useAppSelector((state) => selectListEntries(state, listId));
}
