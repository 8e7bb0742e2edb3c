import { divideFloor, getFillRatio, sumValues } from "./arithmetic";
import { countDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from "./dates";
import { getSignedAmount, isCountedTopUp } from "./entries";
import { countStartedPeriods, getPeriodRange, getSettingsRanges } from "./periods";
import type { Entry } from "./schemas/entry";
import type { ListSettings, MoneyList } from "./schemas/list";
import { sumSpending } from "./spending";

/** `remaining = opening + allowance + topUp - spent + adjustment`. */
export interface Period extends DateRange {
  listId: string;
  settings: ListSettings;
  openingMinor: number;
  allowanceMinor: number;
  topUpMinor: number;
  spentMinor: number;
  /** The signed total of the adjustments, which `topUpMinor` and `spentMinor` exclude. */
  adjustmentMinor: number;
  remainingMinor: number;
}

export interface ListSummary extends Period {
  status: "notStarted" | "active" | "archived";
  /** Includes today. */
  remainingDayCount: number;
  dailyAmountMinor: number;
}

/** The consecutive periods whose money is part of one balance. */
export interface CarryOverChain {
  startDate: IsoDate;
  allowanceCount: number;
  allowanceTotalMinor: number;
}

/**
 * Returns the chain that ends with the period containing `date`. It begins with the latest period
 * that has carry-over off, or with the list. Periods are counted per range, not enumerated, so the
 * cost does not depend on the list's age.
 */
export function getCarryOverChain(list: MoneyList, date: IsoDate): CarryOverChain {
  let chain: CarryOverChain = {
    startDate: list.startDate,
    allowanceCount: 0,
    allowanceTotalMinor: 0,
  };
  for (const range of getSettingsRanges(list)) {
    const periodCount = countStartedPeriods(range, date);
    if (periodCount === 0) break;

    const { carryOver, allowanceMinor } = range.settings;
    if (carryOver) {
      chain.allowanceCount += periodCount;
      chain.allowanceTotalMinor += periodCount * allowanceMinor;
    } else {
      const { startDate } = getPeriodRange(list, getEarlierDate(date, range.endDate));
      chain = { startDate, allowanceCount: 1, allowanceTotalMinor: allowanceMinor };
    }
  }
  return chain;
}

/**
 * Returns the period that contains `date`. Before the list starts, returns its first period with no
 * allowance. `entries` are the list's entries, in any order.
 */
export function getPeriod(list: MoneyList, entries: readonly Entry[], date: IsoDate): Period {
  const { startDate, endDate, settings } = getPeriodRange(list, date);
  const chain = getCarryOverChain(list, date);
  const allowanceMinor = date < list.startDate ? 0 : settings.allowanceMinor;

  let openingMinor = chain.allowanceTotalMinor - allowanceMinor;
  const periodEntries: Entry[] = [];
  for (const entry of entries) {
    if (entry.date < chain.startDate || entry.date > endDate) continue;
    if (entry.date < startDate) openingMinor += getSignedAmount(entry);
    else periodEntries.push(entry);
  }

  const topUps = periodEntries.filter(isCountedTopUp);
  const adjustments = periodEntries.filter((entry) => entry.isAdjustment);
  const topUpMinor = sumValues(topUps.map(getSignedAmount));
  const adjustmentMinor = sumValues(adjustments.map(getSignedAmount));
  const spentMinor = sumSpending(periodEntries);
  return {
    listId: list.id,
    startDate,
    endDate,
    settings,
    openingMinor,
    allowanceMinor,
    topUpMinor,
    spentMinor,
    adjustmentMinor,
    remainingMinor: openingMinor + allowanceMinor + topUpMinor - spentMinor + adjustmentMinor,
  };
}

/** Returns `remainingMinor / remainingDayCount`, rounded toward negative infinity. */
function getDailyAmount(remainingMinor: number, remainingDayCount: number): number {
  return divideFloor(remainingMinor, Math.max(remainingDayCount, 1));
}

/** Returns the date as of which the list is figured: `archivedDate` once archived, else `today`. */
export function getBalanceDate(list: MoneyList, today: IsoDate): IsoDate {
  return list.archivedDate ?? today;
}

export function getListStatus(list: MoneyList, today: IsoDate): ListSummary["status"] {
  if (list.archived) return "archived";
  return today < list.startDate ? "notStarted" : "active";
}

export function getListSummary(
  list: MoneyList,
  entries: readonly Entry[],
  today: IsoDate,
): ListSummary {
  const balanceDate = getBalanceDate(list, today);
  const period = getPeriod(list, entries, balanceDate);
  const remainingDayCount = countDays({
    startDate: getLaterDate(balanceDate, period.startDate),
    endDate: period.endDate,
  });
  return {
    ...period,
    status: getListStatus(list, today),
    remainingDayCount,
    dailyAmountMinor: getDailyAmount(period.remainingMinor, remainingDayCount),
  };
}

/** Returns the share of the period's available money that remains, from 0 to 1. */
export function getRemainingRatio(period: Period): number {
  return getFillRatio(
    period.remainingMinor,
    period.openingMinor +
      period.allowanceMinor +
      period.topUpMinor +
      Math.max(period.adjustmentMinor, 0),
  );
}

/** Returns the figures of `summary` after a hypothetical purchase of `amountMinor` today. */
export function checkPurchase(
  summary: ListSummary,
  amountMinor: number,
): Pick<ListSummary, "remainingMinor" | "dailyAmountMinor"> {
  const remainingMinor = summary.remainingMinor - amountMinor;
  return {
    remainingMinor,
    dailyAmountMinor: getDailyAmount(remainingMinor, summary.remainingDayCount),
  };
}
