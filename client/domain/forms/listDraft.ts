import { validateAmount } from "./amountValidation";
import type { IsoDate } from "../dates";
import { getNameError, getNoteError, getStartDateError, parseWholeNumber } from "./fieldValidation";
import { formatPlainAmount } from "../format/moneyFormat";
import { MAX_CUSTOM_DAYS } from "../limits";
import { getEditableSettings, type SettingsEdit } from "../listChanges";
import type { Locale } from "../locale";
import { getSplitAmounts } from "../parts";
import { usesResetWeekday } from "../schedule";
import {
  createSplitDraft,
  DEFAULT_SPLIT_DRAFT,
  resolveSplitDraft,
  type ResolvedSplit,
  type SplitDraft,
} from "./splitDraft";
import type { MoneyList } from "../schemas/list";

/** The fields that describe a list and have no effect on its periods. */
type ListDetails = Pick<MoneyList, "name" | "coverType" | "coverRef" | "currency" | "coverageNote">;

/** The editor's values. It keeps the fields of every interval, so switching intervals loses nothing. */
export interface ListDraft
  extends ListDetails, Pick<MoneyList, "interval" | "startDate" | "carryOver"> {
  allowanceText: string;
  customDaysText: string;
  resetWeekday: number;
  resetMonthDay: number;
  split: SplitDraft;
  isPinned: boolean;
}

export type ListErrors = Record<
  "name" | "allowance" | "customDays" | "startDate" | "coverageNote" | "split",
  string | null
>;

export interface ResolvedListDraft {
  details: ListDetails;
  edit: SettingsEdit;
  split: ResolvedSplit;
  errors: ListErrors;
}

const DEFAULT_NAME = "Pocket money";
const DEFAULT_RESET_WEEKDAY = 1;
const DEFAULT_RESET_MONTH_DAY = 1;
const DEFAULT_CUSTOM_DAYS = 10;

function getUnusedName(existingLists: readonly MoneyList[]): string {
  const usedNames = new Set(existingLists.map((list) => list.name));
  let name = DEFAULT_NAME;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${DEFAULT_NAME} ${suffix}`;
  return name;
}

export function createNewListDraft(
  existingLists: readonly MoneyList[],
  coverRef: string,
  today: IsoDate,
  locale: Locale,
): ListDraft {
  return {
    name: getUnusedName(existingLists),
    coverType: "illustration",
    coverRef,
    currency: locale.currency,
    coverageNote: "",
    interval: "weekly",
    startDate: today,
    carryOver: true,
    allowanceText: "",
    customDaysText: String(DEFAULT_CUSTOM_DAYS),
    resetWeekday: DEFAULT_RESET_WEEKDAY,
    resetMonthDay: DEFAULT_RESET_MONTH_DAY,
    split: DEFAULT_SPLIT_DRAFT,
    isPinned: false,
  };
}

/** Returns a draft of the settings in force on `today`, which a pending change does not affect. */
export function createListDraft(
  list: MoneyList,
  isPinned: boolean,
  today: IsoDate,
  locale: Locale,
): ListDraft {
  const { name, coverType, coverRef, currency, coverageNote, startDate } = list;
  const settings = getEditableSettings(list, today);
  const { interval, carryOver, allowanceMinor } = settings;
  return {
    name,
    coverType,
    coverRef,
    currency,
    coverageNote,
    interval,
    startDate,
    carryOver,
    allowanceText: formatPlainAmount(allowanceMinor, currency, locale.decimalSeparator),
    customDaysText: String(settings.customDays ?? DEFAULT_CUSTOM_DAYS),
    resetWeekday: settings.resetWeekday ?? DEFAULT_RESET_WEEKDAY,
    resetMonthDay: settings.resetMonthDay ?? DEFAULT_RESET_MONTH_DAY,
    split: createSplitDraft(getSplitAmounts(settings), { allowanceMinor, currency, locale }),
    isPinned,
  };
}

function parseCustomDays(text: string): number | null {
  const dayCount = parseWholeNumber(text);
  return dayCount !== null && dayCount >= 1 && dayCount <= MAX_CUSTOM_DAYS ? dayCount : null;
}

/** Returns the values that `draft` describes. They can be saved only if every error is null. */
export function resolveListDraft(
  draft: ListDraft,
  earliestEntryDate: IsoDate | null,
  today: IsoDate,
  locale: Locale,
): ResolvedListDraft {
  const { coverType, coverRef, currency, interval, startDate, carryOver } = draft;
  const allowance = validateAmount(draft.allowanceText, currency, locale, { allowZero: true });
  const split = resolveSplitDraft(draft.split, {
    allowanceMinor: allowance.amountMinor,
    currency,
    locale,
  });
  const [splitEssentialsMinor, splitFunMinor, splitLaterMinor] = split.amounts;
  const customDays = parseCustomDays(draft.customDaysText);

  return {
    details: {
      name: draft.name.trim(),
      coverType,
      coverRef,
      currency,
      coverageNote: draft.coverageNote.trim(),
    },
    edit: {
      startDate,
      settings: {
        interval,
        customDays: interval === "custom" ? (customDays ?? DEFAULT_CUSTOM_DAYS) : null,
        resetWeekday: usesResetWeekday(draft) ? draft.resetWeekday : null,
        resetMonthDay: interval === "monthly" ? draft.resetMonthDay : null,
        allowanceMinor: allowance.amountMinor,
        splitEssentialsMinor,
        splitFunMinor,
        splitLaterMinor,
        carryOver,
      },
    },
    split,
    errors: {
      name: getNameError(draft.name),
      allowance: allowance.errorMessage,
      customDays:
        interval === "custom" && customDays === null
          ? `Use a whole number from 1 to ${MAX_CUSTOM_DAYS}.`
          : null,
      startDate: getStartDateError(startDate, earliestEntryDate, today),
      coverageNote: getNoteError(draft.coverageNote),
      split: allowance.errorMessage === null ? split.errorMessage : null,
    },
  };
}

export function createList(
  identity: Pick<MoneyList, "id" | "createdAt">,
  { details, edit }: ResolvedListDraft,
): MoneyList {
  return {
    ...identity,
    ...details,
    ...edit.settings,
    startDate: edit.startDate,
    settingsHistory: [],
    jarPlan: "none",
    jarPlanHistory: [],
    archived: false,
    archivedDate: null,
  };
}
