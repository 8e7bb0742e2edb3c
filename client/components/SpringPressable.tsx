import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { DISABLED_OPACITY } from "@/constants/layout";
import { useIsLocked } from "@/hooks/useIsLocked";

import type { TouchableProps } from "./Touchable";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 160, dampingRatio: 1 };

/** The base of buttons. It springs to 98% and dims slightly while pressed. */
export function SpringPressable({ disabled, style, ...props }: TouchableProps): ReactElement {
  const isLocked = useIsLocked();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled || isLocked}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[styles.centered, style, animatedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center", justifyContent: "center" } });
