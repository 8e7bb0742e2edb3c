import { isInRange, type DateRange } from "./dates";
import type { Entry } from "./schemas/entry";

/** The definition of spending on every screen: a purchase that is not an adjustment. */
export function isSpending(entry: Entry): boolean {
  return entry.type === "purchase" && !entry.isAdjustment;
}

/** Returns the spending within `range`, or in all of `entries` if `range` is omitted. */
export function sumSpending(entries: readonly Entry[], range?: DateRange): number {
  let spentMinor = 0;
  for (const entry of entries) {
    if (isSpending(entry) && (!range || isInRange(entry.date, range)))
      spentMinor += entry.amountMinor;
  }
  return spentMinor;
}

/** Returns the spending for each key, such as a date or a part. Keys without spending are absent. */
export function groupSpending<Key>(
  entries: readonly Entry[],
  getKey: (entry: Entry) => Key,
): Map<Key, number> {
  const spentMinorByKey = new Map<Key, number>();
  for (const entry of entries) {
    if (!isSpending(entry)) continue;
    const key = getKey(entry);
    spentMinorByKey.set(key, (spentMinorByKey.get(key) ?? 0) + entry.amountMinor);
  }
  return spentMinorByKey;
}
