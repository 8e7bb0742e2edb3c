import { addDays, type IsoDate } from "./dates";
import {
  getNextResetDate,
  getPeriodRange,
  getSettingsRange,
  getSettingsRanges,
  type SettingsRange,
} from "./periods";
import { getPeriodStartDate, hasResetDay, usesResetWeekday, type Schedule } from "./schedule";
import type { ListSettings, MoneyList } from "./schemas/list";

export interface SettingsEdit {
  settings: ListSettings;
  startDate: IsoDate;
}

/** `"now"` applies a change from the current period. A date is the first day of the new settings. */
export type ChangeTiming = "now" | IsoDate;

export interface TimingChoice {
  options: ChangeTiming[];
  defaultOption: ChangeTiming;
}

const MIN_DATE_OPTION_COUNT = 2;
const MAX_DATE_OPTION_COUNT = 5;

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

function areSettingsEqual(first: ListSettings, second: ListSettings): boolean {
  return JSON.stringify(pickSettings(first)) === JSON.stringify(pickSettings(second));
}

export function isSameInterval(first: Schedule, second: Schedule): boolean {
  return first.interval === second.interval && first.customDays === second.customDays;
}

/** Returns the settings that take effect after `today`, if there are any. */
export function getPendingChange(list: MoneyList, today: IsoDate): SettingsRange | null {
  return (
    getSettingsRanges(list)
      .slice(1)
      .findLast((range) => range.startDate > today) ?? null
  );
}

export function cancelPendingChange(list: MoneyList, today: IsoDate): MoneyList {
  return {
    ...list,
    ...pickSettings(getSettingsRange(list, today).settings),
    settingsHistory: list.settingsHistory.filter((item) => item.endDate < today),
  };
}

export function changesSettings(list: MoneyList, edit: SettingsEdit, today: IsoDate): boolean {
  return (
    edit.startDate !== list.startDate ||
    !areSettingsEqual(edit.settings, getSettingsRange(list, today).settings)
  );
}

/** Applies the part of `edit` that recomputes the current range: the start date and the reset day. */
function applyBoundaryChange(list: MoneyList, edit: SettingsEdit, today: IsoDate): MoneyList {
  const currentList = { ...cancelPendingChange(list, today), startDate: edit.startDate };
  if (!isSameInterval(currentList, edit.settings)) return currentList;
  return {
    ...currentList,
    resetWeekday: edit.settings.resetWeekday,
    resetMonthDay: edit.settings.resetMonthDay,
  };
}

/** Returns true if `edit` moves existing period boundaries, which requires the Reset preview. */
export function movesPeriodBoundaries(
  list: MoneyList,
  edit: SettingsEdit,
  today: IsoDate,
): boolean {
  const movedList = applyBoundaryChange(list, edit, today);
  return changesSettings(list, { settings: movedList, startDate: movedList.startDate }, today);
}

function isInFirstPeriodOfRange(list: MoneyList, today: IsoDate): boolean {
  return getPeriodRange(list, today).startDate === getSettingsRange(list, today).startDate;
}

/** Returns the dates on which `schedule` can begin when it replaces one that resets on `oldResetDate`. */
function getScheduleStartChoice(
  schedule: Schedule,
  oldResetDate: IsoDate,
  today: IsoDate,
): TimingChoice {
  if (!hasResetDay(schedule)) return { options: [oldResetDate], defaultOption: oldResetDate };

  // A fortnightly schedule can begin in any week.
  const candidateSchedule: Schedule = usesResetWeekday(schedule)
    ? { ...schedule, interval: "weekly" }
    : schedule;
  const dates: IsoDate[] = [];
  let date = getPeriodStartDate(candidateSchedule, today, 1);
  while (date <= oldResetDate || dates.length < MIN_DATE_OPTION_COUNT) {
    dates.push(date);
    date = getPeriodStartDate(candidateSchedule, date, 1);
  }

  const defaultOption = dates.findLast((option) => option <= oldResetDate) ?? dates[0];
  const options = dates.filter(
    (option, index) => index < MAX_DATE_OPTION_COUNT || option === defaultOption,
  );
  return { options, defaultOption };
}

/** Returns when `edit` can take effect, or null if there is nothing to ask. */
export function getTimingChoice(
  list: MoneyList,
  edit: SettingsEdit,
  today: IsoDate,
): TimingChoice | null {
  const movedList = applyBoundaryChange(list, edit, today);
  if (today < movedList.startDate || areSettingsEqual(movedList, edit.settings)) return null;

  const nextResetDate = getNextResetDate(getPeriodRange(movedList, today));
  if (isSameInterval(movedList, edit.settings))
    return { options: ["now", nextResetDate], defaultOption: "now" };

  const choice = getScheduleStartChoice(edit.settings, nextResetDate, today);
  return isInFirstPeriodOfRange(movedList, today)
    ? { options: ["now", ...choice.options], defaultOption: "now" }
    : choice;
}

/** Applies `edit` without changing past allowances. A change of settings discards a pending change. */
export function applySettingsEdit(
  list: MoneyList,
  edit: SettingsEdit,
  timing: ChangeTiming,
  today: IsoDate,
): MoneyList {
  if (!changesSettings(list, edit, today)) return list;

  const movedList = applyBoundaryChange(list, edit, today);
  if (areSettingsEqual(movedList, edit.settings)) return movedList;

  const editedList = { ...movedList, ...pickSettings(edit.settings) };
  if (timing === "now" && isInFirstPeriodOfRange(movedList, today)) return editedList;

  const effectiveDate = timing === "now" ? getPeriodRange(movedList, today).startDate : timing;
  const supersededItem = { ...pickSettings(movedList), endDate: addDays(effectiveDate, -1) };
  return { ...editedList, settingsHistory: [...movedList.settingsHistory, supersededItem] };
}
