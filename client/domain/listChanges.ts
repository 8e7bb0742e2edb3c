import { appendAllowancePause, getAllowanceResumeDate } from "./archive";
import { addDays, type IsoDate } from "./dates";
import { areSettingsEqual, isSameInterval, pickSettings } from "./listSettings";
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

/** Returns the settings in force on `today`. During an allowance pause, returns those that resume. */
export function getEditableSettings(list: MoneyList, today: IsoDate): ListSettings {
  return getAllowanceResumeDate(list, today) ? list : getSettingsRange(list, today).settings;
}

/** Returns the settings that take effect after `today`. The end of an allowance pause is not a change. */
export function getPendingChange(list: MoneyList, today: IsoDate): SettingsRange | null {
  if (getAllowanceResumeDate(list, today)) return null;
  return (
    getSettingsRanges(list)
      .slice(1)
      .findLast((range) => range.startDate > today) ?? null
  );
}

/** Makes the range that contains `today` open-ended, with the editable settings. */
function extendCurrentRange(list: MoneyList, today: IsoDate): MoneyList {
  return {
    ...list,
    ...pickSettings(getEditableSettings(list, today)),
    settingsHistory: list.settingsHistory.filter((item) => item.endDate < today),
  };
}

export function cancelPendingChange(list: MoneyList, today: IsoDate): MoneyList {
  return getPendingChange(list, today) ? extendCurrentRange(list, today) : list;
}

export function changesSettings(list: MoneyList, edit: SettingsEdit, today: IsoDate): boolean {
  return (
    edit.startDate !== list.startDate ||
    !areSettingsEqual(edit.settings, getEditableSettings(list, today))
  );
}

/** Applies the part of `edit` that recomputes the current range: the start date and the reset day. */
function applyBoundaryChange(list: MoneyList, edit: SettingsEdit, today: IsoDate): MoneyList {
  const currentList = { ...extendCurrentRange(list, today), startDate: edit.startDate };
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
  if (getAllowanceResumeDate(list, today)) return null;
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
  const editedList = { ...movedList, ...pickSettings(edit.settings) };
  if (getAllowanceResumeDate(list, today)) return appendAllowancePause(editedList, today);
  if (areSettingsEqual(movedList, edit.settings)) return movedList;
  if (timing === "now" && isInFirstPeriodOfRange(movedList, today)) return editedList;

  const effectiveDate = timing === "now" ? getPeriodRange(movedList, today).startDate : timing;
  const supersededItem = { ...pickSettings(movedList), endDate: addDays(effectiveDate, -1) };
  return { ...editedList, settingsHistory: [...movedList.settingsHistory, supersededItem] };
}
