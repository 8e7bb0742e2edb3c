import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/context/ThemeContext";

/** Keeps the status bar legible once content has scrolled underneath it. */
export function StatusBarBackdrop({ isVisible }: { isVisible: boolean }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 150 }),
  }));

  return (
    <Animated.View
      style={[
        styles.backdrop,
        { height: insets.top, backgroundColor: theme.background },
        fadeStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
