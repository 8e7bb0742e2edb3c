import { useCallback, type ReactElement } from "react";
import { View } from "react-native";

import { EntryList } from "@/components/EntryList";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getYear, type IsoDate, type IsoMonth } from "@/domain/dates";
import { formatMonthName } from "@/domain/reports/yearOverview";
import type { Entry } from "@/domain/schemas/entry";
import type { RootStackScreenProps, TabScreenProps } from "@/navigation/routes";

import { DayHeader } from "./DayHeader";
import { MonthCard } from "./MonthCard";
import { ScopeChip } from "./ScopeChip";
import { useCalendar } from "./useCalendar";
import { useDayScroll } from "./useDayScroll";
import { ListEntryRow } from "../shared/ListEntryRow";
import { NoListsState } from "../shared/NoListsState";
import { SpendingHeader } from "../shared/SpendingHeader";
import { useListSelection, type ListSelection } from "../shared/useListSelection";

type CalendarScreenProps = TabScreenProps<"Calendar"> | RootStackScreenProps<"CalendarMonth">;

function Calendar({
  selection,
  navigation,
  route,
}: CalendarScreenProps & { selection: ListSelection }): ReactElement {
  const calendar = useCalendar(selection, route.params);
  const { displayedLists, grid, targetMonths, selectDate } = calendar;
  const { listRef, measureDayHeader, scrollToDay } = useDayScroll();
  const isCurrentYear = getYear(grid.month) === getYear(useToday());

  const showDate = useCallback(
    (date: IsoDate) => {
      selectDate(date);
      scrollToDay();
    },
    [selectDate, scrollToDay],
  );

  /** Null follows the current month across midnight. */
  function showMonth(month: IsoMonth | null): void {
    selectDate(null);
    navigation.setParams({ month: month ?? undefined });
  }

  function renderRow(entry: Entry): ReactElement {
    const [list] = displayedLists.filter(({ id }) => id === entry.listId);
    return <ListEntryRow entry={entry} list={list} hasListName={displayedLists.length > 1} />;
  }

  return (
    <EntryList
      listRef={listRef}
      entries={calendar.selectedEntries}
      renderRow={renderRow}
      hasDayLabels={false}
      header={
        <VStack gap="md">
          <SpendingHeader
            spentMinor={grid.spentMinor}
            currency={calendar.currency}
            // The short form keeps the sentence on one line, so the arrows below it do not move.
            rangeName={formatMonthName(grid.month, isCurrentYear ? "MMMM" : "MMM yyyy")}
            listChip={
              <ScopeChip
                lists={selection.lists}
                displayedLists={displayedLists}
                onChange={(scope) => navigation.setParams(scope)}
              />
            }
            unitName="month"
            hasPrevious={targetMonths.previous !== null}
            hasNext={targetMonths.next !== null}
            onStep={(offset) => showMonth(offset < 0 ? targetMonths.previous : targetMonths.next)}
          />
          <MonthCard
            calendar={calendar}
            onSelectDate={showDate}
            onShowToday={() => showMonth(null)}
          />
          <View onLayout={measureDayHeader}>
            <DayHeader calendar={calendar} />
          </View>
        </VStack>
      }
    />
  );
}

export function CalendarScreen(props: CalendarScreenProps): ReactElement {
  const selection = useListSelection(props.route.params?.listId);

  return (
    <Screen
      title="Calendar"
      kind={props.route.name === "Calendar" ? "tab" : "pushed"}
      isScrollable={!selection}
    >
      {selection ? (
        <Calendar {...props} selection={selection} />
      ) : (
        <NoListsState message="Each day will show what you spent, and when your allowance resets." />
      )}
    </Screen>
  );
}
