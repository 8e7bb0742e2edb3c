import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { DAYS_PER_WEEK, listWeekdays } from "@/domain/dates";
import { formatWeekday } from "@/domain/format/dateFormat";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface WeekdayPickerProps {
  /** "radio" for a single choice, "checkbox" for several. */
  role: "radio" | "checkbox";
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
}

const DAY_INSET = 3;

/** Spans the screen's content width. On a narrow phone it enters the margins to keep its touch size. */
export function WeekdayPicker({
  role,
  selectedWeekdays,
  onPress,
}: WeekdayPickerProps): ReactElement {
  const theme = useTheme();
  const { firstWeekday } = useLocale();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const overflow = Math.max((DAYS_PER_WEEK * MIN_TOUCH_SIZE - contentWidth) / 2, DAY_INSET);

  return (
    <View style={[styles.row, { marginHorizontal: -overflow }]}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday)}
            onPress={() => onPress(weekday)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.day,
                { backgroundColor: isSelected ? theme.inverseSurface : theme.surfaceVariant },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? "onInverse" : "textPrimary"}
                maxScale={1.4}
              >
                {formatWeekday(weekday, "EEEEEE")}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  touchTarget: { flex: 1, padding: DAY_INSET },
  day: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
