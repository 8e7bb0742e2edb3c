import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

interface ProgressBarProps {
  /** 0 to 1. */
  fillRatio: number;
  color?: string;
  trackColor?: string;
}

/** Decorative: the figure that it shows must also appear as text. */
export function ProgressBar({ fillRatio, color, trackColor }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fillRatio * 100}%`, { duration: 400 }),
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: trackColor ?? theme.surfaceVariant }]}
      aria-hidden
    >
      <Animated.View style={[styles.fill, { backgroundColor: color ?? theme.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
});
