import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { PALETTE } from "@/illustrations/palette";

interface HeroBannerProps {
  /** The height below the status bar. */
  height: number;
  /** A button in the top right corner. */
  action?: ReactNode;
  /** The mascot or a drawing. It is aligned with the curved bottom edge. */
  children: ReactNode;
}

const CURVE_HEIGHT = 20;

/** The gradient header that extends under the status bar. */
export function HeroBanner({ height, action, children }: HeroBannerProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [startColor, middleColor, endColor] = theme.headerGradient;

  return (
    <View style={[styles.banner, { height: insets.top + height }]}>
      <LinearGradient
        colors={[startColor, middleColor, endColor]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.clouds}>
        <View style={[styles.cloud, styles.upperLeftCloud]} />
        <View style={[styles.cloud, styles.lowerLeftCloud]} />
        <View style={[styles.cloud, styles.rightCloud]} />
      </View>
      <View style={styles.curve} aria-hidden>
        <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 20" preserveAspectRatio="none">
          <Path d="M0 18Q50 -18 100 18V20H0Z" fill={theme.background} />
        </Svg>
      </View>
      <View style={styles.figure}>{children}</View>
      {action && <View style={[styles.action, { top: insets.top + SPACING.sm }]}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "center", justifyContent: "flex-end", marginBottom: SPACING.sm },
  clouds: { ...StyleSheet.absoluteFill, opacity: 0.26, overflow: "hidden" },
  cloud: {
    position: "absolute",
    height: 28,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.cream,
  },
  upperLeftCloud: { left: -20, bottom: 82, width: 120 },
  lowerLeftCloud: { left: 20, bottom: 64, width: 100 },
  rightCloud: { right: -20, bottom: 40, width: 120 },
  curve: { position: "absolute", left: 0, right: 0, bottom: -1 },
  figure: { marginBottom: -SPACING.xs },
  action: { position: "absolute", right: SPACING.lg },
});
