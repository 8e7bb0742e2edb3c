import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { GRADIENTS, type GradientName } from "@/illustrations/palette";

interface GradientTileProps {
  gradientName: GradientName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Centers a drawing on one of the cover gradients. */
export function GradientTile({ gradientName, style, children }: GradientTileProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[gradientName]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
