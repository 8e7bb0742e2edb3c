import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { PRESSED_OPACITY } from "@/constants/layout";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed, for rows, chips and cards. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
