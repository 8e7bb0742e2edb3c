import { findAllowancePause, pauseAllowance, type AllowancePause } from "./allowancePause";
import { addDays, getLaterDate, type IsoDate } from "./dates";
import { areSettingsEqual, isSameInterval, replaceSettingsFrom } from "./listSettings";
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

function getEditableRange(list: MoneyList, today: IsoDate): SettingsRange {
  return findAllowancePause(list, today)?.resumedRange ?? getSettingsRange(list, today);
}

/** Returns the settings in force on `today`. During an allowance pause, returns those that resume. */
export function getEditableSettings(list: MoneyList, today: IsoDate): ListSettings {
  return getEditableRange(list, today).settings;
}

/** Returns the settings that take effect after `today`. The end of an allowance pause is not a change. */
export function getPendingChange(list: MoneyList, today: IsoDate): SettingsRange | null {
  const { endDate } = getEditableRange(list, today);
  return getSettingsRanges(list).findLast(({ startDate }) => startDate > endDate) ?? null;
}

export function cancelPendingChange(list: MoneyList, today: IsoDate): MoneyList {
  const { settings, startDate } = getEditableRange(list, today);
  return replaceSettingsFrom(list, settings, startDate);
}

export function changesSettings(list: MoneyList, edit: SettingsEdit, today: IsoDate): boolean {
  return (
    edit.startDate !== list.startDate ||
    !areSettingsEqual(edit.settings, getEditableSettings(list, today))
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
  if (findAllowancePause(list, today)) return null;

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

/** Applies `settings` from the current period of `pause`, which stays without an allowance. */
function editPausedList(
  list: MoneyList,
  settings: ListSettings,
  { startDate: pauseStartDate, resumedRange }: AllowancePause,
  today: IsoDate,
): MoneyList {
  // `today` can precede the pause once the user has traveled west.
  const date = getLaterDate(today, pauseStartDate);
  const { startDate } = getPeriodRange(list, date);
  const { options, defaultOption } = getScheduleStartChoice(settings, resumedRange.startDate, date);
  const resumeDate = isSameInterval(settings, resumedRange.settings) ? defaultOption : options[0];
  return pauseAllowance(replaceSettingsFrom(list, settings, startDate), {
    startDate,
    endDate: addDays(resumeDate, -1),
  });
}

/** Applies `edit` without changing past allowances. A change of settings discards a pending change. */
export function applySettingsEdit(
  list: MoneyList,
  edit: SettingsEdit,
  timing: ChangeTiming,
  today: IsoDate,
): MoneyList {
  if (!changesSettings(list, edit, today)) return list;

  const pause = findAllowancePause(list, today);
  if (pause) return editPausedList(list, edit.settings, pause, today);

  const movedList = applyBoundaryChange(list, edit, today);
  if (areSettingsEqual(movedList, edit.settings)) return movedList;

  const startDate = timing === "now" ? getPeriodRange(movedList, today).startDate : timing;
  return replaceSettingsFrom(movedList, edit.settings, startDate);
}

/** Enables carry-over from the current period. A pending change is kept, with carry-over enabled. */
export function enableCarryOver(list: MoneyList, today: IsoDate): MoneyList {
  const currentList = cancelPendingChange(list, today);
  const edit = { settings: { ...currentList, carryOver: true }, startDate: list.startDate };
  const editedList = applySettingsEdit(currentList, edit, "now", today);

  const pendingChange = getPendingChange(list, today);
  if (!pendingChange) return editedList;
  const pendingSettings = { ...pendingChange.settings, carryOver: true };
  return areSettingsEqual(editedList, pendingSettings)
    ? editedList
    : replaceSettingsFrom(editedList, pendingSettings, pendingChange.startDate);
}
