import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

const STRIPE_COUNT = 36;
const STRIPE_SPACING = 28;
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, index) => `M-10 ${index * STRIPE_SPACING}l1000 -400`,
).join("");

/** The striped card that holds a screen's main figure. Its text uses the `onInverse` colors. */
export function InverseCard({ style, children, ...props }: ViewProps): ReactElement {
  const theme = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: theme.inverseSurface }, style]} {...props}>
      <View style={styles.stripes} aria-hidden>
        <Svg width="100%" height="100%">
          <Path d={STRIPES_PATH} stroke={theme.onInverse} strokeOpacity={0.05} strokeWidth={4} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.xl, overflow: "hidden" },
  stripes: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
