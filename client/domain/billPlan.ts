import {
  compareOccurrences,
  getNextDueDate,
  listOutstandingOccurrences,
  listPayableOccurrences,
  type BillOccurrence,
  type PaidDueDates,
} from "./bills";
import { addDays, DAYS_PER_WEEK, getLaterDate, type IsoDate } from "./dates";
import type { Bill } from "./schemas/bill";
import type { MoneyList } from "./schemas/list";

export const BILL_PLAN_DAY_COUNT = 30;

/** Each bill is in exactly one of `dueSoon`, `dueLater` and `inactive`. */
export interface BillPlan {
  /** Overdue, or due within a week. */
  dueSoon: BillOccurrence[];
  dueLater: BillOccurrence[];
  /** Paused, or linked to an archived list. */
  inactive: BillOccurrence[];
  /** Every payment still to make within `BILL_PLAN_DAY_COUNT` days. */
  outstanding: BillOccurrence[];
}

export function getBillPlan(
  bills: readonly Bill[],
  archivedLists: readonly MoneyList[],
  paidDueDates: PaidDueDates,
  today: IsoDate,
): BillPlan {
  const activeBills = bills.filter(
    (bill) => bill.active && !archivedLists.some(({ id }) => id === bill.listId),
  );
  const inactiveBills = bills.filter((bill) => !activeBills.includes(bill));
  const occurrences = listPayableOccurrences(activeBills, paidDueDates, today);
  const dueSoonEndDate = addDays(today, DAYS_PER_WEEK);
  const endDate = addDays(today, BILL_PLAN_DAY_COUNT);

  return {
    dueSoon: occurrences.filter(({ dueDate }) => dueDate <= dueSoonEndDate),
    dueLater: occurrences.filter(({ dueDate }) => dueDate > dueSoonEndDate),
    inactive: listPayableOccurrences(inactiveBills, paidDueDates, today),
    outstanding: listOutstandingOccurrences(activeBills, paidDueDates, today, endDate),
  };
}

/** Returns each active bill's first unpaid occurrence on or after `today`, earliest first. */
export function listUpcomingOccurrences(plan: BillPlan, today: IsoDate): BillOccurrence[] {
  return [...plan.dueSoon, ...plan.dueLater]
    .map(({ bill, dueDate }) => ({
      bill,
      dueDate: getNextDueDate(bill, getLaterDate(dueDate, today)),
    }))
    .sort(compareOccurrences);
}
