import { validateAmount } from "./amountValidation";
import type { IsoDate } from "../dates";
import { getFutureDateError, getNoteError } from "./fieldValidation";
import { toKeypadText } from "./keypadInput";
import { formatAmount } from "../format/moneyFormat";
import type { Locale } from "../locale";
import type { Goal, GoalContribution } from "../schemas/goal";

export type ContributionType = "deposit" | "withdrawal";

export interface ContributionDraft extends Pick<GoalContribution, "date" | "note"> {
  type: ContributionType;
  amountText: string;
}

interface ContributionContext {
  goal: Goal;
  /** The stored contribution that is being edited, or a new one with an amount of 0. */
  baseContribution: GoalContribution;
  /** The goal's total without `baseContribution`. Negative if a withdrawal depends on that one. */
  otherSavedMinor: number;
  today: IsoDate;
  locale: Locale;
}

export type ContributionErrors = Record<"amount" | "date" | "note", string | null>;

export function createContributionDraft(
  { amountMinor, date, note }: GoalContribution,
  currency: string,
  type: ContributionType = amountMinor < 0 ? "withdrawal" : "deposit",
): ContributionDraft {
  return { type, amountText: toKeypadText(Math.abs(amountMinor), currency), date, note };
}

function getNegativeTotalError(
  signedAmountMinor: number,
  { goal, otherSavedMinor, locale }: ContributionContext,
): string | null {
  if (otherSavedMinor + signedAmountMinor >= 0) return null;
  const limitText = formatAmount(Math.abs(otherSavedMinor), goal.currency, locale);
  return otherSavedMinor >= 0
    ? `This goal only has ${limitText}.`
    : `You already took ${limitText} of this out, so it needs to add at least that.`;
}

/** Returns the reason why `baseContribution` cannot be deleted, or null. */
export function getDeletionError({
  goal,
  otherSavedMinor,
  locale,
}: ContributionContext): string | null {
  return otherSavedMinor < 0
    ? `You already took ${formatAmount(-otherSavedMinor, goal.currency, locale)} of this out. Change or delete what you took out first.`
    : null;
}

/** Returns the contribution that `draft` describes. It can be saved only if every error is null. */
export function resolveContributionDraft(
  { type, amountText, date, note }: ContributionDraft,
  context: ContributionContext,
): { contribution: GoalContribution; errors: ContributionErrors } {
  const { goal, baseContribution, today, locale } = context;
  const amount = validateAmount(amountText, goal.currency, locale);
  const amountMinor = type === "withdrawal" ? -amount.amountMinor : amount.amountMinor;
  return {
    contribution: { ...baseContribution, amountMinor, date, note: note.trim() },
    errors: {
      amount: amount.errorMessage ?? getNegativeTotalError(amountMinor, context),
      date: getFutureDateError(date, baseContribution.date, today),
      note: getNoteError(note),
    },
  };
}
