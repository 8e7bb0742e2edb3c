import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { MascotRemark } from "@/components/MascotRemark";
import { SectionLabel } from "@/components/SectionLabel";
import { HStack, VStack } from "@/components/Stack";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useToday } from "@/context/TodayContext";
import type { IsoDate } from "@/domain/dates";
import { formatLongDate, formatShortDate } from "@/domain/format/dateFormat";
import { canAddEntry } from "@/domain/reports/calendar";

import type { CalendarState } from "./useCalendar";
import { useTargetListPicker } from "../shared/useListPicker";

function getEmptyMessage(
  { displayedLists, selectedDate, resetDates }: CalendarState,
  today: IsoDate,
): string {
  const [list, ...otherLists] = displayedLists;
  if (otherLists.length === 0 && list.archived)
    return "Nothing written down on this day. This list is archived.";
  if (otherLists.length === 0 && selectedDate < list.startDate) {
    const verb = list.startDate > today ? "starts" : "started";
    return `This list ${verb} later, on ${formatShortDate(list.startDate, today)}.`;
  }
  if (selectedDate > today) {
    return resetDates.has(selectedDate)
      ? "Your allowance resets on this day."
      : "This day is still to come.";
  }
  return `Nothing written down ${selectedDate === today ? "today" : "on this day"}.`;
}

/** The selected day's name, the button that adds an entry on it, and a remark if it has none. */
export function DayHeader({ calendar }: { calendar: CalendarState }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const pickTargetList = useTargetListPicker();
  const { displayedLists, selectedDate, selectedEntries } = calendar;
  const writableLists = displayedLists.filter((list) => canAddEntry(list, selectedDate, today));
  const dayName = formatLongDate(selectedDate, today);

  async function addEntry(): Promise<void> {
    const listId = await pickTargetList(writableLists);
    if (listId) navigation.navigate("EntryEditor", { listId, preset: { date: selectedDate } });
  }

  return (
    <VStack>
      <HStack gap="sm" style={styles.row}>
        <SectionLabel style={styles.label}>{dayName}</SectionLabel>
        {writableLists.length > 0 && (
          <Chip
            label="Add"
            icon="plus"
            accessibilityLabel={`Add an entry on ${dayName}`}
            onPress={addEntry}
          />
        )}
      </HStack>
      {selectedEntries.length === 0 && (
        <MascotRemark>{getEmptyMessage(calendar, today)}</MascotRemark>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginBottom: SPACING.sm },
  label: { flex: 1 },
});
