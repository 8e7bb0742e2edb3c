import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EntryList } from "@/components/EntryList";
import { Accent, Headline } from "@/components/Headline";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { HStack, VStack } from "@/components/Stack";
import { useToday } from "@/context/TodayContext";
import { getYear, type IsoMonth } from "@/domain/dates";
import { formatMonthName } from "@/domain/reports/yearOverview";
import type { Entry } from "@/domain/schemas/entry";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import type { TabScreenProps } from "@/navigation/routes";

import { DayHeader } from "./DayHeader";
import { MonthCard } from "./MonthCard";
import { ScopeChip } from "./ScopeChip";
import { useCalendar, type CalendarState } from "./useCalendar";
import { ListEntryRow } from "../shared/ListEntryRow";
import { NoListsState } from "../shared/NoListsState";
import { useListSelection, type ListSelection } from "../shared/useListSelection";

function MonthHeadline({ calendar }: { calendar: CalendarState }): ReactElement {
  const today = useToday();
  const { formatAmount } = useMoneyFormat(calendar.currency);
  const { month, spentMinor } = calendar.grid;
  // The short form keeps the sentence on one line, so the arrows below it do not move.
  const monthName = formatMonthName(month, getYear(month) === getYear(today) ? "MMMM" : "MMM yyyy");

  return (
    <Headline aria-live="polite">
      <Accent>{spentMinor > 0 ? formatAmount(spentMinor) : "Nothing"}</Accent> spent in {monthName}.
    </Headline>
  );
}

function Calendar({
  selection,
  navigation,
  route,
}: TabScreenProps<"Calendar"> & { selection: ListSelection }): ReactElement {
  const calendar = useCalendar(selection, route.params);
  const { displayedLists, targetMonths } = calendar;

  /** Null follows the current month across midnight. */
  function showMonth(month: IsoMonth | null): void {
    calendar.selectDate(null);
    navigation.setParams({ month: month ?? undefined });
  }

  function renderRow(entry: Entry): ReactElement {
    const [list] = displayedLists.filter(({ id }) => id === entry.listId);
    return <ListEntryRow entry={entry} list={list} hasListName={displayedLists.length > 1} />;
  }

  return (
    <EntryList
      entries={calendar.selectedEntries}
      renderRow={renderRow}
      hasDayLabels={false}
      header={
        <VStack gap="md">
          <MonthHeadline calendar={calendar} />
          <HStack gap="sm">
            <View style={styles.scope}>
              <ScopeChip
                lists={selection.lists}
                displayedLists={displayedLists}
                onChange={(scope) => navigation.setParams(scope)}
              />
            </View>
            <IconButton
              icon="chevron-left"
              variant="tonal"
              accessibilityLabel="Previous month"
              disabled={targetMonths.previous === null}
              onPress={() => showMonth(targetMonths.previous)}
            />
            <IconButton
              icon="chevron-right"
              variant="tonal"
              accessibilityLabel="Next month"
              disabled={targetMonths.next === null}
              onPress={() => showMonth(targetMonths.next)}
            />
          </HStack>
          <MonthCard calendar={calendar} onShowToday={() => showMonth(null)} />
          <DayHeader calendar={calendar} />
        </VStack>
      }
    />
  );
}

export function CalendarScreen(props: TabScreenProps<"Calendar">): ReactElement {
  const selection = useListSelection(props.route.params?.listId);

  return (
    <Screen title="Calendar" kind="tab" isScrollable={!selection}>
      {selection ? (
        <Calendar {...props} selection={selection} />
      ) : (
        <NoListsState message="Each day will show what you spent, and when your allowance resets." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scope: { flexShrink: 1, marginRight: "auto" } });
