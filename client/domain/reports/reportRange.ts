/** The date ranges that Insights and the Money Story offer for a list. */

import {
  addDays,
  addYears,
  countDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getWeekStart,
  type DateRange,
  type IsoDate,
} from "../dates";
import { formatDate, formatShortDate } from "../format/dateFormat";
import { getPeriodLabels } from "../format/scheduleText";
import { capitalizeText, formatCount } from "../format/text";
import { getBalanceDate } from "../ledger";
import type { Locale } from "../locale";
import { getPeriodRange, getSettingsRange } from "../periods";
import type { Entry } from "../schemas/entry";
import type { MoneyList } from "../schemas/list";

export const RANGE_PRESETS = ["period", "4weeks", "12weeks", "52weeks", "all"] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];
export type RangeSelection = RangePreset | DateRange;

export interface ReportContext {
  list: MoneyList;
  /** The list's entries, oldest first. */
  entries: readonly Entry[];
  today: IsoDate;
  locale: Locale;
}

const WEEK_COUNTS = { "4weeks": 4, "12weeks": 12, "52weeks": 52 };

/** Returns the days from the list's start to today, or to its archiving, or to a later entry. */
export function getRecordedRange({ list, entries, today }: ReportContext): DateRange {
  const lastEntryDate = entries.at(-1)?.date ?? list.startDate;
  return {
    startDate: list.startDate,
    endDate: [getBalanceDate(list, today), lastEntryDate].reduce(getLaterDate, list.startDate),
  };
}

/** Weeks begin on the list's reset weekday, so that they match its periods, or else as the region's do. */
export function getFirstWeekday({ list, locale }: ReportContext, date: IsoDate): number {
  return getSettingsRange(list, date).settings.resetWeekday ?? locale.firstWeekday;
}

function getPresetRange(preset: RangePreset, context: ReportContext): DateRange {
  const { list, today } = context;
  if (preset === "all") return getRecordedRange(context);
  if (preset === "period") return getPeriodRange(list, getBalanceDate(list, today));

  const { endDate } = getRecordedRange(context);
  const lastWeekStart = getWeekStart(endDate, getFirstWeekday(context, endDate));
  return { startDate: addDays(lastWeekStart, (1 - WEEK_COUNTS[preset]) * DAYS_PER_WEEK), endDate };
}

/** Returns the dates of `selection`, clamped to the list's recorded range. */
export function resolveRange(selection: RangeSelection, context: ReportContext): DateRange {
  const bounds = getRecordedRange(context);
  const range = typeof selection === "string" ? getPresetRange(selection, context) : selection;
  const clampDate = (date: IsoDate): IsoDate =>
    getEarlierDate(getLaterDate(date, bounds.startDate), bounds.endDate);
  return { startDate: clampDate(range.startDate), endDate: clampDate(range.endDate) };
}

export function getPresetLabel(preset: RangePreset, { list, today }: ReportContext): string {
  if (preset === "all") return "All time";
  if (preset !== "period")
    return `${list.archived ? "Final" : "Last"} ${WEEK_COUNTS[preset]} weeks`;

  const { settings } = getSettingsRange(list, getBalanceDate(list, today));
  const { noun, current } = getPeriodLabels(settings.interval);
  return list.archived ? `Final ${noun}` : capitalizeText(current);
}

/** Returns the words that follow an amount: "on 4 Jan", "in 10 days" or "in 3 weeks". */
export function describeDuration(range: DateRange, today: IsoDate): string {
  const dayCount = countDays(range);
  if (dayCount === 1) return `on ${formatShortDate(range.startDate, today)}`;
  return dayCount % DAYS_PER_WEEK === 0
    ? `in ${formatCount(dayCount / DAYS_PER_WEEK, "week")}`
    : `in ${formatCount(dayCount, "day")}`;
}

/** Like `describeDuration`, but a range that reaches today reads "this week" or "since 21 Dec". */
export function describeRange(range: DateRange, { list, today }: ReportContext): string {
  if (range.endDate >= today) {
    const period = getPeriodRange(list, today);
    const isCurrentPeriod = range.startDate === period.startDate && range.endDate <= period.endDate;
    if (isCurrentPeriod) return getPeriodLabels(period.settings.interval).current;
    const pattern = range.startDate > addYears(today, -1) ? "d MMM" : "d MMM yyyy";
    if (range.startDate < today) return `since ${formatDate(range.startDate, pattern)}`;
  }
  return describeDuration(range, today);
}
