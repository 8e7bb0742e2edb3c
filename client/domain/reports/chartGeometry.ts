/** The scales and coordinates of a line chart, shared by the screens and the PDF. */

import { getMinorUnitsPerMajor } from "../currencies";
import { formatCompactAmount } from "../format/compactAmount";
import type { Locale } from "../locale";

export interface ChartPoint {
  valueMinor: number;
  /** A short label for the horizontal axis, such as "4 Jan". */
  axisLabel: string;
}

export interface ChartReference {
  valueMinor: number;
  label: string;
}

export interface Coordinate {
  x: number;
  y: number;
}

interface ChartInput {
  /** Evenly spaced in time. Must not be empty. */
  points: readonly ChartPoint[];
  reference?: ChartReference;
  currency: string;
  locale: Locale;
  width: number;
  height: number;
  /** The size of the monospaced axis labels. */
  fontSize: number;
}

export interface ChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  valueTicks: { y: number; label: string }[];
  /** `x` is the label's center. */
  axisLabels: { x: number; label: string }[];
  coordinates: Coordinate[];
  /** True if the points are too close together for each to have a dot. */
  isDense: boolean;
  linePath: string;
  areaPath: string;
  zeroY: number;
  referenceY: number;
}

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_MULTIPLIERS = [1, 2, 5, 10];
const MONO_CHARACTER_WIDTH_EM = 0.6;
const LABEL_GAP = 10;
const POINT_INSET = 14;
const MIN_DOT_SPACING = 14;

export function getLabelWidth(label: string, fontSize: number): number {
  return label.length * MONO_CHARACTER_WIDTH_EM * fontSize;
}

/** Returns ascending round amounts that include 0 and enclose `valuesMinor`. */
export function getValueTicks(valuesMinor: readonly number[], currency: string): number[] {
  const minMinor = Math.min(0, ...valuesMinor);
  const maxMinor = Math.max(0, ...valuesMinor);
  const minStep = Math.max(
    (maxMinor - minMinor) / MAX_TICK_INTERVAL_COUNT,
    getMinorUnitsPerMajor(currency),
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = TICK_STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const step = Math.min(...steps.filter((candidate) => candidate >= minStep));

  const firstIndex = Math.floor(minMinor / step);
  const intervalCount = Math.max(Math.ceil(maxMinor / step) - firstIndex, 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Labels every nth point, counting back from the last, so that no two labels overlap. */
function getAxisLabels(
  { points, width, fontSize }: ChartInput,
  coordinates: readonly Coordinate[],
  pointSpacing: number,
): ChartGeometry["axisLabels"] {
  const labelWidth = Math.max(...points.map(({ axisLabel }) => getLabelWidth(axisLabel, fontSize)));
  const lastLabelShift = Math.max(labelWidth / 2 - POINT_INSET, 0);
  const stride = Math.ceil((labelWidth + lastLabelShift + LABEL_GAP) / pointSpacing);
  return points
    .map(({ axisLabel }, index) => ({
      x: Math.min(coordinates[index].x, width - labelWidth / 2),
      label: axisLabel,
    }))
    .filter(({ x }, index) => (points.length - 1 - index) % stride === 0 && x >= labelWidth / 2);
}

export function getChartGeometry(input: ChartInput): ChartGeometry {
  const { points, reference, currency, locale, width, height, fontSize } = input;
  const referenceMinor = reference?.valueMinor ?? 0;
  const ticks = getValueTicks(
    [...points.map((point) => point.valueMinor), referenceMinor],
    currency,
  );
  const tickLabels = ticks.map((tick) => formatCompactAmount(tick, currency, locale));
  const plot = {
    left: Math.max(...tickLabels.map((label) => getLabelWidth(label, fontSize))) + LABEL_GAP,
    right: width,
    top: 2 * fontSize,
    bottom: height - 2.5 * fontSize,
  };

  const valueSpan = ticks[ticks.length - 1] - ticks[0];
  const getY = (valueMinor: number): number =>
    plot.bottom - ((valueMinor - ticks[0]) / valueSpan) * (plot.bottom - plot.top);
  const lineWidth = Math.max(plot.right - plot.left - 2 * POINT_INSET, 1);
  const pointSpacing = lineWidth / Math.max(points.length - 1, 1);
  const firstX = plot.left + POINT_INSET + (points.length === 1 ? lineWidth / 2 : 0);
  const coordinates = points.map(({ valueMinor }, index) => ({
    x: firstX + index * pointSpacing,
    y: getY(valueMinor),
  }));
  const linePath = `M${coordinates.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;

  return {
    plot,
    valueTicks: ticks.map((tick, index) => ({ y: getY(tick), label: tickLabels[index] })),
    axisLabels: getAxisLabels(input, coordinates, pointSpacing),
    coordinates,
    isDense: pointSpacing < MIN_DOT_SPACING,
    linePath,
    areaPath: `${linePath}V${getY(0).toFixed(1)}H${firstX.toFixed(1)}Z`,
    zeroY: getY(0),
    referenceY: getY(referenceMinor),
  };
}

/** Returns the index of the coordinate that is horizontally closest to `x`. */
export function findNearestIndex(coordinates: readonly Coordinate[], x: number): number {
  const distances = coordinates.map((coordinate) => Math.abs(coordinate.x - x));
  return distances.indexOf(Math.min(...distances));
}
