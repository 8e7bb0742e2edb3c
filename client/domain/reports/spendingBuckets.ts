import {
  addDays,
  countDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getMonth,
  getMonthRange,
  getWeekStart,
  type DateRange,
  type IsoDate,
} from "../dates";

export type BucketUnit = "day" | "week" | "month";

/** One point of a spending trend. */
export interface SpendingBucket extends DateRange {
  spentMinor: number;
  /** True if the range covers only some days of this week or month. */
  isPartial: boolean;
}

/** Beyond two years, weekly points are too close together to show a trend. */
const MAX_WEEKLY_DAY_COUNT = 731;

export function getBucketUnit(range: DateRange): BucketUnit {
  const dayCount = countDays(range);
  if (dayCount <= DAYS_PER_WEEK) return "day";
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? "week" : "month";
}

function getUnitRange(date: IsoDate, unit: BucketUnit, firstWeekday: number): DateRange {
  if (unit === "day") return { startDate: date, endDate: date };
  if (unit === "month") return getMonthRange(getMonth(date));
  const startDate = getWeekStart(date, firstWeekday);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Divides `range` into consecutive buckets. Every key of `spentMinorByDate` must lie within it. */
export function getSpendingBuckets(
  spentMinorByDate: ReadonlyMap<IsoDate, number>,
  range: DateRange,
  firstWeekday: number,
): SpendingBucket[] {
  const unit = getBucketUnit(range);
  const buckets: SpendingBucket[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const unitRange = getUnitRange(startDate, unit, firstWeekday);
    const endDate = getEarlierDate(unitRange.endDate, range.endDate);
    const isPartial = startDate > unitRange.startDate || endDate < unitRange.endDate;
    buckets.push({ startDate, endDate, spentMinor: 0, isPartial });
    startDate = addDays(endDate, 1);
  }

  let bucketIndex = 0;
  for (const date of [...spentMinorByDate.keys()].sort()) {
    while (buckets[bucketIndex].endDate < date) bucketIndex++;
    buckets[bucketIndex].spentMinor += spentMinorByDate.get(date) ?? 0;
  }
  return buckets;
}
