import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import type { Coordinate } from "@/domain/reports/chartGeometry";

export interface MarkerStyle {
  /** Distinguishes kinds of marker without relying on `color`. */
  shape: "circle" | "ring" | "square" | "diamond";
  color: string;
}

interface ChartMarkerProps extends MarkerStyle {
  /** The position within a chart. Omit it in a legend. */
  center?: Coordinate;
  size?: number;
}

export function ChartMarker({ shape, color, center, size = 13 }: ChartMarkerProps): ReactElement {
  const { surface } = useTheme();
  const [backgroundColor, borderColor] = shape === "ring" ? [surface, color] : [color, surface];

  return (
    <View
      style={[
        styles.marker,
        styles[shape],
        { width: size, height: size, backgroundColor, borderColor },
        center && { position: "absolute", left: center.x - size / 2, top: center.y - size / 2 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  marker: { borderWidth: 2 },
  circle: { borderRadius: "50%" },
  ring: { borderRadius: "50%", borderWidth: 3 },
  square: { borderRadius: 3 },
  diamond: { borderRadius: 3, transform: [{ rotate: "45deg" }] },
});
