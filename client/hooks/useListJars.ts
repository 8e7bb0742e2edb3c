import type { Jar } from "@/domain/schemas/jar";
import { selectListJars } from "@/store/selectors";

import { useAppSelector } from "./useAppStore";

/** Returns the list's jars in display order, including those outside its current plan. */
export function useListJars(listId: string): readonly Jar[] {
  return useAppSelector((state) => selectListJars(state, listId));
}
