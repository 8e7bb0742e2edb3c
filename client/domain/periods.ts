import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from "./dates";
import { getPeriodIndex, getPeriodStartDate } from "./schedule";
import type { ListSettings, MoneyList } from "./schemas/list";

/** A date range and the settings that are in force throughout it. */
export interface SettingsRange extends DateRange {
  settings: ListSettings;
}

const OPEN_END_DATE = "9999-12-31";

/** Returns one range for each `settingsHistory` item, then an open-ended one for the list itself. */
export function getSettingsRanges(list: MoneyList): SettingsRange[] {
  const ranges: SettingsRange[] = [];
  let startDate = list.startDate;
  for (const item of list.settingsHistory) {
    ranges.push({ startDate, endDate: item.endDate, settings: item });
    startDate = addDays(item.endDate, 1);
  }
  return [...ranges, { startDate, endDate: OPEN_END_DATE, settings: list }];
}

/** Returns the range that contains `date`, or the first range if the list has not started. */
export function getSettingsRange(list: MoneyList, date: IsoDate): SettingsRange {
  const ranges = getSettingsRanges(list);
  return ranges.findLast((range) => range.startDate <= date) ?? ranges[0];
}

function getPeriodRangeAt(
  { settings, startDate, endDate }: SettingsRange,
  periodIndex: number,
): SettingsRange {
  const nextStartDate = getPeriodStartDate(settings, startDate, periodIndex + 1);
  return {
    startDate: getPeriodStartDate(settings, startDate, periodIndex),
    endDate: getEarlierDate(addDays(nextStartDate, -1), endDate),
    settings,
  };
}

/** Returns the number of periods of `range` that begin on or before `date`. */
export function countStartedPeriods(range: SettingsRange, date: IsoDate): number {
  if (date < range.startDate) return 0;
  return getPeriodIndex(range.settings, range.startDate, getEarlierDate(date, range.endDate)) + 1;
}

/** Returns the period that contains `date`, or the first period if the list has not started. */
export function getPeriodRange(list: MoneyList, date: IsoDate): SettingsRange {
  const range = getSettingsRange(list, date);
  return getPeriodRangeAt(range, Math.max(countStartedPeriods(range, date) - 1, 0));
}

/** Returns every period that overlaps `range`, in chronological order. */
export function listPeriodRanges(list: MoneyList, range: DateRange): SettingsRange[] {
  return getSettingsRanges(list).flatMap((settingsRange) => {
    const firstDate = getLaterDate(range.startDate, settingsRange.startDate);
    if (firstDate > getEarlierDate(range.endDate, settingsRange.endDate)) return [];

    const firstIndex = countStartedPeriods(settingsRange, firstDate) - 1;
    const periodCount = countStartedPeriods(settingsRange, range.endDate) - firstIndex;
    return Array.from({ length: periodCount }, (_, offset) =>
      getPeriodRangeAt(settingsRange, firstIndex + offset),
    );
  });
}

export function getNextResetDate(period: DateRange): IsoDate {
  return addDays(period.endDate, 1);
}
