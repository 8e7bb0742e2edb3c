import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import type { ChartGeometry } from "@/domain/reports/chartGeometry";

import { ChartMarker, type MarkerStyle } from "./ChartMarker";
import { ChartText, useChartTextMetrics } from "./ChartText";
import { ReferenceLine } from "./ReferenceLine";

interface ChartPlotProps {
  geometry: ChartGeometry;
  points: readonly { marker?: MarkerStyle }[];
  hasReference: boolean;
}

const AXIS_LABEL_WIDTH = 100;

/** The part of a line chart that does not depend on the selected point. */
export const ChartPlot = memo(function ChartPlot({
  geometry,
  points,
  hasReference,
}: ChartPlotProps): ReactElement {
  const theme = useTheme();
  const { lineHeight } = useChartTextMetrics();
  const { plot, valueTicks, axisLabels, coordinates, isDense, zeroY } = geometry;
  const defaultMarker: MarkerStyle | null = isDense
    ? null
    : { shape: "circle", color: theme.accent };
  const getRulePath = (y: number): string => `M${plot.left} ${y}H${plot.right}`;

  return (
    <>
      <Svg width="100%" height="100%">
        <Path d={valueTicks.map(({ y }) => getRulePath(y)).join("")} stroke={theme.border} />
        {zeroY < plot.bottom && <Path d={getRulePath(zeroY)} stroke={theme.textSecondary} />}
        <Path d={geometry.areaPath} fill={theme.accent} fillOpacity={0.13} />
        {hasReference && <ReferenceLine path={getRulePath(geometry.referenceY)} />}
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={theme.accent}
          strokeWidth={isDense ? 1.75 : 2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
      {valueTicks.map(({ y, label }) => (
        <ChartText key={y} style={[styles.label, { top: y - lineHeight / 2 }]}>
          {label}
        </ChartText>
      ))}
      {axisLabels.map(({ x, label }) => (
        <ChartText
          key={x}
          align="center"
          style={[styles.axisLabel, { left: x - AXIS_LABEL_WIDTH / 2 }]}
        >
          {label}
        </ChartText>
      ))}
      {points.map(
        ({ marker = defaultMarker }, index) =>
          marker && <ChartMarker key={index} {...marker} center={coordinates[index]} />,
      )}
    </>
  );
});

const styles = StyleSheet.create({
  label: { position: "absolute", left: 0 },
  axisLabel: { position: "absolute", bottom: 0, width: AXIS_LABEL_WIDTH },
});
