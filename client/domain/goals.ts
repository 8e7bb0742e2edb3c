import { divideCeil, divideFloor, getFillRatio, sumValues } from "./arithmetic";
import { DAYS_PER_WEEK, getDayOffset, type IsoDate } from "./dates";
import type { Goal, GoalContribution } from "./schemas/goal";

export const MILESTONE_PERCENTS = [25, 50, 75] as const;
export type MilestonePercent = (typeof MILESTONE_PERCENTS)[number];

export interface GoalProgress {
  status: "active" | "reached" | "overdue";
  savedMinor: number;
  /** 0 once the target is reached. */
  remainingMinor: number;
  /** Rounded down, so that only a reached goal has 100 or more. */
  percent: number;
  fillRatio: number;
}

export function getSavedAmount(goalId: string, contributions: readonly GoalContribution[]): number {
  return sumValues(
    contributions
      .filter((contribution) => contribution.goalId === goalId)
      .map(({ amountMinor }) => amountMinor),
  );
}

/** Returns one total per currency, because amounts in different currencies are never added. */
export function getSavedByCurrency(
  goals: readonly Goal[],
  contributions: readonly GoalContribution[],
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { id, currency } of goals) {
    totals.set(currency, (totals.get(currency) ?? 0) + getSavedAmount(id, contributions));
  }
  return totals;
}

function getGoalStatus(goal: Goal, savedMinor: number, today: IsoDate): GoalProgress["status"] {
  if (savedMinor >= goal.targetMinor) return "reached";
  return goal.deadline !== null && goal.deadline < today ? "overdue" : "active";
}

export function getGoalProgress(goal: Goal, savedMinor: number, today: IsoDate): GoalProgress {
  return {
    status: getGoalStatus(goal, savedMinor, today),
    savedMinor,
    remainingMinor: Math.max(goal.targetMinor - savedMinor, 0),
    percent: divideFloor(savedMinor * 100, goal.targetMinor),
    fillRatio: getFillRatio(savedMinor, goal.targetMinor),
  };
}

/** Returns the weekly amount that saves `remainingMinor` by `deadline`, rounded up and at most that. */
export function getWeeklyAmount(remainingMinor: number, deadline: IsoDate, today: IsoDate): number {
  const dayCount = Math.max(getDayOffset(today, deadline), DAYS_PER_WEEK);
  return divideCeil(remainingMinor * DAYS_PER_WEEK, dayCount);
}

/** Returns one goal's contributions, newest first. Within a day, the last one stored comes first. */
export function listGoalContributions(
  goalId: string,
  contributions: readonly GoalContribution[],
): GoalContribution[] {
  return contributions
    .filter((contribution) => contribution.goalId === goalId)
    .sort((first, second) => getDayOffset(second.date, first.date))
    .reverse();
}
