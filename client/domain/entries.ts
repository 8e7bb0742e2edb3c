import { isInRange, type DateRange } from "./dates";
import type { Entry } from "./schemas/entry";

type RequiredEntryFields = Pick<
  Entry,
  "id" | "listId" | "type" | "amountMinor" | "date" | "createdAt"
>;

export function createEntry(fields: RequiredEntryFields & Partial<Entry>): Entry {
  return {
    part: null,
    jarId: null,
    fromJarId: null,
    toJarId: null,
    allocations: null,
    isAdjustment: false,
    billId: null,
    billDueDate: null,
    note: "",
    photoRefs: [],
    ...fields,
  };
}

/** An upward adjustment has the type of a top-up, but counts in no top-up total. */
export function isCountedTopUp(entry: Entry): boolean {
  return entry.type === "topup" && !entry.isAdjustment;
}

/** Returns the entry's signed effect on its list's remaining amount. */
export function getSignedAmount({
  type,
  amountMinor,
}: Pick<Entry, "type" | "amountMinor">): number {
  if (type === "purchase") return -amountMinor;
  return type === "topup" ? amountMinor : 0;
}

/** Orders entries by `date`, then by `createdAt`, oldest first. */
export function compareEntries(first: Entry, second: Entry): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return 0;
}

export function filterEntriesByRange(entries: readonly Entry[], range: DateRange): Entry[] {
  return entries.filter((entry) => isInRange(entry.date, range));
}

export function getReferencedJarIds({ jarId, fromJarId, toJarId, allocations }: Entry): string[] {
  const allocatedJarIds = allocations?.map((allocation) => allocation.jarId) ?? [];
  return [jarId, fromJarId, toJarId, ...allocatedJarIds].filter((id) => id !== null);
}
