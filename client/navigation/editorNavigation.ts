import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";

import { useConfirm } from "@/components/ConfirmDialog";

/** Asks before the screen is removed while `isDirty`, unless `useFinishEditing` removes it. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const isFinished = action.payload !== undefined && "isEditingFinished" in action.payload;
    const canLeave =
      isFinished ||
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

/** Returns a function that leaves the screen after a save, passing every `useDiscardGuard`. */
export function useFinishEditing(): (action?: NavigationAction) => void {
  const navigation = useNavigation();

  return (action = StackActions.pop()) => {
    // A second press during the closing animation must not remove the screen underneath.
    if (!navigation.isFocused()) return;
    navigation.dispatch({ ...action, payload: { ...action.payload, isEditingFinished: true } });
  };
}
