import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BORDER_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { getLabelWidth, type ChartGeometry } from "@/domain/reports/chartGeometry";

import { ChartMarker, type MarkerStyle } from "./ChartMarker";
import { ChartText, useChartTextMetrics } from "./ChartText";

interface ValueBubbleProps {
  label: string;
  geometry: ChartGeometry;
  index: number;
  marker?: MarkerStyle;
}

const SELECTED_MARKER_SIZE = 17;

/** Highlights the point at `index`. Where there is room, the bubble is on the side away from the line. */
export function ValueBubble({ label, geometry, index, marker }: ValueBubbleProps): ReactElement {
  const theme = useTheme();
  const { fontSize, lineHeight } = useChartTextMetrics();
  const { plot, coordinates } = geometry;
  const center = coordinates[index];
  const width = getLabelWidth(label, fontSize) + 2 * SPACING.sm;
  const extent = SPACING.md + lineHeight + 2 * SPACING.xs;
  const isLocalMinimum = coordinates
    .slice(Math.max(index - 1, 0), index + 2)
    .every(({ y }) => y <= center.y);
  const isBelow =
    center.y - extent < lineHeight || (isLocalMinimum && center.y + extent <= plot.bottom);
  const position = {
    right: Math.max(plot.right - Math.max(center.x + width / 2, plot.left + width), 0),
    top: isBelow ? center.y + SPACING.md : center.y - extent,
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
