import { addDays, type DateRange, type IsoDate } from "./dates";
import { getHistoryBefore, pickSettings } from "./listSettings";
import { getSettingsRange, getSettingsRanges, type SettingsRange } from "./periods";
import type { ListSettings, MoneyList } from "./schemas/list";

export interface AllowancePause {
  startDate: IsoDate;
  resumedRange: SettingsRange;
}

function removeAllowance(settings: ListSettings): ListSettings {
  return {
    ...pickSettings(settings),
    allowanceMinor: 0,
    splitEssentialsMinor: 0,
    splitFunMinor: 0,
    splitLaterMinor: 0,
  };
}

/** Returns `list` without allowances from `startDate` to `endDate`. Later ranges keep their dates. */
export function pauseAllowance(list: MoneyList, { startDate, endDate }: DateRange): MoneyList {
  const { settings } = getSettingsRange(list, addDays(endDate, 1));
  const pauseItems =
    settings.allowanceMinor > 0
      ? [{ ...removeAllowance(settings), endDate, isPause: true as const }]
      : [];
  return {
    ...list,
    settingsHistory: [
      ...getHistoryBefore(list, startDate),
      ...pauseItems,
      ...list.settingsHistory.filter((item) => item.endDate > endDate),
    ],
  };
}

/** Returns the pause that has not ended by `today`, or null. */
export function findAllowancePause(list: MoneyList, today: IsoDate): AllowancePause | null {
  const index = list.settingsHistory.findLastIndex((item) => item.isPause && item.endDate >= today);
  if (index === -1) return null;
  const ranges = getSettingsRanges(list);
  return { startDate: ranges[index].startDate, resumedRange: ranges[index + 1] };
}

/** Returns the first day after the current pause, or null without one. */
export function getAllowanceResumeDate(list: MoneyList, today: IsoDate): IsoDate | null {
  return findAllowancePause(list, today)?.resumedRange.startDate ?? null;
}
