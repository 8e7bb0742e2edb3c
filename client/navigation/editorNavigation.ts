import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect } from "react";

import { useConfirm } from "@/components/ConfirmDialog";

const dirtyRouteKeys = new Set<string>();

export function hasUnsavedChanges(route: { key: string }): boolean {
  return dirtyRouteKeys.has(route.key);
}

/** Asks before the screen is removed while `isDirty`, unless `useFinishEditing` removes it. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const route = useRoute();
  const requestConfirmation = useConfirm();

  useEffect(() => {
    if (isDirty) dirtyRouteKeys.add(route.key);
    return () => void dirtyRouteKeys.delete(route.key);
  }, [isDirty, route.key]);

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const canLeave =
      !hasUnsavedChanges(route) ||
      (await requestConfirmation({
        title: "Leave without saving?",
        message: "What you changed here will be lost.",
        confirmLabel: "Discard changes",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
}

/**
 * Returns a function that leaves the screen after a save. The top `savedScreenCount` screens close
 * without asking. Any other changed form that `action` removes still asks.
 */
export function useFinishEditing(): (action?: NavigationAction, savedScreenCount?: number) => void {
  const navigation = useNavigation();

  return (action = StackActions.pop(), savedScreenCount = 1) => {
    // A second press during the closing animation must not remove the screen underneath.
    if (!navigation.isFocused()) return;
    const savedRoutes = navigation.getState()?.routes.slice(-savedScreenCount);
    savedRoutes?.forEach(({ key }) => dirtyRouteKeys.delete(key));
    navigation.dispatch(action);
  };
}
