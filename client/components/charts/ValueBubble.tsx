import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getLabelWidth, type ChartGeometry, type Coordinate } from "@/domain/chartGeometry";

import { ChartMarker, type MarkerStyle } from "./ChartMarker";
import { ChartText, useChartTextMetrics } from "./ChartText";

interface ValueBubbleProps {
  label: string;
  center: Coordinate;
  plot: ChartGeometry["plot"];
  marker?: MarkerStyle;
}

const SELECTED_MARKER_SIZE = 17;

/** Highlights the point at `center`. The bubble is above it, or below it near the top edge. */
export function ValueBubble({ label, center, plot, marker }: ValueBubbleProps): ReactElement {
  const theme = useTheme();
  const { fontSize, lineHeight } = useChartTextMetrics();
  const width = getLabelWidth(label, fontSize) + 2 * SPACING.sm;
  const topIfAbove = center.y - SPACING.md - lineHeight - 2 * SPACING.xs;
  const position = {
    right: Math.max(plot.right - Math.max(center.x + width / 2, plot.left + width), 0),
    top: topIfAbove >= lineHeight ? topIfAbove : center.y + SPACING.md,
  };
  const guideFrame = {
    left: center.x - BORDER_WIDTH / 2,
    top: plot.top,
    height: plot.bottom - plot.top,
  };

  return (
    <>
      <View style={[styles.guide, guideFrame, { backgroundColor: theme.accent }]} />
      <ChartMarker
        shape="circle"
        color={theme.accent}
        {...marker}
        center={center}
        size={SELECTED_MARKER_SIZE}
      />
      <View style={[styles.bubble, position, { backgroundColor: theme.inverseSurface }]}>
        <ChartText color="onInverse">{label}</ChartText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: "absolute", width: BORDER_WIDTH, opacity: 0.4 },
  bubble: {
    position: "absolute",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
