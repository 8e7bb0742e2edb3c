import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { HStack } from "@/components/Stack";
import { RADIUS } from "@/constants/layout";
import { applyOpacity, type Theme } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { DAYS_PER_WEEK, isInRange, type DateRange } from "@/domain/dates";
import type { CalendarDay, MonthGrid } from "@/domain/reports/calendar";

const CELL_SIZE = 10;
const MAX_WEEK_COUNT = 6;
const RECORDED_DAY_RADIUS = 4;
const UNRECORDED_DAY_RADIUS = 1.2;

/** Returns a color for each spending level. */
function getLevelColors(theme: Theme): string[] {
  return [
    theme.surfaceVariant,
    ...[0.3, 0.5, 0.75, 1].map((opacity) => applyOpacity(theme.accent, opacity)),
  ];
}

/** One path holds all matching days, so a year takes 72 native views instead of 365. */
function buildDotsPath(
  { weeks }: MonthGrid,
  radius: number,
  isIncluded: (day: CalendarDay) => boolean,
): string {
  const circle = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return weeks
    .flatMap((week, rowIndex) =>
      week.map((day, columnIndex) =>
        day && isIncluded(day)
          ? `M${(columnIndex + 0.5) * CELL_SIZE} ${(rowIndex + 0.5) * CELL_SIZE}${circle}`
          : "",
      ),
    )
    .join("");
}

export function MonthHeatmap({
  grid,
  recordedRange,
}: {
  grid: MonthGrid;
  recordedRange: DateRange;
}): ReactElement {
  const theme = useTheme();
  const isRecorded = (day: CalendarDay): boolean => isInRange(day.date, recordedRange);

  return (
    <View aria-hidden style={styles.heatmap}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAX_WEEK_COUNT * CELL_SIZE}`}
      >
        <Path
          d={buildDotsPath(grid, UNRECORDED_DAY_RADIUS, (day) => !isRecorded(day))}
          fill={theme.border}
        />
        {getLevelColors(theme).map((color, level) => (
          <Path
            key={color}
            d={buildDotsPath(
              grid,
              RECORDED_DAY_RADIUS,
              (day) => isRecorded(day) && day.spendingLevel === level,
            )}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}

export function HeatmapLegend(): ReactElement {
  const theme = useTheme();

  return (
    <HStack wrap gap="sm" justify="center" aria-hidden>
      <AppText variant="caption" color="textSecondary">
        No spending
      </AppText>
      <HStack gap="xs">
        {getLevelColors(theme).map((color) => (
          <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </HStack>
      <AppText variant="caption" color="textSecondary">
        Most
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heatmap: { width: "100%", aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
