import { pauseAllowance } from "./allowancePause";
import type { IsoDate } from "./dates";
import { getBalanceDate } from "./ledger";
import { getNextResetDate, getPeriodRange, listPeriodRanges } from "./periods";
import type { MoneyList } from "./schemas/list";

export function archiveList(list: MoneyList, today: IsoDate): MoneyList {
  return { ...list, archived: true, archivedDate: today };
}

/** Reactivates a list. The periods that began while it was archived receive no allowance. */
export function unarchiveList(list: MoneyList, today: IsoDate): MoneyList {
  const activeList = { ...list, archived: false, archivedDate: null };
  const archivedDate = getBalanceDate(list, today);
  const startDate =
    archivedDate < list.startDate
      ? list.startDate
      : getNextResetDate(getPeriodRange(list, archivedDate));
  if (today < startDate) return activeList;

  const range = { startDate, endDate: getPeriodRange(list, today).endDate };
  const hasAllowance = listPeriodRanges(list, range).some(
    ({ settings }) => settings.allowanceMinor > 0,
  );
  return hasAllowance ? pauseAllowance(activeList, range) : activeList;
}
