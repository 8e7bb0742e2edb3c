import { useWindowDimensions } from "react-native";

import { useFontScale } from "@/context/DeviceSettingsContext";

/** The window width, in points at the default text size, that side-by-side layouts require. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** Returns true when the text is so large for the window that side-by-side layouts must stack. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
