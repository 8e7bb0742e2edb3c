import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

import type { RootState } from "@/store/rootReducer";

import { useAppStore } from "./useAppStore";

/**
 * Like `useAppSelector`, but a change does not re-render a hidden screen until it regains focus. An
 * overlay is outside every screen, and always counts as focused. `selector` must return the same
 * reference for the same state.
 */
export function useFocusedSelector<T>(selector: (state: RootState) => T): T {
  const store = useAppStore();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
