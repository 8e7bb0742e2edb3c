import { useMemo } from "react";

import { useToday } from "@/context/TodayContext";
import {
  getGoalProgress,
  getSavedAmount,
  getSavedByCurrency,
  listGoalContributions,
  type GoalProgress,
} from "@/domain/goals";
import type { Goal, GoalContribution } from "@/domain/schemas/goal";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";

export interface GoalWithProgress {
  goal: Goal;
  progress: GoalProgress;
}

interface GoalOverview {
  /** In creation order, with the reached goals last. */
  goals: GoalWithProgress[];
  savedByCurrency: Map<string, number>;
}

export function useGoalOverview(): GoalOverview {
  const today = useToday();
  const goals = useFocusedSelector((state) => state.goals);
  const contributions = useFocusedSelector((state) => state.contributions);

  return useMemo(() => {
    const goalsWithProgress = goals.map((goal) => ({
      goal,
      progress: getGoalProgress(goal, getSavedAmount(goal.id, contributions), today),
    }));
    return {
      goals: [
        ...goalsWithProgress.filter(({ progress }) => progress.status !== "reached"),
        ...goalsWithProgress.filter(({ progress }) => progress.status === "reached"),
      ],
      savedByCurrency: getSavedByCurrency(goals, contributions),
    };
  }, [goals, contributions, today]);
}

export function useGoal(goalId: string | undefined): Goal | undefined {
  return useAppSelector((state) => state.goals.find(({ id }) => id === goalId));
}

/** Returns the goal's contributions, newest first, and their total. */
export function useGoalContributions(goalId: string): {
  contributions: GoalContribution[];
  savedMinor: number;
} {
  const allContributions = useAppSelector((state) => state.contributions);

  return useMemo(() => {
    const contributions = listGoalContributions(goalId, allContributions);
    return { contributions, savedMinor: getSavedAmount(goalId, contributions) };
  }, [goalId, allContributions]);
}
