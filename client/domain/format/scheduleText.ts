import { formatDate, formatMediumDate, formatShortDate, formatWeekday } from "./dateFormat";
import { addDays, buildDate, DAYS_PER_WEEK, getDayOffset, type IsoDate } from "../dates";
import { getPeriodStartDate, type Schedule } from "../schedule";
import { formatCount } from "./text";
import type { Interval } from "../schemas/list";

const PERIOD_NOUNS: Record<Interval, string> = {
  daily: "day",
  weekly: "week",
  fortnightly: "fortnight",
  monthly: "month",
  yearly: "year",
  custom: "period",
};

export interface PeriodLabels {
  /** "week" */
  noun: string;
  /** "last week" */
  previous: string;
  /** "this week" */
  current: string;
  /** "next week" */
  next: string;
}

export function getPeriodLabels(interval: Interval): PeriodLabels {
  const noun = PERIOD_NOUNS[interval];
  return interval === "daily"
    ? { noun, previous: "yesterday", current: "today", next: "tomorrow" }
    : { noun, previous: `last ${noun}`, current: `this ${noun}`, next: `next ${noun}` };
}

/** Returns "a week" or "every 10 days", to follow an amount. */
export function formatFrequency({ interval, customDays }: Schedule): string {
  return interval === "custom" && customDays !== null
    ? `every ${formatCount(customDays, "day")}`
    : `a ${PERIOD_NOUNS[interval]}`;
}

/** Returns "1st" to "31st". */
export function formatMonthDay(dayOfMonth: number): string {
  return formatDate(buildDate(2000, 1, dayOfMonth), "do");
}

/** Returns "Mondays" or "the 1st", or null for a schedule without a reset day. */
export function formatResetDay({ resetWeekday, resetMonthDay }: Schedule): string | null {
  if (resetWeekday !== null) return `${formatWeekday(resetWeekday)}s`;
  return resetMonthDay === null ? null : `the ${formatMonthDay(resetMonthDay)}`;
}

/** Returns "tomorrow", "Monday", "next Monday" or "1 Feb" for a date after `today`. */
export function formatUpcomingDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = getDayOffset(today, date);
  if (dayOffset === 1) return "tomorrow";
  if (dayOffset < DAYS_PER_WEEK) return formatDate(date, "EEEE");
  return dayOffset === DAYS_PER_WEEK
    ? `next ${formatDate(date, "EEEE")}`
    : formatShortDate(date, today);
}

/** Describes when a new list's first period ends and when it resets. */
export function describeFirstPeriods(
  schedule: Schedule,
  startDate: IsoDate,
  today: IsoDate,
): string {
  if (schedule.interval === "daily") return "It resets every day.";
  const [firstReset, secondReset] = [1, 2].map((periodIndex) =>
    getPeriodStartDate(schedule, startDate, periodIndex),
  );
  const firstEnd = formatMediumDate(addDays(firstReset, -1), today);
  const resets = `${formatShortDate(firstReset, today)}, ${formatShortDate(secondReset, today)}`;
  const hint =
    schedule.interval === "fortnightly"
      ? " Wrong week? Set the start date to the day you last got it."
      : "";
  return `Your first ${PERIOD_NOUNS[schedule.interval]} ends on ${firstEnd}. It resets on ${resets} and so on.${hint}`;
}
