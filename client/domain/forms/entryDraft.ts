import { allocateByBalance, allocateByPlan, getPlanJarsOn } from "../allocations";
import { validateAmount } from "./amountValidation";
import type { IsoDate } from "../dates";
import { createEntry } from "../entries";
import { getFutureDateError, getNoteError } from "./fieldValidation";
import { formatAmount } from "../format/moneyFormat";
import { getPlanJars, type JarBalances } from "../jars";
import { toKeypadText } from "./keypadInput";
import { formatShortDate } from "../format/dateFormat";
import { getJarName } from "../format/entryText";
import type { Locale } from "../locale";
import type { Entry } from "../schemas/entry";
import type { Jar } from "../schemas/jar";
import type { MoneyList } from "../schemas/list";

/** The initial values that another screen can pass to the entry editor. */
export type EntryPreset = Partial<
  Pick<Entry, "type" | "amountMinor" | "date" | "note" | "part" | "billId" | "billDueDate">
>;

/** The editor's values. It keeps the fields of every type, so switching types loses nothing. */
export interface EntryDraft extends Pick<
  Entry,
  "type" | "date" | "note" | "part" | "fromJarId" | "toJarId" | "photoRefs"
> {
  amountText: string;
  /** Null spreads the amount across the plan's jars. */
  purchaseJarId: string | null;
  topUpJarId: string | null;
}

export interface EntryContext {
  list: MoneyList;
  jars: readonly Jar[];
  /** The stored entry that is being edited, or the result of `createBlankEntry`. */
  baseEntry: Entry;
  isNew: boolean;
  /** The balances in the period of the draft's date, without `baseEntry`. */
  jarBalances: JarBalances;
  /** The date of the latest wallet match, or null. */
  lastAdjustmentDate: IsoDate | null;
  today: IsoDate;
  locale: Locale;
}

export type EntryErrors = Record<"amount" | "note" | "date" | "jars", string | null>;

export function createBlankEntry(
  fields: Pick<Entry, "id" | "listId" | "createdAt" | "date">,
  preset: EntryPreset = {},
): Entry {
  return createEntry({ type: "purchase", amountMinor: 0, ...fields, ...preset });
}

/** Returns the jar of the latest purchase if that jar is in the plan, otherwise the first jar. */
function getDefaultPurchaseJarId(
  planJars: readonly Jar[],
  sortedEntries: readonly Entry[],
): string | null {
  if (planJars.length === 0) return null;
  const lastJarId = sortedEntries.findLast(
    (entry) => entry.type === "purchase" && entry.jarId,
  )?.jarId;
  return (planJars.find(({ id }) => id === lastJarId) ?? planJars[0]).id;
}

export function createEntryDraft(
  { list, jars, baseEntry, isNew }: Pick<EntryContext, "list" | "jars" | "baseEntry" | "isNew">,
  sortedEntries: readonly Entry[],
): EntryDraft {
  const { type, date, note, part, jarId, photoRefs } = baseEntry;
  const planJars = getPlanJars(list.jarPlan, jars);
  return {
    type,
    date,
    note,
    part,
    photoRefs,
    amountText: toKeypadText(baseEntry.amountMinor, list.currency),
    purchaseJarId:
      !isNew && type === "purchase" ? jarId : getDefaultPurchaseJarId(planJars, sortedEntries),
    topUpJarId: type === "topup" ? jarId : null,
    fromJarId: baseEntry.fromJarId ?? planJars.at(0)?.id ?? null,
    toJarId: baseEntry.toJarId ?? planJars.at(1)?.id ?? null,
  };
}

/** Returns true for the types that change the remaining amount, and so can have a part, a jar and photos. */
export function isPurchaseOrTopUp({ type }: Pick<Entry, "type">): boolean {
  return type === "purchase" || type === "topup";
}

/** A period without a plan has no jars, so a new entry in it names none. */
function getDraftJarId(draft: EntryDraft, { list, jars, isNew }: EntryContext): string | null {
  if (isNew && getPlanJarsOn(list, jars, draft.date).length === 0) return null;
  return draft.type === "purchase" ? draft.purchaseJarId : draft.topUpJarId;
}

function getAllocations(
  entry: Entry,
  { list, jars, baseEntry, isNew, jarBalances }: EntryContext,
): Entry["allocations"] {
  const isUnchanged =
    !isNew &&
    entry.type === baseEntry.type &&
    entry.amountMinor === baseEntry.amountMinor &&
    entry.jarId === baseEntry.jarId;
  if (isUnchanged) return baseEntry.allocations;
  if (entry.jarId !== null) return null;
  if (entry.isAdjustment)
    return entry.type === "purchase" ? allocateByBalance(entry.amountMinor, jarBalances) : null;

  const planJars = getPlanJarsOn(list, jars, entry.date);
  const isSharedTopUp = entry.type === "topup" && planJars.length > 0;
  return isSharedTopUp ? allocateByPlan(entry.amountMinor, planJars) : null;
}

function getDateError(
  date: IsoDate,
  { list, baseEntry, isNew, today }: EntryContext,
): string | null {
  if (date < list.startDate)
    return `This list starts on ${formatShortDate(list.startDate, today)}.`;
  return getFutureDateError(date, isNew ? null : baseEntry.date, today);
}

const TRANSFER_FIELDS = ["amountMinor", "date", "fromJarId", "toJarId"] as const;

function getTransferError(
  entry: Entry,
  { list, jars, baseEntry, isNew, jarBalances, locale }: EntryContext,
): string | null {
  if (!entry.fromJarId || !entry.toJarId || entry.fromJarId === entry.toJarId)
    return "Pick two different jars.";

  // The source jar can have been spent since, which must not block an edit of the note.
  if (!isNew && TRANSFER_FIELDS.every((field) => entry[field] === baseEntry[field])) return null;
  if (getPlanJarsOn(list, jars, entry.date).length === 0) return "Jars weren’t on for that day.";

  const availableMinor = Math.max(jarBalances[entry.fromJarId], 0);
  if (entry.amountMinor <= availableMinor) return null;
  return `${getJarName(jars, entry.fromJarId)} only holds ${formatAmount(availableMinor, list.currency, locale)}.`;
}

/** Returns the entry that `draft` describes. It can be saved only if every error is null. */
export function resolveEntryDraft(
  draft: EntryDraft,
  context: EntryContext,
): { entry: Entry; errors: EntryErrors } {
  const { type } = draft;
  const amount =
    type === "note"
      ? { amountMinor: 0, errorMessage: null }
      : validateAmount(draft.amountText, context.list.currency, context.locale);
  const jarId = getDraftJarId(draft, context);
  const entry: Entry = {
    ...context.baseEntry,
    type,
    amountMinor: amount.amountMinor,
    date: draft.date,
    note: draft.note.trim(),
    ...(isPurchaseOrTopUp(draft)
      ? { part: draft.part, jarId, photoRefs: draft.photoRefs }
      : { part: null, jarId: null, photoRefs: [] }),
    fromJarId: type === "transfer" ? draft.fromJarId : null,
    toJarId: type === "transfer" ? draft.toJarId : null,
  };

  return {
    entry: { ...entry, allocations: getAllocations(entry, context) },
    errors: {
      amount: amount.errorMessage,
      note:
        type === "note" && entry.note === "" ? "Write your note first." : getNoteError(entry.note),
      date: getDateError(entry.date, context),
      jars: type === "transfer" ? getTransferError(entry, context) : null,
    },
  };
}
