import type { IsoDate } from "./dates";
import { getBalanceDate } from "./ledger";
import { pickSettings } from "./listChanges";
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
function appendZeroAllowanceRange(list: MoneyList, today: IsoDate): MoneyList {
  const { endDate } = getPeriodRange(list, today);
  const item = { ...pickSettings(list), ...ZERO_ALLOWANCE, endDate };
  return { ...list, settingsHistory: [...list.settingsHistory, item] };
}

/** Reactivates a list. The periods that began while it was archived receive no allowance. */
export function unarchiveList(list: MoneyList, today: IsoDate): MoneyList {
  const activeList = { ...list, archived: false, archivedDate: null };
  const archivedDate = getBalanceDate(list, today);
  if (today < list.startDate) return activeList;
  if (archivedDate < list.startDate)
    return appendZeroAllowanceRange({ ...activeList, settingsHistory: [] }, today);

  const { settings, endDate } = getPeriodRange(list, archivedDate);
  if (today <= endDate) return activeList;

  const settingsHistory = [
    ...list.settingsHistory.filter((item) => item.endDate < archivedDate),
    { ...pickSettings(settings), endDate },
  ];
  return appendZeroAllowanceRange({ ...activeList, settingsHistory }, today);
}
