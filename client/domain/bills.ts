import { sumValues } from "./arithmetic";
import {
  addDays,
  addMonths,
  addYears,
  DAYS_PER_WEEK,
  getClampedDate,
  getDayOffset,
  getLaterDate,
  getMonth,
  getMonthOffset,
  type DateRange,
  type IsoDate,
} from "./dates";
import type { Bill } from "./schemas/bill";
import type { Entry } from "./schemas/entry";

export interface BillOccurrence {
  bill: Bill;
  dueDate: IsoDate;
}

/** The due dates that have a payment, by bill id. */
export type PaidDueDates = ReadonlyMap<string, ReadonlySet<IsoDate>>;

const MONTH_STEP_BY_REPEAT = { monthly: 1, yearly: 12 };

/** Returns the first scheduled date on or after `date`, whether or not the bill is active. */
export function getNextDueDate({ firstDueDate, dueDay, repeat }: Bill, date: IsoDate): IsoDate {
  const earliestDate = getLaterDate(date, firstDueDate);
  if (repeat === "weekly") {
    const weekCount = Math.ceil(getDayOffset(firstDueDate, earliestDate) / DAYS_PER_WEEK);
    return addDays(firstDueDate, weekCount * DAYS_PER_WEEK);
  }

  const monthStep = MONTH_STEP_BY_REPEAT[repeat];
  const stepCount = Math.ceil(getMonthOffset(firstDueDate, earliestDate) / monthStep);
  const month = addMonths(getMonth(firstDueDate), stepCount * monthStep);
  const dueDate = getClampedDate(month, dueDay);
  return dueDate >= earliestDate ? dueDate : getClampedDate(addMonths(month, monthStep), dueDay);
}

/** Returns the due dates from `startDate` to `endDate`, both inclusive. A paused bill has none. */
export function getBillDueDates(bill: Bill, startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  if (!bill.active) return [];
  const dueDates: IsoDate[] = [];
  let dueDate = getNextDueDate(bill, startDate);
  while (dueDate <= endDate) {
    dueDates.push(dueDate);
    dueDate = getNextDueDate(bill, addDays(dueDate, 1));
  }
  return dueDates;
}

/** A payment keeps its `billDueDate` after its bill is deleted. */
export function isBillPayment(entry: Entry): boolean {
  return entry.type === "purchase" && entry.billDueDate !== null;
}

export function getPaidDueDates(entries: readonly Entry[]): PaidDueDates {
  const paidDueDates = new Map<string, Set<IsoDate>>();
  for (const { billId, billDueDate } of entries.filter(isBillPayment)) {
    if (billId === null || billDueDate === null) continue;
    paidDueDates.set(billId, (paidDueDates.get(billId) ?? new Set<IsoDate>()).add(billDueDate));
  }
  return paidDueDates;
}

/**
 * Returns the date that the next payment is for: the latest date before `today` if it is unpaid,
 * otherwise the first unpaid date from `today` on. Older unpaid dates do not accumulate, because
 * the user may have recorded them as ordinary purchases.
 */
export function getPayableDueDate(bill: Bill, paidDueDates: PaidDueDates, today: IsoDate): IsoDate {
  const yesterday = addDays(today, -1);
  const previousDueDate = getBillDueDates(bill, addYears(yesterday, -1), yesterday).at(-1);
  const nextDueDate = getNextDueDate(bill, today);

  let dueDate = nextDueDate === today ? today : (previousDueDate ?? nextDueDate);
  while (paidDueDates.get(bill.id)?.has(dueDate))
    dueDate = getNextDueDate(bill, addDays(dueDate, 1));
  return dueDate;
}

export function compareOccurrences(first: BillOccurrence, second: BillOccurrence): number {
  return getDayOffset(second.dueDate, first.dueDate);
}

/** Returns each bill with its `getPayableDueDate`, earliest first. */
export function listPayableOccurrences(
  bills: readonly Bill[],
  paidDueDates: PaidDueDates,
  today: IsoDate,
): BillOccurrence[] {
  return bills
    .map((bill) => ({ bill, dueDate: getPayableDueDate(bill, paidDueDates, today) }))
    .sort(compareOccurrences);
}

export function listOverdueOccurrences(
  bills: readonly Bill[],
  paidDueDates: PaidDueDates,
  today: IsoDate,
): BillOccurrence[] {
  return listPayableOccurrences(bills, paidDueDates, today).filter(
    ({ dueDate }) => dueDate < today,
  );
}

/** Returns every unpaid due date within `range`, earliest first. */
export function listUnpaidOccurrences(
  bills: readonly Bill[],
  paidDueDates: PaidDueDates,
  { startDate, endDate }: DateRange,
): BillOccurrence[] {
  return bills
    .flatMap((bill) =>
      getBillDueDates(bill, startDate, endDate)
        .filter((dueDate) => !paidDueDates.get(bill.id)?.has(dueDate))
        .map((dueDate) => ({ bill, dueDate })),
    )
    .sort(compareOccurrences);
}

/** Returns the overdue occurrences, then the unpaid ones from `today` to `endDate`. */
export function listOutstandingOccurrences(
  bills: readonly Bill[],
  paidDueDates: PaidDueDates,
  today: IsoDate,
  endDate: IsoDate,
): BillOccurrence[] {
  return [
    ...listOverdueOccurrences(bills, paidDueDates, today),
    ...listUnpaidOccurrences(bills, paidDueDates, { startDate: today, endDate }),
  ];
}

/** `occurrences` must share one currency. */
export function sumOccurrences(occurrences: readonly BillOccurrence[]): number {
  return sumValues(occurrences.map(({ bill }) => bill.amountMinor));
}

export function sumOccurrencesByCurrency(
  occurrences: readonly BillOccurrence[],
): { currency: string; totalMinor: number }[] {
  return [...new Set(occurrences.map(({ bill }) => bill.currency))].map((currency) => ({
    currency,
    totalMinor: sumOccurrences(occurrences.filter(({ bill }) => bill.currency === currency)),
  }));
}

/** Returns the bill without the occurrence and those before it. The schedule is unchanged. */
export function skipOccurrence({ bill, dueDate }: BillOccurrence): Bill {
  return { ...bill, firstDueDate: getNextDueDate(bill, addDays(dueDate, 1)) };
}

/** Reactivates a bill without making the dates of its pause overdue. */
export function resumeBill(bill: Bill, today: IsoDate): Bill {
  return { ...bill, active: true, firstDueDate: getNextDueDate(bill, today) };
}
