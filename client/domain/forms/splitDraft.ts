import { validateAmount } from "./amountValidation";
import { getPercentShare, splitAllowance, splitByWeights, sumValues } from "../arithmetic";
import { validatePercents } from "./fieldValidation";
import { formatAmount, formatPlainAmount } from "../format/moneyFormat";
import type { Locale } from "../locale";

export type SplitMode = "amount" | "percent";

/** The split fields of the list editor. Arrays are in `PARTS` order. */
export interface SplitDraft {
  mode: SplitMode;
  /** The typed values, or null while the split follows the allowance by `automaticPercents`. */
  texts: string[] | null;
  automaticPercents: number[];
}

export interface SplitContext {
  allowanceMinor: number;
  currency: string;
  locale: Locale;
}

export interface ResolvedSplit {
  /** The values that the fields display. */
  texts: string[];
  amounts: number[];
  errorMessage: string | null;
}

export const DEFAULT_SPLIT_DRAFT: SplitDraft = {
  mode: "amount",
  texts: null,
  automaticPercents: [50, 30, 20],
};

function formatAmountTexts(
  amounts: readonly number[],
  { currency, locale }: SplitContext,
): string[] {
  return amounts.map((amountMinor) =>
    formatPlainAmount(amountMinor, currency, locale.decimalSeparator),
  );
}

/** A stored split keeps following the allowance if whole percentages reproduce it exactly. */
export function createSplitDraft(amounts: readonly number[], context: SplitContext): SplitDraft {
  const automaticPercents = [
    DEFAULT_SPLIT_DRAFT.automaticPercents,
    splitByWeights(100, amounts),
  ].find((percents) =>
    splitAllowance(context.allowanceMinor, percents).every(
      (amountMinor, index) => amountMinor === amounts[index],
    ),
  );
  return automaticPercents
    ? { ...DEFAULT_SPLIT_DRAFT, automaticPercents }
    : { ...DEFAULT_SPLIT_DRAFT, texts: formatAmountTexts(amounts, context) };
}

function getSumError(
  totalMinor: number,
  { allowanceMinor, currency, locale }: SplitContext,
): string | null {
  if (totalMinor === allowanceMinor) return null;
  const difference = formatAmount(Math.abs(totalMinor - allowanceMinor), currency, locale);
  const correction = totalMinor > allowanceMinor ? `Take off ${difference}` : `Add ${difference}`;
  return `That adds up to ${formatAmount(totalMinor, currency, locale)}. ${correction}.`;
}

export function resolveSplitDraft(
  { mode, texts, automaticPercents }: SplitDraft,
  context: SplitContext,
): ResolvedSplit {
  if (texts === null) {
    const amounts = splitAllowance(context.allowanceMinor, automaticPercents);
    return {
      texts:
        mode === "percent" ? automaticPercents.map(String) : formatAmountTexts(amounts, context),
      amounts,
      errorMessage: null,
    };
  }

  if (mode === "percent") {
    const { percents, errorMessage } = validatePercents(texts);
    const amounts = errorMessage
      ? percents.map((percent) => getPercentShare(context.allowanceMinor, percent))
      : splitAllowance(context.allowanceMinor, percents);
    return { texts, amounts, errorMessage };
  }

  const validations = texts.map((text) =>
    validateAmount(text.trim() || "0", context.currency, context.locale, { allowZero: true }),
  );
  const amounts = validations.map((validation) => validation.amountMinor);
  const fieldError = validations.find((validation) => validation.errorMessage)?.errorMessage;
  return { texts, amounts, errorMessage: fieldError ?? getSumError(sumValues(amounts), context) };
}

/** Converts the typed values to the unit of `mode`. */
export function changeSplitMode(
  draft: SplitDraft,
  mode: SplitMode,
  context: SplitContext,
): SplitDraft {
  if (draft.texts === null || draft.mode === mode) return { ...draft, mode };
  const { amounts } = resolveSplitDraft(draft, context);
  return {
    ...draft,
    mode,
    texts:
      mode === "percent"
        ? splitByWeights(100, amounts).map(String)
        : formatAmountTexts(amounts, context),
  };
}
