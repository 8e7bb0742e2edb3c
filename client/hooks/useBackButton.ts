import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { useIsLocked } from "./useIsLocked";

/** Handles Android's Back button in place of the navigator, for as long as `onBack` is defined. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!onBack || isLocked || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isLocked]);
}
