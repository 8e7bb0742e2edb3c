import { useWindowDimensions } from "react-native";

import { useFontScale } from "@/context/DeviceSettingsContext";

/** The window height, in points at the default text size, that full-size layouts require. */
const MIN_FULL_SIZE_HEIGHT = 760;

/** Returns true when banners, large figures and the keypad must shrink to keep the content in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_FULL_SIZE_HEIGHT;
}
