import { divideFloor, sumValues } from "./arithmetic";
import {
  isBillPayment,
  listOverdueOccurrences,
  listUnpaidOccurrences,
  sumOccurrences,
  type BillOccurrence,
  type PaidDueDates,
} from "./bills";
import { addDays, countDays, getLaterDate, listDates, type DateRange, type IsoDate } from "./dates";
import { filterEntriesByRange, getSignedAmount } from "./entries";
import { getPeriod } from "./ledger";
import { listPeriodRanges } from "./periods";
import type { Bill } from "./schemas/bill";
import type { Entry } from "./schemas/entry";
import type { MoneyList } from "./schemas/list";
import { sumSpending } from "./spending";

const MAX_SAMPLE_DAY_COUNT = 28;
export const MIN_SAMPLE_DAY_COUNT = 7;

interface ForecastInput {
  list: MoneyList;
  entries: readonly Entry[];
  /** The bills of every list, and those without one. */
  bills: readonly Bill[];
  paidDueDates: PaidDueDates;
  today: IsoDate;
  dayCount: number;
}

interface SpendingSample {
  dayCount: number;
  totalMinor: number;
  /** Rounded down, for display. The projection uses the exact ratio. */
  dailyAverageMinor: number;
}

interface ForecastReset {
  allowanceMinor: number;
  carryOver: boolean;
  /** The signed total of the entries already stored in the new period, after traveling west. */
  entryTotalMinor: number;
}

export interface ForecastDay {
  date: IsoDate;
  /** The balance at the end of the day. */
  balanceMinor: number;
  reset: ForecastReset | null;
  bills: BillOccurrence[];
}

export interface Forecast {
  /** Today, then `dayCount` more days. */
  days: ForecastDay[];
  endDay: ForecastDay;
  /** The earliest day with the lowest balance. */
  lowestDay: ForecastDay;
  firstNegativeDay: ForecastDay | null;
  startingMinor: number;
  allowanceCount: number;
  allowanceTotalMinor: number;
  /** The signed total of the balances that resets without carry-over discard. */
  discardedMinor: number;
  /** Null for a list younger than `MIN_SAMPLE_DAY_COUNT` days. */
  spendingSample: SpendingSample | null;
  spendingTotalMinor: number;
  includedBills: BillOccurrence[];
  billTotalMinor: number;
  /** Not subtracted, like `unlinkedBills`. */
  overdueBills: BillOccurrence[];
  unlinkedBills: BillOccurrence[];
}

function getSpendingSample(entries: readonly Entry[], range: DateRange): SpendingSample | null {
  const dayCount = countDays(range);
  if (dayCount < MIN_SAMPLE_DAY_COUNT) return null;
  const totalMinor = sumSpending(
    entries.filter((entry) => !isBillPayment(entry)),
    range,
  );
  return { dayCount, totalMinor, dailyAverageMinor: divideFloor(totalMinor, dayCount) };
}

/** Returns the spending of the next `dayCount` days. It rounds once, so no error accumulates. */
function projectSpending(sample: SpendingSample | null, dayCount: number): number {
  return sample && dayCount > 0 ? divideFloor(sample.totalMinor * dayCount, sample.dayCount) : 0;
}

function getResetsByDate(
  list: MoneyList,
  entries: readonly Entry[],
  range: DateRange,
): Map<IsoDate, ForecastReset> {
  const resetsByDate = new Map<IsoDate, ForecastReset>();
  for (const period of listPeriodRanges(list, range)) {
    if (period.startDate < range.startDate) continue;
    const { allowanceMinor, carryOver } = period.settings;
    const entryTotalMinor = sumValues(filterEntriesByRange(entries, period).map(getSignedAmount));
    resetsByDate.set(period.startDate, { allowanceMinor, carryOver, entryTotalMinor });
  }
  return resetsByDate;
}

/** Projects a list's balance. Today loses only its unpaid bills; spending begins tomorrow. */
export function getForecast({
  list,
  entries,
  bills,
  paidDueDates,
  today,
  dayCount,
}: ForecastInput): Forecast {
  const endDate = addDays(today, dayCount);
  const sampleStartDate = getLaterDate(list.startDate, addDays(today, 1 - MAX_SAMPLE_DAY_COUNT));
  const recentEntries = entries.filter(({ date }) => date >= sampleStartDate);
  const sample = getSpendingSample(recentEntries, { startDate: sampleStartDate, endDate: today });
  const resetsByDate = getResetsByDate(list, recentEntries, {
    startDate: addDays(today, 1),
    endDate,
  });
  const listBills = bills.filter(({ listId }) => listId === list.id);
  const includedBills = listUnpaidOccurrences(listBills, paidDueDates, {
    startDate: getLaterDate(today, list.startDate),
    endDate,
  });
  const startingMinor = today < list.startDate ? 0 : getPeriod(list, entries, today).remainingMinor;

  let balanceMinor = startingMinor;
  let discardedMinor = 0;
  const days = listDates({ startDate: today, endDate }).map((date, dayIndex) => {
    const reset = resetsByDate.get(date) ?? null;
    const dueBills = includedBills.filter(({ dueDate }) => dueDate === date);
    if (reset?.carryOver === false) {
      discardedMinor += balanceMinor;
      balanceMinor = 0;
    }
    if (reset) balanceMinor += reset.allowanceMinor + reset.entryTotalMinor;
    balanceMinor -= sumOccurrences(dueBills);
    balanceMinor -= projectSpending(sample, dayIndex) - projectSpending(sample, dayIndex - 1);
    return { date, balanceMinor, reset, bills: dueBills };
  });

  const resets = [...resetsByDate.values()];
  return {
    days,
    endDay: days[dayCount],
    lowestDay: days.reduce((lowest, day) =>
      day.balanceMinor < lowest.balanceMinor ? day : lowest,
    ),
    firstNegativeDay: days.find((day) => day.balanceMinor < 0) ?? null,
    startingMinor,
    allowanceCount: resets.filter((reset) => reset.allowanceMinor > 0).length,
    allowanceTotalMinor: sumValues(resets.map((reset) => reset.allowanceMinor)),
    discardedMinor,
    spendingSample: sample,
    spendingTotalMinor: projectSpending(sample, dayCount),
    includedBills,
    billTotalMinor: sumOccurrences(includedBills),
    overdueBills: listOverdueOccurrences(listBills, paidDueDates, today),
    unlinkedBills: listUnpaidOccurrences(
      bills.filter(({ listId }) => listId === null),
      paidDueDates,
      { startDate: today, endDate },
    ),
  };
}
