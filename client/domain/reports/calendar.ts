import { getFillRatio, sumValues } from "../arithmetic";
import {
  addYears,
  DAYS_PER_WEEK,
  getDayOffset,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthRange,
  getWeekStart,
  isInRange,
  listDates,
  type IsoDate,
  type IsoMonth,
} from "../dates";
import { getBalanceDate } from "../ledger";
import { listPeriodRanges } from "../periods";
import type { MoneyList } from "../schemas/list";

export interface CalendarDay {
  date: IsoDate;
  spentMinor: number;
  /** 0 without spending, otherwise 1 to `MAX_SPENDING_LEVEL`. */
  spendingLevel: number;
}

export interface MonthGrid {
  month: IsoMonth;
  spentMinor: number;
  /** Rows of seven cells. A cell outside the month is null. */
  weeks: (CalendarDay | null)[][];
}

const MAX_SPENDING_LEVEL = 4;

/** The square root keeps ordinary days distinguishable beside one large purchase. */
function getSpendingLevel(spentMinor: number, maxSpentMinor: number): number {
  return Math.ceil(Math.sqrt(getFillRatio(spentMinor, maxSpentMinor)) * MAX_SPENDING_LEVEL);
}

/** Spending levels are relative to the highest day in `spentMinorByDate`. */
export function getMonthGrid(
  month: IsoMonth,
  spentMinorByDate: ReadonlyMap<IsoDate, number>,
  firstWeekday: number,
): MonthGrid {
  const range = getMonthRange(month);
  const maxSpentMinor = Math.max(0, ...spentMinorByDate.values());
  const days = listDates(range).map((date) => {
    const spentMinor = spentMinorByDate.get(date) ?? 0;
    return { date, spentMinor, spendingLevel: getSpendingLevel(spentMinor, maxSpentMinor) };
  });
  const firstColumn = getDayOffset(getWeekStart(range.startDate, firstWeekday), range.startDate);
  const weekCount = Math.ceil((firstColumn + days.length) / DAYS_PER_WEEK);

  return {
    month,
    spentMinor: sumValues(days.map((day) => day.spentMinor)),
    weeks: Array.from({ length: weekCount }, (_week, row) =>
      Array.from(
        { length: DAYS_PER_WEEK },
        (_cell, column) => days[row * DAYS_PER_WEEK + column - firstColumn] ?? null,
      ),
    ),
  };
}

/** Returns the days of `month` on which a period of one of `lists` begins. */
export function getResetDates(lists: readonly MoneyList[], month: IsoMonth): Set<IsoDate> {
  const range = getMonthRange(month);
  return new Set(
    lists.flatMap((list) =>
      listPeriodRanges(list, range)
        .map((period) => period.startDate)
        .filter((date) => isInRange(date, range) && date <= (list.archivedDate ?? date)),
    ),
  );
}

/** Returns the months from the earliest start to a year ahead, or to the archiving of every list. */
export function getMonthBounds(
  lists: readonly MoneyList[],
  today: IsoDate,
): { firstMonth: IsoMonth; lastMonth: IsoMonth } {
  const firstDates = lists.map((list) =>
    getEarlierDate(list.startDate, getBalanceDate(list, today)),
  );
  const lastDates = lists.map((list) => list.archivedDate ?? addYears(today, 1));
  return {
    firstMonth: getMonth(firstDates.reduce(getEarlierDate)),
    lastMonth: getMonth(lastDates.reduce(getLaterDate)),
  };
}

export function canAddEntry(list: MoneyList, date: IsoDate, today: IsoDate): boolean {
  return !list.archived && isInRange(date, { startDate: list.startDate, endDate: today });
}

/** Returns each currency that at least two of `lists` use. */
export function getSharedCurrencies(lists: readonly MoneyList[]): string[] {
  const currencies = lists.map((list) => list.currency);
  return [...new Set(currencies.filter((currency, index) => currencies.indexOf(currency) < index))];
}
