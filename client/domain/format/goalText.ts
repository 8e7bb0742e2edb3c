import { formatShortDate } from "./dateFormat";
import type { IsoDate } from "../dates";
import {
  getWeeklyAmount,
  MILESTONE_PERCENTS,
  type GoalProgress,
  type MilestonePercent,
} from "../goals";
import type { Locale } from "../locale";
import { formatAmount } from "./moneyFormat";
import type { Goal } from "../schemas/goal";

const MILESTONE_LABELS: Record<MilestonePercent, string> = {
  25: "a good start",
  50: "halfway there",
  75: "nearly there",
};

/** Names the last milestone that the goal has passed. */
export function getMilestoneLabel({ status, savedMinor, percent }: GoalProgress): string {
  if (status === "reached") return "you made it";
  const milestone = MILESTONE_PERCENTS.findLast((milestonePercent) => percent >= milestonePercent);
  if (milestone) return MILESTONE_LABELS[milestone];
  return savedMinor > 0 ? "on your way" : "ready to start";
}

/** Describes what reaching the goal still takes. */
export function describeGoalProgress(
  { currency, deadline, targetMinor }: Goal,
  { status, savedMinor, remainingMinor }: GoalProgress,
  today: IsoDate,
  locale: Locale,
): string {
  if (status === "reached") {
    return savedMinor > targetMinor
      ? `Goal reached, with ${formatAmount(savedMinor - targetMinor, currency, locale)} to spare`
      : "Goal reached";
  }

  const remainingText = `${formatAmount(remainingMinor, currency, locale)} to go`;
  if (deadline === null) return remainingText;

  const deadlineText = deadline === today ? "today" : formatShortDate(deadline, today);
  if (status === "overdue") return `${deadlineText} has passed, with ${remainingText}`;

  const weeklyMinor = getWeeklyAmount(remainingMinor, deadline, today);
  return weeklyMinor === remainingMinor
    ? `${remainingText} by ${deadlineText}`
    : `${formatAmount(weeklyMinor, currency, locale)} a week gets you there by ${deadlineText}`;
}
