import { validateAmount } from "./amountValidation";
import type { IsoDate } from "../dates";
import { getNameError } from "./fieldValidation";
import { formatPlainAmount } from "../format/moneyFormat";
import type { Locale } from "../locale";
import type { Goal } from "../schemas/goal";

export interface GoalDraft extends Pick<Goal, "name" | "currency" | "coverRef" | "deadline"> {
  targetText: string;
}

export type GoalErrors = Record<"name" | "target" | "deadline", string | null>;

export function createBlankGoal(fields: Pick<Goal, "id" | "createdAt" | "currency">): Goal {
  return { name: "", targetMinor: 0, coverRef: "headphones", deadline: null, ...fields };
}

export function createGoalDraft(
  { name, currency, coverRef, deadline, targetMinor }: Goal,
  { decimalSeparator }: Locale,
): GoalDraft {
  const targetText =
    targetMinor === 0 ? "" : formatPlainAmount(targetMinor, currency, decimalSeparator);
  return { name, currency, coverRef, deadline, targetText };
}

/** Returns `baseGoal` with the values of `draft`. It can be saved only if every error is null. */
export function resolveGoalDraft(
  { targetText, ...fields }: GoalDraft,
  baseGoal: Goal,
  today: IsoDate,
  locale: Locale,
): { goal: Goal; errors: GoalErrors } {
  const { name, currency, deadline } = fields;
  const target = validateAmount(targetText, currency, locale);
  // An overdue goal can be edited without moving its deadline.
  const isNewPastDeadline = deadline !== null && deadline < today && deadline !== baseGoal.deadline;
  return {
    goal: { ...baseGoal, ...fields, name: name.trim(), targetMinor: target.amountMinor },
    errors: {
      name: getNameError(name),
      target: target.errorMessage,
      deadline: isNewPastDeadline ? "Pick today or a later day." : null,
    },
  };
}
