import { useIsFocused } from "@react-navigation/native";

import type { RootState } from "@/store/rootReducer";

import { useAppSelector } from "./useAppStore";

/** Keeps its last result while the screen is hidden, so a save elsewhere recomputes nothing here. */
export function useFocusedSelector<T>(selector: (state: RootState) => T): T {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
