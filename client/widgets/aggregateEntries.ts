import type { DateRange } from "@/domain/dates";
import { getCarryOverChain } from "@/domain/ledger";
import { getNextResetDate, getPeriodRange, listPeriodRanges } from "@/domain/periods";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";

/**
 * Merges `entries`, in one pass, into one total per entry type for each period of `range` and for
 * the history that carries into it. For every date of `range`, `getListSummary` returns the same
 * figures from the totals as from `entries`. `list` must not be archived.
 */
export function aggregateEntries(
  list: MoneyList,
  entries: readonly Entry[],
  range: DateRange,
): Entry[] {
  const boundaryDates = [
    getCarryOverChain(list, range.startDate).startDate,
    ...listPeriodRanges(list, range).map(({ startDate }) => startDate),
    getNextResetDate(getPeriodRange(list, range.endDate)),
  ];
  const buckets = boundaryDates.map((): Entry[] => []);

  for (const entry of entries) {
    const bucketIndex = boundaryDates.findIndex((date) => date > entry.date) - 1;
    if (bucketIndex < 0) continue;

    const total = buckets[bucketIndex].find(
      ({ type, isAdjustment }) => type === entry.type && isAdjustment === entry.isAdjustment,
    );
    if (total) total.amountMinor += entry.amountMinor;
    else buckets[bucketIndex].push({ ...entry });
  }
  return buckets.flat();
}
