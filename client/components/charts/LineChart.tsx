import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { useLocale } from "@/context/DeviceSettingsContext";
import { formatBalance } from "@/domain/format/moneyFormat";
import {
  findNearestIndex,
  getChartGeometry,
  type ChartPoint,
  type ChartReference,
} from "@/domain/reports/chartGeometry";

import { AppText } from "../AppText";
import { HStack, VStack } from "../Stack";
import type { MarkerStyle } from "./ChartMarker";
import { ChartPlot } from "./ChartPlot";
import { useChartTextMetrics } from "./ChartText";
import { StepButtons } from "./StepButtons";
import { ValueBubble } from "./ValueBubble";

export interface LineChartPoint extends ChartPoint {
  /** Displayed and spoken while the point is selected, such as "4–10 Jan". */
  description: string;
  marker?: MarkerStyle;
}

interface LineChartProps {
  /** Evenly spaced in time. Must not be empty. */
  points: readonly LineChartPoint[];
  currency: string;
  /** What a screen reader says about the whole chart. */
  summary: string;
  /** A dashed horizontal line. */
  reference?: ChartReference;
  /** The selected point until the user picks one. Defaults to the last. Change `key` to reset it. */
  defaultIndex?: number;
}

const CHART_HEIGHT = 184;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A line of amounts. A touch, a drag, the arrows or a screen reader's swipe selects a point. */
export function LineChart({
  points,
  currency,
  summary,
  reference,
  defaultIndex,
}: LineChartProps): ReactElement {
  const locale = useLocale();
  const { fontSize } = useChartTextMetrics();
  const [width, setWidth] = useState(0);
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const geometry = useMemo(
    () =>
      getChartGeometry({
        points,
        reference,
        currency,
        locale,
        width,
        height: CHART_HEIGHT,
        fontSize,
      }),
    [points, reference, currency, locale, width, fontSize],
  );

  const lastIndex = points.length - 1;
  const index = Math.max(Math.min(pickedIndex ?? defaultIndex ?? lastIndex, lastIndex), 0);
  const { valueMinor, description, marker } = points[index];
  const amountText = formatBalance(valueMinor, currency, locale);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    setPickedIndex(findNearestIndex(geometry.coordinates, nativeEvent.locationX));
  }

  return (
    <VStack gap="md">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={`${description}: ${amountText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setPickedIndex(index + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.canvas}>
          {width > 0 && (
            <>
              <ChartPlot
                geometry={geometry}
                points={points}
                hasReference={reference !== undefined}
              />
              <ValueBubble label={amountText} geometry={geometry} index={index} marker={marker} />
            </>
          )}
        </View>
      </View>
      <HStack gap="sm">
        <VStack fill accessible>
          <AppText variant="bodyStrong">{amountText}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </VStack>
        <StepButtons
          unitName="point"
          hasPrevious={index > 0}
          hasNext={index < lastIndex}
          onStep={(offset) => setPickedIndex(index + offset)}
        />
      </HStack>
    </VStack>
  );
}

// `locationX` is relative to the touched view, so no descendant may receive touches.
const styles = StyleSheet.create({ canvas: { height: CHART_HEIGHT, pointerEvents: "none" } });
