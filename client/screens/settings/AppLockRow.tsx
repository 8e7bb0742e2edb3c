import type { ReactElement } from "react";
import { Platform } from "react-native";

import { ToggleRow } from "@/components/ToggleRow";

import { useLockSetting } from "./useLockSetting";

const ENABLED_DESCRIPTION =
  Platform.OS === "android"
    ? "Widgets hide your amounts, and screenshots are off."
    : "Widgets hide your amounts too.";

export function AppLockRow(): ReactElement {
  const { isEnabled, isAvailable, setEnabled } = useLockSetting();
  const description = isEnabled ? ENABLED_DESCRIPTION : undefined;

  return (
    <ToggleRow
      icon="lock"
      label="App lock"
      description={isAvailable ? description : "Set a passcode in your phone’s settings first."}
      disabled={!isAvailable}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
