import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChartText } from "@/components/charts/ChartText";
import { Chip } from "@/components/Chip";
import { HStack, VStack } from "@/components/Stack";
import { BORDER_WIDTH, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { DAYS_PER_WEEK, listWeekdays, type IsoDate } from "@/domain/dates";
import { formatMonth, formatWeekday } from "@/domain/format/dateFormat";

import { DayCell } from "./DayCell";
import { ResetMarker } from "./ResetMarker";
import type { CalendarState } from "./useCalendar";

interface MonthCardProps {
  calendar: CalendarState;
  onSelectDate: (date: IsoDate) => void;
  onShowToday: () => void;
}

const MIN_CARD_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * BORDER_WIDTH;
const MAX_PADDING = 6;

/** On a narrow phone the card drops its padding, then enters the margins, to keep the touch size. */
export function MonthCard({ calendar, onSelectDate, onShowToday }: MonthCardProps): ReactElement {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const { grid, currency, resetDates, selectedDate, targetMonths } = calendar;
  const sideSpace = (useWindowDimensions().width - MIN_CARD_WIDTH) / 2 - SCREEN_MARGIN;
  const insets =
    sideSpace < 0
      ? { marginHorizontal: sideSpace }
      : { paddingHorizontal: Math.min(sideSpace, MAX_PADDING) };

  return (
    <Card isPadded={false} style={insets}>
      <HStack aria-hidden style={styles.weekdays}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <VStack key={weekday} fill>
            <ChartText align="center">{formatWeekday(weekday, "EEEEE")}</ChartText>
          </VStack>
        ))}
      </HStack>
      <View role="radiogroup" aria-label={formatMonth(grid.month, today)}>
        {grid.weeks.map((week, rowIndex) => (
          <HStack key={rowIndex}>
            {week.map((day, columnIndex) => (
              <VStack key={columnIndex} fill>
                {day && (
                  <DayCell
                    {...day}
                    currency={currency}
                    isResetDay={resetDates.has(day.date)}
                    isSelected={day.date === selectedDate}
                    onSelect={onSelectDate}
                  />
                )}
              </VStack>
            ))}
          </HStack>
        ))}
      </View>
      <HStack gap="sm" style={styles.legend}>
        <ResetMarker color="accent" />
        <VStack fill aria-hidden>
          <AppText variant="caption" color="textSecondary" maxScale={1.4}>
            Reset day
          </AppText>
        </VStack>
        {targetMonths.current !== null && (
          <Chip label="Today" accessibilityLabel="Back to today" onPress={onShowToday} />
        )}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  legend: {
    minHeight: 36,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
