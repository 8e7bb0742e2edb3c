import { addDays, getEarlierDate, type IsoDate } from "./dates";
import { getSettingsRanges } from "./periods";
import type { Schedule } from "./schedule";
import type { ListSettings, MoneyList } from "./schemas/list";

export function pickSettings(source: ListSettings): ListSettings {
  return {
    interval: source.interval,
    customDays: source.customDays,
    resetWeekday: source.resetWeekday,
    resetMonthDay: source.resetMonthDay,
    allowanceMinor: source.allowanceMinor,
    splitEssentialsMinor: source.splitEssentialsMinor,
    splitFunMinor: source.splitFunMinor,
    splitLaterMinor: source.splitLaterMinor,
    carryOver: source.carryOver,
  };
}

export function areSettingsEqual(first: ListSettings, second: ListSettings): boolean {
  return JSON.stringify(pickSettings(first)) === JSON.stringify(pickSettings(second));
}

export function isSameInterval(first: Schedule, second: Schedule): boolean {
  return first.interval === second.interval && first.customDays === second.customDays;
}

/** Returns a `settingsHistory` that covers exactly the list's days before `date`. */
export function getHistoryBefore(list: MoneyList, date: IsoDate): MoneyList["settingsHistory"] {
  return getSettingsRanges(list)
    .filter(({ startDate }) => startDate < date)
    .map(({ endDate }, index) => ({
      ...(list.settingsHistory.at(index) ?? pickSettings(list)),
      endDate: getEarlierDate(endDate, addDays(date, -1)),
    }));
}

/** Applies `settings` to every day from `startDate`. Earlier days keep the settings that they have. */
export function replaceSettingsFrom(
  list: MoneyList,
  settings: ListSettings,
  startDate: IsoDate,
): MoneyList {
  return { ...list, ...pickSettings(settings), settingsHistory: getHistoryBefore(list, startDate) };
}
