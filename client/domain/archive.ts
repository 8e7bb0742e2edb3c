import { addDays, type IsoDate } from "./dates";
import { getBalanceDate } from "./ledger";
import { areSettingsEqual, pickSettings } from "./listSettings";
import { getPeriodRange } from "./periods";
import type { MoneyList } from "./schemas/list";

const ZERO_ALLOWANCE = {
  allowanceMinor: 0,
  splitEssentialsMinor: 0,
  splitFunMinor: 0,
  splitLaterMinor: 0,
};

export function archiveList(list: MoneyList, today: IsoDate): MoneyList {
  return { ...list, archived: true, archivedDate: today };
}

/** Appends a zero-allowance range from the end of `list.settingsHistory` through the current period. */
export function appendAllowancePause(list: MoneyList, today: IsoDate): MoneyList {
  if (list.allowanceMinor === 0) return list;
  const { endDate } = getPeriodRange(list, today);
  const item = { ...pickSettings(list), ...ZERO_ALLOWANCE, endDate };
  return { ...list, settingsHistory: [...list.settingsHistory, item] };
}

/** Returns the first day after the pause that `unarchiveList` appended, or null outside that pause. */
export function getAllowanceResumeDate(list: MoneyList, today: IsoDate): IsoDate | null {
  const lastItem = list.settingsHistory.slice(1).at(-1);
  if (!lastItem || lastItem.endDate < today) return null;
  return areSettingsEqual(lastItem, { ...list, ...ZERO_ALLOWANCE })
    ? addDays(lastItem.endDate, 1)
    : null;
}

/** Reactivates a list. The periods that began while it was archived receive no allowance. */
export function unarchiveList(list: MoneyList, today: IsoDate): MoneyList {
  const activeList = { ...list, archived: false, archivedDate: null };
  const archivedDate = getBalanceDate(list, today);
  if (today < list.startDate) return activeList;
  if (archivedDate < list.startDate)
    return appendAllowancePause({ ...activeList, settingsHistory: [] }, today);

  const { settings, endDate } = getPeriodRange(list, archivedDate);
  const hasAllowance = settings.allowanceMinor > 0 || list.allowanceMinor > 0;
  if (today <= endDate || !hasAllowance) return activeList;

  const settingsHistory = [
    ...list.settingsHistory.filter((item) => item.endDate < archivedDate),
    { ...pickSettings(settings), endDate },
  ];
  return appendAllowancePause({ ...activeList, settingsHistory }, today);
}
