import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { PRESSED_OPACITY } from "@/constants/layout";
import { useIsLocked } from "@/hooks/useIsLocked";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed, for rows, chips and cards. */
export function Touchable({
  role = "button",
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  // A hardware keyboard can reach a control behind the lock screen.
  const isLocked = useIsLocked();

  return (
    <Pressable
      role={role}
      disabled={disabled || isLocked}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
