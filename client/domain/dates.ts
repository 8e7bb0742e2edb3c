/**
 * Calendar arithmetic on local dates. All calculations use UTC day numbers, so neither the device's
 * time zone nor a clock change affects a result.
 */

/** A local calendar day, `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** `monthNumber` is 1 to 12. */
export function buildDate(year: number, monthNumber: number, dayOfMonth: number): IsoDate {
  return `${year}-${String(monthNumber).padStart(2, "0")}-${String(dayOfMonth).padStart(2, "0")}`;
}

export function getYear(date: IsoDate | IsoMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
function getMonthNumber(date: IsoDate | IsoMonth): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

function toUtcMilliseconds(date: IsoDate): number {
  return Date.UTC(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date));
}

function fromUtcMilliseconds(milliseconds: number): IsoDate {
  const instant = new Date(milliseconds);
  return buildDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return buildDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns local noon on `date`. Midnight is avoided because a clock change can skip it. */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date), 12);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromUtcMilliseconds(toUtcMilliseconds(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `endDate - startDate` in days. The result is negative if `endDate` is earlier. */
export function getDayOffset(startDate: IsoDate, endDate: IsoDate): number {
  return (toUtcMilliseconds(endDate) - toUtcMilliseconds(startDate)) / MILLISECONDS_PER_DAY;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayOffset(startDate, endDate) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first <= second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first >= second ? first : second;
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: IsoDate): number {
  return new Date(toUtcMilliseconds(date)).getUTCDay();
}

/** Returns the latest date on or before `date` whose weekday is `firstWeekday`. */
export function getWeekStart(date: IsoDate, firstWeekday: number): IsoDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(
    fromUtcMilliseconds(Date.UTC(getYear(month), getMonthNumber(month) - 1 + monthCount)),
  );
}

/** Returns the difference in calendar months, ignoring the day of the month. */
export function getMonthOffset(start: IsoDate | IsoMonth, end: IsoDate | IsoMonth): number {
  return (
    (getYear(end) - getYear(start)) * MONTHS_PER_YEAR + getMonthNumber(end) - getMonthNumber(start)
  );
}

/** Returns the date of `dayOfMonth` in `month`, clamped to the month's last day. */
export function getClampedDate(month: IsoMonth, dayOfMonth: number): IsoDate {
  const year = getYear(month);
  const monthNumber = getMonthNumber(month);
  const lastDay = new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
  return buildDate(year, monthNumber, Math.min(dayOfMonth, lastDay));
}

/** 29 February becomes 28 February in a common year. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return getClampedDate(
    addMonths(getMonth(date), yearCount * MONTHS_PER_YEAR),
    getDayOfMonth(date),
  );
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: getClampedDate(month, 1), endDate: getClampedDate(month, 31) };
}
