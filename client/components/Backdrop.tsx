import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SCRIM_COLOR } from "@/constants/theme";

/** Dims the screen behind an overlay. Screen reader users dismiss with the overlay's own button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(160)} style={styles.backdrop} aria-hidden>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: SCRIM_COLOR },
});
