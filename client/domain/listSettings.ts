import type { Schedule } from "./schedule";
import type { ListSettings } from "./schemas/list";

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
