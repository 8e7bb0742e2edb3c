import { sumValues } from "./arithmetic";
import type { Goal, GoalContribution } from "./schemas/goal";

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
