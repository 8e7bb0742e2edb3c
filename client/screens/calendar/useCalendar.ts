import { useMemo, useState } from "react";

import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthRange,
  type IsoDate,
  type IsoMonth,
} from "@/domain/dates";
import { compareEntries } from "@/domain/entries";
import {
  getMonthBounds,
  getMonthGrid,
  getResetDates,
  type MonthGrid,
} from "@/domain/reports/calendar";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { groupSpending } from "@/domain/spending";
import { useEntriesByList } from "@/hooks/useListEntries";
import type { TabParamList } from "@/navigation/routes";

import type { ListSelection } from "../shared/useListSelection";

export interface CalendarState {
  /** The selected list, or every list of the selected currency. */
  displayedLists: MoneyList[];
  currency: string;
  grid: MonthGrid;
  resetDates: ReadonlySet<IsoDate>;
  /** Each is null if that month is out of bounds or already displayed. */
  targetMonths: Record<"previous" | "next" | "current", IsoMonth | null>;
  selectedDate: IsoDate;
  /** Oldest first. */
  selectedEntries: Entry[];
  /** Null selects today, or the latest entry's day in another month. */
  selectDate: (date: IsoDate | null) => void;
}

function resolveSelectedDate(
  month: IsoMonth,
  monthEntries: readonly Entry[],
  pickedDate: IsoDate | null,
  today: IsoDate,
): IsoDate {
  if (pickedDate && getMonth(pickedDate) === month) return pickedDate;
  if (getMonth(today) === month) return today;
  return monthEntries.at(-1)?.date ?? getMonthRange(month).startDate;
}

export function useCalendar(
  { lists, selectedList }: ListSelection,
  { currency, month: requestedMonth }: TabParamList["Calendar"] = {},
): CalendarState {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const entriesByList = useEntriesByList();
  const [pickedDate, selectDate] = useState<IsoDate | null>(null);

  const displayedLists = useMemo(() => {
    const currencyLists = lists.filter((list) => list.currency === currency);
    return currencyLists.length > 0 ? currencyLists : [selectedList];
  }, [lists, selectedList, currency]);
  const { firstMonth, lastMonth } = getMonthBounds(displayedLists, today);
  const month = getEarlierDate(
    getLaterDate(requestedMonth ?? getMonth(today), firstMonth),
    lastMonth,
  );
  const getTargetMonth = (target: IsoMonth): IsoMonth | null =>
    target !== month && target >= firstMonth && target <= lastMonth ? target : null;

  const { monthEntries, grid, resetDates } = useMemo(() => {
    const entries = displayedLists
      .flatMap(({ id }) => entriesByList[id]?.[month] ?? [])
      .sort(compareEntries);
    const spentMinorByDate = groupSpending(entries, (entry) => entry.date);
    return {
      monthEntries: entries,
      grid: getMonthGrid(month, spentMinorByDate, firstWeekday),
      resetDates: getResetDates(displayedLists, month),
    };
  }, [displayedLists, entriesByList, month, firstWeekday]);

  const selectedDate = resolveSelectedDate(month, monthEntries, pickedDate, today);
  const selectedEntries = useMemo(
    () => monthEntries.filter((entry) => entry.date === selectedDate),
    [monthEntries, selectedDate],
  );

  return {
    displayedLists,
    currency: displayedLists[0].currency,
    grid,
    resetDates,
    targetMonths: {
      previous: getTargetMonth(addMonths(month, -1)),
      next: getTargetMonth(addMonths(month, 1)),
      current: getTargetMonth(getMonth(today)),
    },
    selectedDate,
    selectedEntries,
    selectDate,
  };
}
