import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChartText } from "@/components/charts/ChartText";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { useToday } from "@/context/TodayContext";
import { getDayOfMonth, type IsoDate } from "@/domain/dates";
import { formatCompactDigits } from "@/domain/format/compactAmount";
import { formatLongDate } from "@/domain/format/dateFormat";
import { formatAmount } from "@/domain/format/moneyFormat";
import type { CalendarDay } from "@/domain/reports/calendar";

import { ResetMarker } from "./ResetMarker";

interface DayCellProps extends CalendarDay {
  currency: string;
  isResetDay: boolean;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

const TINT_OPACITY_BY_LEVEL = [0, 0.07, 0.13, 0.22, 0.33];
/** The number of unscaled monospaced characters that fit in the narrowest cell. */
const CELL_CHARACTER_COUNT = 5.4;

export const DayCell = memo(function DayCell({
  date,
  spentMinor,
  spendingLevel,
  currency,
  isResetDay,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const locale = useLocale();
  const digits = formatCompactDigits(spentMinor, currency, locale);
  const unselectedColor = date > today && spentMinor === 0 ? "textSecondary" : "textPrimary";
  const color = isSelected ? "onInverse" : unselectedColor;
  const cellColors = {
    backgroundColor: isSelected
      ? theme.inverseSurface
      : applyOpacity(theme.accent, TINT_OPACITY_BY_LEVEL[spendingLevel]),
    borderColor: date === today && !isSelected ? theme.accent : "transparent",
  };
  const labelParts = [
    formatLongDate(date, today),
    date === today && "today",
    spentMinor > 0 && `${formatAmount(spentMinor, currency, locale)} spent`,
    isResetDay && "reset day",
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onSelect(date)}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, cellColors]}>
        <AppText variant="title" color={color} maxScale={0.9}>
          {getDayOfMonth(date)}
        </AppText>
        {spentMinor > 0 && (
          <ChartText color={color} maxScale={CELL_CHARACTER_COUNT / Math.max(digits.length, 4)}>
            {digits}
          </ChartText>
        )}
        {isResetDay && (
          <ResetMarker color={isSelected ? "onInverse" : "accent"} style={styles.resetMarker} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchTarget: { padding: 1.5 },
  cell: {
    height: 50,
    alignItems: "center",
    paddingTop: 2,
    borderRadius: RADIUS.cover,
    borderWidth: 1.5,
  },
  resetMarker: { position: "absolute", top: 4, right: 3 },
});
